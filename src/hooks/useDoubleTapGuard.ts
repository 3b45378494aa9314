import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 300;

/**
 * Skip and the mouse button lead to each other from the same corner. If `isNeeded`, this is true for a moment
 * after the mount, while the second half of a double tap would land on the new screen's button.
 */
export function useDoubleTapGuard(isNeeded: boolean): boolean {
  const [isGuarding, setIsGuarding] = useState(isNeeded);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarding;
}
