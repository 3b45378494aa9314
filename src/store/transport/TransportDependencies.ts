import type { AudioEngine } from '../../services/audio/AudioEngine';
import type { LookaheadScheduler } from '../../services/scheduling/lookaheadScheduler';
import type { AudioStore } from '../audioStore';
import type { KeyboardStore } from '../keyboardStore';
import type { LibraryStore } from '../libraryStore';
import type { MetronomeStore } from '../metronomeStore';
import type { Notify } from '../notices';
import type { SequencerStore } from '../sequencerStore';
import type { SettingsStore } from '../settingsStore';

export interface TransportDependencies {
  engine: AudioEngine;
  scheduler: LookaheadScheduler;
  createId(): string;
  notify: Notify;
  settings: SettingsStore;
  audio: AudioStore;
  keyboard: KeyboardStore;
  sequencer: SequencerStore;
  metronome: MetronomeStore;
  library: LibraryStore;
}
