import type { Services } from '../services/Services';
import { createAudioStore } from './audioStore';
import { createKeyboardStore } from './keyboardStore';
import { createLifecycleStore } from './lifecycleStore';
import { createSettingsStore } from './settingsStore';

export function createStores(services: Services) {
  const settings = createSettingsStore(services.storage);
  const audio = createAudioStore(services.audioEngine, settings);
  const keyboard = createKeyboardStore(services.audioEngine, settings, audio);
  const lifecycle = createLifecycleStore(services, { settings, audio, keyboard });
  return { settings, audio, keyboard, lifecycle };
}

export type Stores = ReturnType<typeof createStores>;
