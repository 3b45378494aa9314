import { getPitchClass } from '../../music/pitch';
import { formatNotePlaceholders } from '../guideText';
import type { GoalRule } from '../guideTypes';
import { createKeyCue, MIDDLE_KEY_INDEX } from './cues';
import { clearMisses, reachGoal, registerMiss } from './outcomes';

const SLIDE_PAW = { motion: 'slide', fromKeyIndex: 12, toKeyIndex: 21 } as const;

function describeWrongNote(playedMidi: number, expectedKeyIndex: number): string {
  return `That's ${formatNotePlaceholders([playedMidi])}. ${formatNotePlaceholders([expectedKeyIndex])} is here, by my paw!`;
}

export function createAnyNoteRule(): GoalRule {
  return {
    reduceEvent: (_progress, event) => (event.type === 'noteOn' ? reachGoal(event) : {}),
    getCue: () => ({ ...createKeyCue(MIDDLE_KEY_INDEX), control: 'keyboard' }),
  };
}

export function createHoldRule(durationMs: number): GoalRule {
  return {
    reduceEvent(progress, event) {
      const [oldestNote] = progress.heldNotes;
      if (oldestNote) return { goalDeadlineMs: oldestNote.pressedAtMs + durationMs };
      if (event.type !== 'noteOff') return {};
      return {
        goalDeadlineMs: null,
        ...registerMiss(progress, 'A little longer! Hold the key until the ring is full.'),
      };
    },
    getCue: ({ heldNotes: [oldestNote] }) =>
      oldestNote
        ? { holdTimer: { keyIndex: oldestNote.keyIndex, startMs: oldestNote.pressedAtMs, durationMs } }
        : createKeyCue(MIDDLE_KEY_INDEX, 'hold'),
  };
}

export function createSlideRule(keyCount: number): GoalRule {
  return {
    reduceEvent(progress, event) {
      if (event.type === 'noteOff' && !event.isSlide) {
        const hint =
          progress.count > 1
            ? 'Good! Now slide a bit further.'
            : 'Keep your finger down, and slide it like my paw.';
        return { count: 0, ...registerMiss(progress, hint) };
      }
      if (event.type !== 'noteOn') return {};
      const earlierNotes = (event.isSlide && progress.slideNotesByPointer[event.pointerId]) || [];
      const notes = [...new Set([...earlierNotes, event.midi])];
      return {
        count: notes.length,
        slideNotesByPointer: { ...progress.slideNotesByPointer, [event.pointerId]: notes },
        ...(notes.length >= keyCount && reachGoal(event)),
      };
    },
    getCue: ({ count }) => ({ paw: SLIDE_PAW, counter: { count, total: keyCount } }),
  };
}

/** Highlights the landmarks first, and the key itself after a miss or a hint. */
export function createFindNoteRule(keyIndex: number, landmarkKeyIndices: readonly number[]): GoalRule {
  const pitchClass = getPitchClass(keyIndex);
  return {
    reduceEvent(progress, event) {
      if (event.type !== 'noteOn') return {};
      return getPitchClass(event.midi) === pitchClass
        ? reachGoal(event)
        : registerMiss(progress, describeWrongNote(event.midi, keyIndex));
    },
    getCue: ({ missCount, hint }) => ({
      noteChips: [{ pitchClass, isFilled: false }],
      ...(missCount > 0 || hint !== null
        ? createKeyCue(keyIndex)
        : {
            keyIndices: landmarkKeyIndices,
            paw: { motion: 'slide', fromKeyIndex: Math.max(...landmarkKeyIndices), toKeyIndex: keyIndex },
          }),
    }),
  };
}

/** The melody waits at each note; a wrong key keeps the position. */
export function createMelodyRule(keyIndices: readonly number[]): GoalRule {
  return {
    reduceEvent(progress, event) {
      const expectedKeyIndex = keyIndices[progress.count];
      if (event.type !== 'noteOn' || expectedKeyIndex === undefined) return {};
      if (getPitchClass(event.midi) !== getPitchClass(expectedKeyIndex)) {
        return registerMiss(progress, describeWrongNote(event.midi, expectedKeyIndex));
      }
      const count = progress.count + 1;
      return { count, ...clearMisses(), ...(count === keyIndices.length && reachGoal(event)) };
    },
    getCue({ count }) {
      const nextKeyIndices = keyIndices.slice(count, count + 1);
      return {
        keyIndices: nextKeyIndices,
        paw: { motion: 'tap', keyIndices: nextKeyIndices },
        counter: { count, total: keyIndices.length },
      };
    },
    getIdleHint: ({ count }) =>
      `${formatNotePlaceholders(keyIndices.slice(count, count + 1))} is next, by my paw. Take your time!`,
  };
}
