import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useBackPress } from './useBackPress';
import { useStores } from './useStores';

/** Runs the guide while the calling screen has the focus, and calls `onClose` when the guide closes. */
export function useGuideSession(onClose: () => void): void {
  const { guide } = useStores();

  useFocusEffect(
    useCallback(() => {
      guide.getState().openGuide();
      return guide.getState().pauseGuide;
    }, [guide]),
  );

  useEffect(
    () =>
      guide.subscribe(({ status }, previousState) => {
        if (status === 'closed' && previousState.status !== 'closed') onClose();
      }),
    [guide, onClose],
  );

  useBackPress(() => {
    guide.getState().closeGuide();
    return true;
  });
}
