import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';
import type { Device } from './Device';

export const nativeDevice: Device = {
  subscribeToAppStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'inactive' || status === 'background') listener(status);
    });
    return () => subscription.remove();
  },

  subscribeToBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },

  setKeepAwake(isEnabled) {
    // Android rejects once the activity is gone, when there is no screen left to keep awake.
    (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => undefined);
  },
};
