import { MAX_OCTAVE_OFFSET, MIN_OCTAVE_OFFSET } from '../../keyboard/keyRange';
import { STOP_IDS, type StopId } from '../../music/stopIds';
import type { GoalRule } from '../guideTypes';
import { createKeyCue, MIDDLE_KEY_INDEX } from './cues';
import { clearMisses, reachGoal, registerMiss } from './outcomes';

/** Longer than the gap between two taps, so passing the detent does not count. */
const KNOB_REST_DURATION_MS = 800;

export function createStopRule(stopId: StopId): GoalRule {
  return {
    reduceEvent(progress, event) {
      if (event.type === 'noteOn')
        return registerMiss(progress, 'Lovely! Now tap the wooden knob, by my paw.');
      if (event.type !== 'stopChanged') return {};
      if (event.stopId === stopId)
        return { goalDeadlineMs: event.timeMs + KNOB_REST_DURATION_MS, ...clearMisses() };
      const hasPassed = STOP_IDS.indexOf(event.stopId) > STOP_IDS.indexOf(stopId);
      return {
        goalDeadlineMs: null,
        ...(hasPassed
          ? registerMiss(progress, 'Just past it! Turn back, or keep tapping to go round.')
          : clearMisses()),
      };
    },
    getCue: ({ goalDeadlineMs }) => (goalDeadlineMs === null ? { control: 'stopKnob', stopId } : { stopId }),
    getRequiredSettings: (settings) => (settings.stopId === stopId ? { stopId: STOP_IDS[0] } : {}),
  };
}

export function createOctaveRule(direction: 1 | -1): GoalRule {
  const [buttonName, otherButtonName] = direction > 0 ? ['plus', 'minus'] : ['minus', 'plus'];
  const limit = direction > 0 ? MAX_OCTAVE_OFFSET : MIN_OCTAVE_OFFSET;

  return {
    reduceEvent(progress, event) {
      if (event.type === 'octaveChanged') {
        return event.octaveDelta * direction > 0
          ? { isArmed: true, ...clearMisses() }
          : {
              isArmed: false,
              ...registerMiss(progress, `That was ${otherButtonName}. Tap ${buttonName}, by my paw!`),
            };
      }
      if (event.type !== 'noteOn') return {};
      return progress.isArmed
        ? reachGoal(event)
        : registerMiss(progress, `First tap ${buttonName}, by my paw. Then play!`);
    },
    getCue: (progress) =>
      progress.isArmed
        ? createKeyCue(MIDDLE_KEY_INDEX)
        : { control: direction > 0 ? 'octaveUp' : 'octaveDown' },
    getIdleHint: (progress) => (progress.isArmed ? 'Good! Now press any key.' : undefined),
    getRequiredSettings: ({ octaveOffset }) => (octaveOffset === limit ? { octaveOffset: 0 } : {}),
  };
}
