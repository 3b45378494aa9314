import type { AudioApi } from './audioApi';
import type { AudioEngine } from './AudioEngine';
import { createAudioLifecycle } from './audioLifecycle';
import { STOPS } from './stops';
import { createSynthesizer } from './synthesizer/createSynthesizer';
import { subscribeToSystemInterruptions } from './systemInterruptions';

export function createAudioEngine(audioApi: AudioApi): AudioEngine {
  let volume = 1;
  const interruptionListeners = new Set<() => void>();
  const lifecycle = createAudioLifecycle(audioApi, {
    buildSynthesizer: (context) => createSynthesizer(audioApi, context, { volume, hasReverb: true }),
    onRunning: (synthesizer) => synthesizer.setVolume(volume),
    onOutputLost: () => interruptionListeners.forEach((listener) => listener()),
  });
  const { convertToContextTime, getRunningSynthesizer } = lifecycle;

  return {
    start: lifecycle.start,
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
      interruptionListeners.add(listener);
      const unsubscribeFromSystem = subscribeToSystemInterruptions(audioApi.AudioManager, listener);
      return () => {
        interruptionListeners.delete(listener);
        unsubscribeFromSystem();
      };
    },
  };
}
