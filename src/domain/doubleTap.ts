import type { Point } from './keyboard/keyGeometry';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 24;

interface Tap extends Point {
  targetId: string;
}

/**
 * Children often tap twice. The second tap must not press a target that the first one put under the finger,
 * such as a dialog's Delete or the next screen's record button.
 */
export function createDoubleTapFilter(getTimeMs: () => number) {
  let lastTap: (Tap & { timeMs: number }) | undefined;
  return {
    /** A second tap on the same target counts only if `isRepeatable`. */
    acceptTap(tap: Tap, isRepeatable: boolean): boolean {
      const isSecondTap =
        lastTap !== undefined &&
        getTimeMs() - lastTap.timeMs < MAX_INTERVAL_MS &&
        Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < MAX_DISTANCE;
      if (isSecondTap && !(isRepeatable && tap.targetId === lastTap?.targetId)) return false;
      lastTap = { ...tap, timeMs: getTimeMs() };
      return true;
    },

    /** Other input between two taps makes them separate. */
    forgetTap(): void {
      lastTap = undefined;
    },
  };
}
