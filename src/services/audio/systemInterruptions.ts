import type { AudioEventSubscription } from 'react-native-audio-api';

import type { AudioApi } from './audioApi';

/** Calls `listener` when an interruption begins or the output device is removed. Returns the unsubscribe function. */
export function subscribeToSystemInterruptions(
  audioManager: AudioApi['AudioManager'],
  listener: () => void,
): () => void {
  // The library's web build returns no subscription.
  const subscriptions: (AudioEventSubscription | undefined)[] = [
    audioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener();
    }),
    // The library emits this event on iOS only.
    audioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
