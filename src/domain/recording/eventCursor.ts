import type { NoteEvent } from './noteEvent';

/** Reads several time-ordered tracks as one, without merging them first. */
export function createEventCursor(tracks: readonly (readonly NoteEvent[])[]) {
  const cursors = tracks.map((events) => ({ events, index: 0 }));
  /** The `on` event of each sounding note, by layer and pitch. */
  const soundingNotes = new Map<number, NoteEvent>();

  return {
    /** Passes the unread events before `endMs` to `visit`, track by track. */
    advanceTo(endMs: number, visit?: (event: NoteEvent) => void): void {
      for (const cursor of cursors) {
        for (
          let event = cursor.events[cursor.index];
          event && event.tMs < endMs;
          event = cursor.events[++cursor.index]
        ) {
          const noteKey = event.layer * 128 + event.midi;
          if (event.type === 'on') soundingNotes.set(noteKey, event);
          else if (event.type === 'off') soundingNotes.delete(noteKey);
          visit?.(event);
        }
      }
    },

    getSoundingNotes: (): NoteEvent[] => [...soundingNotes.values()],
  };
}
