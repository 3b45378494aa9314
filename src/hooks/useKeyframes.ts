import { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

/** Returns the style that plays `keyframes` on the UI thread, or none under reduced motion. */
export function useKeyframes(
  keyframes: CSSAnimationKeyframes,
  durationMs: number,
  iterationCount: number | 'infinite' = 'infinite',
) {
  if (useReducedMotion()) return undefined;
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationIterationCount: iterationCount,
    animationTimingFunction: 'ease-in-out' as const,
  };
}
