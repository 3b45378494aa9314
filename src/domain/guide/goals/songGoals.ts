import type { GoalRule } from '../guideTypes';
import { createKeyCue, MIDDLE_KEY_INDEX } from './cues';
import { clearMisses, reachGoal, registerMiss } from './outcomes';

/** The keys that the paw suggests before it points at the record button again. */
const SUGGESTED_KEY_INDICES = [MIDDLE_KEY_INDEX, 16, 19];

export function createMetronomeRule(beatCount: number): GoalRule {
  return {
    reduceEvent(progress, event) {
      if (event.type === 'metronomeStopped')
        return { count: 0, ...registerMiss(progress, 'Tap it just once, and let it tick.') };
      if (event.type !== 'metronomeClicked') return {};
      const count = progress.count + 1;
      return { count, ...clearMisses(), ...(count >= beatCount && reachGoal(event)) };
    },
    getCue: ({ count }) => ({
      control: count === 0 ? 'metronome' : undefined,
      counter: { count, total: beatCount },
    }),
  };
}

/** Serves a new recording and an overdub. */
export function createRecordRule(): GoalRule {
  return {
    reduceEvent(progress, event) {
      switch (event.type) {
        case 'recStateChanged': {
          const isRecording = event.recState === 'recording' || event.recState === 'overdubbing';
          return { isArmed: isRecording, count: 0, ...(isRecording && { hint: null }) };
        }
        case 'noteOn':
          return progress.isArmed
            ? { count: progress.count + 1, hint: null }
            : registerMiss(progress, 'Tap the red dot first, by my paw. Then play!');
        case 'recordingFinished':
          return event.recordingId
            ? reachGoal(event)
            : registerMiss(progress, 'Tap the red dot, and play some keys before you tap it again.');
        default:
          return {};
      }
    },
    getCue({ isArmed, count }) {
      const keyIndex = SUGGESTED_KEY_INDICES[count];
      return isArmed && keyIndex !== undefined ? createKeyCue(keyIndex) : { control: 'record' };
    },
    getIdleHint({ isArmed, count }) {
      if (!isArmed) return undefined;
      return count === 0
        ? "I'm listening! Play any keys you like."
        : 'All done? Tap the red dot again to keep it.';
    },
  };
}

export function createListenRule(durationMs: number): GoalRule {
  return {
    reduceEvent(progress, event) {
      if (event.type === 'playbackEnded') return reachGoal(event);
      if (event.type !== 'recStateChanged') return {};
      if (event.recState === 'playing') return { goalDeadlineMs: event.timeMs + durationMs, hint: null };
      return { goalDeadlineMs: null, ...registerMiss(progress, 'Tap play just once, and listen.') };
    },
    getCue: ({ goalDeadlineMs }) => (goalDeadlineMs === null ? { control: 'play' } : {}),
  };
}
