import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStores } from './useStores';

/** Handles Android's Back while the calling screen has the focus. `handler` returns true to consume it. */
export function useBackPress(handler: () => boolean): void {
  const { lifecycle } = useStores();
  // Subscribing again on each render would move this handler ahead of a dialog's.
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  useFocusEffect(
    useCallback(() => lifecycle.getState().subscribeToBackPress(() => handlerRef.current()), [lifecycle]),
  );
}
