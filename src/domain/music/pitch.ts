export const SEMITONES_PER_OCTAVE = 12;
export const MIN_MIDI = 24;
export const MAX_MIDI = 96;

export function getPitchClass(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Scientific pitch notation: MIDI 60 is in octave 4. */
export function getOctaveNumber(midi: number): number {
  return Math.floor(midi / SEMITONES_PER_OCTAVE) - 1;
}
