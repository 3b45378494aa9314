import { createLookaheadScheduler } from '../services/scheduling/lookaheadScheduler';
import type { Services } from '../services/Services';
import { createAudioStore } from './audioStore';
import { createEmitter } from './createEmitter';
import { createGuideStore } from './guide/guideStore';
import { createKeyboardStore } from './keyboardStore';
import { createLibraryStore } from './libraryStore';
import { createLifecycleStore } from './lifecycleStore';
import { createMetronomeStore } from './metronomeStore';
import type { Notice } from './notices';
import { createSequencerStore } from './sequencerStore';
import { createSettingsStore } from './settingsStore';
import { createTransportStore } from './transport/transportStore';

/** Each store depends only on those created before it. */
export function createStores(services: Services) {
  const { audioEngine: engine, storage, createId } = services;
  const scheduler = createLookaheadScheduler(engine);
  const notices = createEmitter<Notice>();

  const settings = createSettingsStore(storage);
  const audio = createAudioStore(engine, settings);
  const keyboard = createKeyboardStore(engine, settings, audio);
  const sequencer = createSequencerStore(engine, scheduler);
  const metronome = createMetronomeStore({ engine, scheduler, settings, audio });
  const library = createLibraryStore(storage, notices.emit);
  const organ = { settings, audio, keyboard, sequencer, metronome, library };
  const transport = createTransportStore({ ...organ, engine, scheduler, createId, notify: notices.emit });
  const guide = createGuideStore({ ...organ, engine, transport });
  const lifecycle = createLifecycleStore(services, { ...organ, transport, notify: notices.emit });
  return { ...organ, transport, guide, lifecycle, notices };
}

export type Stores = ReturnType<typeof createStores>;
