import type { AudioEngine } from '../../services/audio/AudioEngine';
import type { AudioStore } from '../audioStore';
import type { KeyboardStore } from '../keyboardStore';
import type { LibraryStore } from '../libraryStore';
import type { MetronomeStore } from '../metronomeStore';
import type { SequencerStore } from '../sequencerStore';
import type { SettingsStore } from '../settingsStore';
import type { TransportStore } from '../transport/transportStore';

export interface GuideDependencies {
  engine: AudioEngine;
  settings: SettingsStore;
  audio: AudioStore;
  keyboard: KeyboardStore;
  sequencer: SequencerStore;
  metronome: MetronomeStore;
  library: LibraryStore;
  transport: TransportStore;
}
