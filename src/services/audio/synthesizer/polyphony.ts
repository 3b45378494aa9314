import type { Voicing } from '../voicing/getVoicing';
import { scheduleEnvelopes, type Note } from './note';

const MAX_HELD_NOTE_COUNT = 16;
const MAX_BEATING_NOTE_COUNT = 6;

/** A dense chord already beats between its notes, so a note that joins it saves the detuned oscillator. */
export function limitOscillators(voicing: Voicing, notes: readonly Note[], onTime: number): Voicing {
  if (!voicing.isUpperOptional) return voicing;
  const heldCount = notes.filter(({ offTime }) => offTime > onTime).length;
  return heldCount < MAX_BEATING_NOTE_COUNT ? voicing : { ...voicing, upper: undefined };
}

function getStealTimes(notes: readonly Note[]): Map<Note, number> {
  const stealTimes = new Map<Note, number>();
  if (notes.length <= MAX_HELD_NOTE_COUNT) return stealTimes;
  let heldNotes: Note[] = [];
  for (const note of notes) {
    heldNotes = [...heldNotes, note].filter(({ offTime }) => offTime > note.onTime);
    const stolenNote = heldNotes.length > MAX_HELD_NOTE_COUNT ? heldNotes.shift() : undefined;
    if (stolenNote) stealTimes.set(stolenNote, note.onTime);
  }
  return stealTimes;
}

/**
 * Steals the oldest held note wherever the limit is exceeded. `notes` is ordered by `onTime`.
 * Steals from `earliestTime` on are recomputed, because a live note, a release or a cancelled layer
 * can move a scheduled steal or make it unnecessary.
 */
export function limitPolyphony(notes: readonly Note[], earliestTime: number): void {
  const activeNotes = notes.filter(({ offTime, stealTime }) => Math.min(offTime, stealTime) >= earliestTime);
  const stealTimes = getStealTimes(activeNotes);
  for (const note of activeNotes) {
    const stealTime = stealTimes.get(note) ?? Infinity;
    if (stealTime === note.stealTime) continue;
    const changeTime = Math.min(stealTime, note.stealTime);
    note.stealTime = stealTime;
    scheduleEnvelopes(note, changeTime);
  }
}
