import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from './useStores';

/** Keeps the screen awake while the calling screen has the focus, and stops the music when it loses it. */
export function useInstrumentFocus(): void {
  const { lifecycle } = useStores();
  useFocusEffect(
    useCallback(() => {
      lifecycle.getState().focusInstrument();
      return lifecycle.getState().blurInstrument;
    }, [lifecycle]),
  );
}
