import { getNoteName, type NoteNaming } from '../music/noteNames';
import { createRange } from '../math';
import { SEMITONES_PER_OCTAVE } from '../music/pitch';

/** Writes notes for a guide text: "{C}", "{C} and {G}", "{C}, {E} and {G}". */
export function formatNotePlaceholders(notes: readonly number[]): string {
  const placeholders = notes.map((midi) => `{${getNoteName(midi, 'letter')}}`);
  return [placeholders.slice(0, -1).join(', '), ...placeholders.slice(-1)].filter(Boolean).join(' and ');
}

export function resolveNotePlaceholders(text: string, naming: NoteNaming): string {
  return createRange(SEMITONES_PER_OCTAVE).reduce(
    (result, pitchClass) =>
      result.replaceAll(formatNotePlaceholders([pitchClass]), getNoteName(pitchClass, naming)),
    text,
  );
}
