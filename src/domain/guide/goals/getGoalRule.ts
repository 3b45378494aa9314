import type { Goal, GoalRule } from '../guideTypes';
import { createChordRule } from './chordGoal';
import { createOctaveRule, createStopRule } from './controlGoals';
import {
  createAnyNoteRule,
  createFindNoteRule,
  createHoldRule,
  createMelodyRule,
  createSlideRule,
} from './keyGoals';
import { createListenRule, createMetronomeRule, createRecordRule } from './songGoals';

export function getGoalRule(goal: Goal): GoalRule {
  switch (goal.type) {
    case 'anyNote':
      return createAnyNoteRule();
    case 'hold':
      return createHoldRule(goal.durationMs);
    case 'slide':
      return createSlideRule(goal.keyCount);
    case 'findNote':
      return createFindNoteRule(goal.keyIndex, goal.landmarkKeyIndices);
    case 'stop':
      return createStopRule(goal.stopId);
    case 'octave':
      return createOctaveRule(goal.direction);
    case 'chord':
      return createChordRule(goal.keyIndices);
    case 'melody':
      return createMelodyRule(goal.keyIndices);
    case 'metronome':
      return createMetronomeRule(goal.beatCount);
    case 'record':
      return createRecordRule();
    case 'listen':
      return createListenRule(goal.durationMs);
  }
}
