import { getNoteNameWithOctave, type NoteNaming } from '../music/noteNames';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../music/pitch';

export const KEY_COUNT = 25;
export const MIN_OCTAVE_OFFSET = -2;
export const MAX_OCTAVE_OFFSET = 2;
const LOWEST_KEY_MIDI = 48;

export function getKeyMidi(keyIndex: number, octaveOffset: number): number {
  return LOWEST_KEY_MIDI + SEMITONES_PER_OCTAVE * octaveOffset + keyIndex;
}

/** A note outside the visible range maps to the nearest key of its pitch class. */
export function findKeyIndexOfNote(midi: number, octaveOffset: number): number {
  const keyIndex = midi - getKeyMidi(0, octaveOffset);
  const lastKeyIndex = KEY_COUNT - 1;
  if (keyIndex < 0) return getPitchClass(keyIndex);
  return keyIndex > lastKeyIndex ? lastKeyIndex - getPitchClass(-keyIndex) : keyIndex;
}

/** Names the two whole octaves, without the closing C: "C3–B4". */
export function formatOctaveLabel(octaveOffset: number, naming: NoteNaming): string {
  return [0, KEY_COUNT - 2]
    .map((keyIndex) => getNoteNameWithOctave(getKeyMidi(keyIndex, octaveOffset), naming))
    .join('–');
}
