import type { GuideEvent, StepProgress } from '../guideTypes';

const MISSES_BEFORE_HINT = 2;

export function reachGoal({ timeMs }: GuideEvent): Partial<StepProgress> {
  return { goalDeadlineMs: timeMs };
}

export function registerMiss({ missCount }: StepProgress, hint: string): Partial<StepProgress> {
  return { missCount: missCount + 1, hint: missCount + 1 >= MISSES_BEFORE_HINT ? hint : null };
}

export function clearMisses(): Partial<StepProgress> {
  return { missCount: 0, hint: null };
}
