import { createLookaheadScheduler } from '../services/scheduling/lookaheadScheduler';
import type { Services } from '../services/Services';
import { createAudioStore } from './audioStore';
import { createGuideStore } from './guide/guideStore';
import { createKeyboardStore } from './keyboardStore';
import { createLifecycleStore } from './lifecycleStore';
import { createSequencerStore } from './sequencerStore';
import { createSettingsStore } from './settingsStore';

export function createStores(services: Services) {
  const engine = services.audioEngine;
  const scheduler = createLookaheadScheduler(engine);
  const settings = createSettingsStore(services.storage);
  const audio = createAudioStore(engine, settings);
  const keyboard = createKeyboardStore(engine, settings, audio);
  const sequencer = createSequencerStore(engine, scheduler);
  const guide = createGuideStore({ engine, settings, audio, keyboard, sequencer });
  const lifecycle = createLifecycleStore(services, { settings, audio, keyboard, sequencer });
  return { settings, audio, keyboard, sequencer, guide, lifecycle };
}

export type Stores = ReturnType<typeof createStores>;
