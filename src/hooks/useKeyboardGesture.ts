import { useEffect, useMemo } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { createTouchHandlers } from '../store/touchHandlers';
import type { KeyGeometry } from '../domain/keyboard/keyGeometry';
import { useStores } from './useStores';

export function useKeyboardGesture(geometry: KeyGeometry): ManualGesture {
  const { keyboard } = useStores();

  // A resize moves the keys from under the fingers.
  useEffect(() => keyboard.getState().releaseAllKeys, [keyboard, geometry]);

  return useMemo(() => {
    const handlers = createTouchHandlers(keyboard, geometry);
    // The gesture never activates, so it cancels no control and no control cancels it.
    // `allTouches` still lists a lifted finger, so only `changedTouches` is read.
    return Gesture.Manual()
      .runOnJS(true)
      .withTestId('keyboard')
      .onTouchesDown((event) => handlers.handleDown(event.changedTouches))
      .onTouchesMove((event) => handlers.handleMove(event.changedTouches))
      .onTouchesUp((event) => handlers.handleUp(event.changedTouches))
      .onTouchesCancelled(handlers.handleCancel);
  }, [keyboard, geometry]);
}
