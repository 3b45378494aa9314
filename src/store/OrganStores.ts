import type { AudioStore } from './audioStore';
import type { KeyboardStore } from './keyboardStore';
import type { LibraryStore } from './libraryStore';
import type { MetronomeStore } from './metronomeStore';
import type { SequencerStore } from './sequencerStore';
import type { SettingsStore } from './settingsStore';

/** The stores that the transport, the guide and the lifecycle coordinate. */
export interface OrganStores {
  settings: SettingsStore;
  audio: AudioStore;
  keyboard: KeyboardStore;
  sequencer: SequencerStore;
  metronome: MetronomeStore;
  library: LibraryStore;
}
