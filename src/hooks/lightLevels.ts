import { createStore } from 'zustand/vanilla';
import { findKeyIndexOfNote, KEY_COUNT } from '../domain/keyboard/keyRange';
import { analyzeNotes } from '../domain/music/analyzeNotes';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../domain/music/pitch';
import type { KeyboardState } from '../store/keyboardStore';
import type { SequencerState } from '../store/sequencerStore';
import type { SettingsState } from '../store/settingsStore';
import type { ReadonlyStore } from './frameBatching';

/** The softer tint of a note that a recording or Pip plays. */
const SEQUENCED_LEVEL = 0.45;

/** Opacities in 0..1 of everything that lights up with the music. */
export interface LightLevels {
  /** By key index; a pipe has the level of its key. */
  key: readonly number[];
  pitchClass: readonly number[];
  /** The mouse button's waving, listening and cheering portraits. */
  portrait: readonly number[];
}

export function createLightLevelsStore(
  keyboard: ReadonlyStore<KeyboardState>,
  sequencer: ReadonlyStore<SequencerState>,
  settings: ReadonlyStore<SettingsState>,
): ReadonlyStore<LightLevels> {
  function calculateLevels(): LightLevels {
    const { heldKeyIndices, heldNotes } = keyboard.getState();
    const { soundingNotes, isPlaying } = sequencer.getState();
    const currentSettings = settings.getState().settings;

    const key = new Array<number>(KEY_COUNT).fill(0);
    soundingNotes.forEach(
      (midi) => (key[findKeyIndexOfNote(midi, currentSettings.octaveOffset)] = SEQUENCED_LEVEL),
    );
    heldKeyIndices.forEach((keyIndex) => (key[keyIndex] = 1));
    const pitchClass = new Array<number>(SEMITONES_PER_OCTAVE).fill(0);
    heldNotes.forEach((midi) => (pitchClass[getPitchClass(midi)] = 1));

    const isCheering = analyzeNotes(heldNotes, currentSettings).kind === 'chord';
    const isListening = !isCheering && (heldNotes.size > 0 || isPlaying);
    return { key, pitchClass, portrait: [!isCheering && !isListening, isListening, isCheering].map(Number) };
  }

  const store = createStore<LightLevels>(calculateLevels);
  for (const source of [keyboard, sequencer, settings])
    source.subscribe(() => store.setState(calculateLevels()));
  return store;
}
