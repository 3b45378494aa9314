import type { AudioEngine } from '../../services/audio/AudioEngine';
import type { AudioStore } from '../audioStore';
import type { KeyboardStore } from '../keyboardStore';
import type { SequencerStore } from '../sequencerStore';
import type { SettingsStore } from '../settingsStore';

export interface GuideDependencies {
  engine: AudioEngine;
  settings: SettingsStore;
  audio: AudioStore;
  keyboard: KeyboardStore;
  sequencer: SequencerStore;
}
