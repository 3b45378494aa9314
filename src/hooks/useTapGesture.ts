import { useId } from 'react';
import { Gesture, PointerType, type TapGesture } from 'react-native-gesture-handler';
import { useStores } from './useStores';

const MAX_PRESS_DURATION_MS = 600_000;
const MAX_PRESS_DISTANCE = 24;

/** A tap that may be slow or slip a little, and that passes a finger's taps through the double-tap filter. */
export function useTapGesture(onTap: () => void, isRepeatable = true): TapGesture {
  const { doubleTapFilter } = useStores();
  const targetId = useId();
  return Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onStart(({ pointerType, absoluteX: x, absoluteY: y }) => {
      const isFinger = pointerType === PointerType.TOUCH;
      if (!isFinger || doubleTapFilter.acceptTap({ x, y, targetId }, isRepeatable)) onTap();
    });
}
