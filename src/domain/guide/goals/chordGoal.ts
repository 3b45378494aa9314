import { getPitchClass } from '../../music/pitch';
import { formatNotePlaceholders } from '../guideText';
import type { GoalRule, GuideEvent, StepProgress } from '../guideTypes';
import { reachGoal, registerMiss } from './outcomes';

const HOLD_DURATION_MS = 400;
const CANCELS_BEFORE_TIP = 2;
const SYSTEM_GESTURE_TIP =
  "One key at a time works too! Grown-ups: to play chords, turn off three-finger gestures in this device's settings.";

function getHeldPitchClasses({ heldNotes }: StepProgress): number[] {
  return [...new Set(heldNotes.map(({ midi }) => getPitchClass(midi)))];
}

/** The chord counts in any octave or inversion. */
export function createChordRule(keyIndices: readonly number[]): GoalRule {
  const goalPitchClasses = keyIndices.map(getPitchClass);
  const findMissing = (pitchClasses: readonly number[]) =>
    goalPitchClasses.filter((pitchClass) => !pitchClasses.includes(pitchClass));
  const findExtra = (pitchClasses: readonly number[]) =>
    pitchClasses.find((pitchClass) => !goalPitchClasses.includes(pitchClass));

  function describeAttempt(pitchClasses: readonly number[]): string {
    const extra = findExtra(pitchClasses);
    const missing = findMissing(pitchClasses);
    if (extra !== undefined) {
      return `That's ${formatNotePlaceholders([extra])}. We need just ${formatNotePlaceholders(goalPitchClasses)}, by my paws!`;
    }
    return missing.length > 0
      ? `Nearly! Add ${formatNotePlaceholders(missing)}.`
      : "That's it! Hold them together a little longer.";
  }

  function reduceBrokenChord(progress: StepProgress, event: GuideEvent): Partial<StepProgress> {
    if (event.type !== 'noteOn') return {};
    const attemptedPitchClasses = [
      ...new Set([...progress.attemptedPitchClasses, getPitchClass(event.midi)]),
    ];
    return {
      attemptedPitchClasses,
      ...(findMissing(attemptedPitchClasses).length === 0 && reachGoal(event)),
    };
  }

  function reduceHeldChord(progress: StepProgress, event: GuideEvent): Partial<StepProgress> {
    // Some systems take the touches before they report the third finger.
    if (event.type === 'touchesCancelled' && event.pointerCount >= 2 && keyIndices.length >= 3) {
      const cancelCount = progress.cancelCount + 1;
      if (cancelCount < CANCELS_BEFORE_TIP) return { cancelCount };
      return { cancelCount, acceptsBrokenChords: true, attemptedPitchClasses: [], hint: SYSTEM_GESTURE_TIP };
    }
    if (event.type !== 'noteOn' && event.type !== 'noteOff') return {};

    const held = getHeldPitchClasses(progress);
    const isMatch = findMissing(held).length === 0 && findExtra(held) === undefined;
    return {
      goalDeadlineMs: isMatch ? (progress.goalDeadlineMs ?? event.timeMs + HOLD_DURATION_MS) : null,
      ...(event.type === 'noteOn' && { attemptedPitchClasses: held }),
      ...(held.length === 0 && registerMiss(progress, describeAttempt(progress.attemptedPitchClasses))),
    };
  }

  return {
    reduceEvent: (progress, event) =>
      progress.acceptsBrokenChords ? reduceBrokenChord(progress, event) : reduceHeldChord(progress, event),

    getCue(progress) {
      const missing = findMissing(
        progress.acceptsBrokenChords ? progress.attemptedPitchClasses : getHeldPitchClasses(progress),
      );
      const missingKeyIndices = keyIndices.filter((keyIndex) => missing.includes(getPitchClass(keyIndex)));
      // While a wrong key is down, the paws stay on all the right ones.
      const hasExtra = findExtra(getHeldPitchClasses(progress)) !== undefined;
      return {
        keyIndices: missingKeyIndices,
        control: keyIndices.length === 2 ? 'display' : undefined,
        paw: progress.acceptsBrokenChords
          ? { motion: 'tap', keyIndices: missingKeyIndices.slice(0, 1) }
          : { motion: 'hold', keyIndices: hasExtra ? keyIndices : missingKeyIndices },
        noteChips: goalPitchClasses.map((pitchClass) => ({
          pitchClass,
          isFilled: !missing.includes(pitchClass),
        })),
      };
    },

    getIdleHint(progress) {
      if (progress.acceptsBrokenChords) return SYSTEM_GESTURE_TIP;
      return progress.heldNotes.length > 0 ? describeAttempt(getHeldPitchClasses(progress)) : undefined;
    },
  };
}
