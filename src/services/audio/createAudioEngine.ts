import type { AudioEventSubscription } from 'react-native-audio-api';

import type { AudioApi } from './audioApi';
import type { AudioEngine } from './AudioEngine';
import { createAudioLifecycle } from './audioLifecycle';
import { STOPS } from './stops';
import { createSynthesizer } from './synthesizer/createSynthesizer';

export function createAudioEngine(audioApi: AudioApi): AudioEngine {
  let volume = 1;
  const lifecycle = createAudioLifecycle(audioApi, (context) =>
    createSynthesizer(audioApi, context, { volume, hasReverb: true }),
  );
  const { convertToContextTime, getRunningSynthesizer } = lifecycle;

  return {
    async start() {
      await lifecycle.start();
      getRunningSynthesizer()?.setVolume(volume);
    },
    suspend: lifecycle.suspend,
    now: lifecycle.getCurrentTime,
    noteOn: (midi, stopId, layer, time) =>
      getRunningSynthesizer()?.noteOn(midi, STOPS[stopId], layer, convertToContextTime(time)),
    noteOff: (midi, layer, time) => getRunningSynthesizer()?.noteOff(midi, layer, convertToContextTime(time)),
    cancelLayer: (layer) => getRunningSynthesizer()?.cancelLayer(layer),
    setStop: (stopId) => getRunningSynthesizer()?.prepareStop(STOPS[stopId]),
    setVolume(nextVolume) {
      volume = nextVolume;
      getRunningSynthesizer()?.setVolume(volume);
    },
    clickAt: (time, accent) => getRunningSynthesizer()?.clickAt(convertToContextTime(time), accent),
    cancelClicks: () => getRunningSynthesizer()?.cancelClicks(),
    subscribeToInterruptions(listener) {
      // The library's web build returns no subscription.
      const subscription: AudioEventSubscription | undefined = audioApi.AudioManager.addSystemEventListener(
        'interruption',
        ({ type }) => {
          if (type === 'began') listener();
        },
      );
      return () => subscription?.remove();
    },
  };
}
