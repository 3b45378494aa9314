import { getOctaveNumber, getPitchClass } from './pitch';

export const NOTE_NAMINGS = ['letter', 'solfege'] as const;
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

/** A staff degree (0 = C .. 6 = B) and its alteration in semitones. */
interface Spelling {
  degree: number;
  alteration: number;
}

export const DEGREE_COUNT = 7;
const NATURAL_PITCH_CLASSES = [0, 2, 4, 5, 7, 9, 11];
const FLAT_ROOT_PITCH_CLASSES = [3, 8, 10];
const DEGREE_NAMES: Record<NoteNaming, readonly string[]> = {
  letter: ['C', 'D', 'E', 'F', 'G', 'A', 'B'],
  solfege: ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'],
};

export function isNatural(midi: number): boolean {
  return NATURAL_PITCH_CLASSES.includes(getPitchClass(midi));
}

/** Spells a black key with `alteration` (1 = sharp, -1 = flat) and a white key as a natural. */
export function spellPitch(midi: number, alteration: 1 | -1 = 1): Spelling {
  const appliedAlteration = isNatural(midi) ? 0 : alteration;
  return {
    degree: NATURAL_PITCH_CLASSES.indexOf(getPitchClass(midi - appliedAlteration)),
    alteration: appliedAlteration,
  };
}

export function spellChordRoot(pitchClass: number): Spelling {
  return spellPitch(pitchClass, FLAT_ROOT_PITCH_CLASSES.includes(pitchClass) ? -1 : 1);
}

/** Spells `pitchClass` on `degree`, or by its plain name where that needs E#, Cb or a double accidental. */
export function spellOnDegree(pitchClass: number, degree: number): Spelling {
  const flatSpelling = spellPitch(pitchClass, -1);
  return flatSpelling.degree === degree % DEGREE_COUNT ? flatSpelling : spellPitch(pitchClass);
}

/** Poppins has no sharp or flat glyph, so accidentals are "#" and "b". */
export function formatSpelling({ degree, alteration }: Spelling, naming: NoteNaming): string {
  const accidental = alteration > 0 ? '#' : alteration < 0 ? 'b' : '';
  return `${DEGREE_NAMES[naming][degree]}${accidental}`;
}

export function getNoteName(midi: number, naming: NoteNaming): string {
  return formatSpelling(spellPitch(midi), naming);
}

export function getNoteNameWithOctave(midi: number, naming: NoteNaming): string {
  return `${getNoteName(midi, naming)}${getOctaveNumber(midi)}`;
}
