import type { AudioContext } from 'react-native-audio-api';

import type { AudioEngine } from '../../../src/services/audio/AudioEngine';
import { createAudioEngine } from '../../../src/services/audio/createAudioEngine';
import { UPDATE_INTERVAL_MS } from '../../../src/services/audio/synthesizer/createSynthesizer';
import { createFakeAudioManager } from './fakeAudioApi';
import {
  createOfflineContext,
  GRAPH_CONSTRUCTORS,
  renderContextInSteps,
  type RenderedAudio,
} from './offlineRender';

type TimedAction = [time: number, action: (engine: AudioEngine) => unknown];

/** Gives the engine a context whose lifecycle is separate from the pauses of the offline render. */
function createEngineOnContext(context: OfflineAudioContext): AudioEngine {
  const lifecycle = {
    state: 'suspended',
    resume: async () => void (lifecycle.state = 'running'),
    suspend: async () => void (lifecycle.state = 'suspended'),
  };
  const engineContext = new Proxy(context, {
    get: (target, name) => Reflect.get(name in lifecycle ? lifecycle : target, name),
  });
  return createAudioEngine({
    ...GRAPH_CONSTRUCTORS,
    AudioContext: jest.fn(() => engineContext as unknown as AudioContext),
    AudioManager: createFakeAudioManager(),
  });
}

/**
 * Renders the real engine, which is not started yet, while Jest's fake timers advance with the audio clock.
 * Each action is awaited in the first 25 ms step at or after its time. The clock also runs while suspended.
 */
export async function renderEngine(seconds: number, actions: readonly TimedAction[]): Promise<RenderedAudio> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  try {
    const context = createOfflineContext({ seconds });
    const engine = createEngineOnContext(context);
    return await renderContextInSteps(context, UPDATE_INTERVAL_MS / 1000, async (stepIndex) => {
      jest.advanceTimersByTime(UPDATE_INTERVAL_MS);
      for (const [time, action] of actions) {
        if (Math.ceil(Math.round(time * 1000) / UPDATE_INTERVAL_MS) === stepIndex) await action(engine);
      }
    });
  } finally {
    jest.useRealTimers();
  }
}
