import { useEffect, useRef } from 'react';

const LONG_PRESS_DELAY_MS = 450;
const REPEAT_INTERVAL_MS = 180;

/** Returns button props that call `onPress` for a tap, and `onRepeat` again and again during a long press. */
export function useRepeatingPress(onPress: () => void, onRepeat: () => void) {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasRepeatedRef = useRef(false);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function repeatPress() {
    hasRepeatedRef.current = true;
    onRepeat();
    timerRef.current = setTimeout(repeatPress, REPEAT_INTERVAL_MS);
  }

  return {
    onPress() {
      if (!hasRepeatedRef.current) onPress();
    },
    onPressedChange(isPressed: boolean) {
      clearTimeout(timerRef.current);
      hasRepeatedRef.current = false;
      if (isPressed) timerRef.current = setTimeout(repeatPress, LONG_PRESS_DELAY_MS);
    },
  };
}
