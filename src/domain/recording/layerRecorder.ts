import { createPreview } from './layerPreview';
import type { NoteEvent } from './noteEvent';
import { MAX_DURATION_MS, MAX_LAYER_EVENT_COUNT, type Layer } from './recording';

/** Collects the events of one layer, in time order, within the limits on duration and event count. */
export function createLayerRecorder() {
  const events: NoteEvent[] = [];
  const openNotes = new Map<number, NoteEvent>();
  let hasNotes = false;

  /** Whether one more note, with the releases still owed, would pass the event limit. */
  const isFull = () => events.length + openNotes.size + 2 > MAX_LAYER_EVENT_COUNT;

  return {
    isFull,

    addEvent(event: NoteEvent): void {
      if (event.tMs >= MAX_DURATION_MS) return;
      if (event.type === 'off') {
        const openNote = openNotes.get(event.midi);
        if (openNote) events.push({ ...event, stopId: openNote.stopId });
        openNotes.delete(event.midi);
      } else if (!isFull()) {
        events.push(event);
        if (event.type === 'on') openNotes.set(event.midi, event);
        hasNotes ||= event.type === 'on';
      }
    },

    /** The layer as if recording stopped at `positionMs`, or null when nothing was played. */
    createSnapshot(positionMs: number): Layer | null {
      if (!hasNotes) return null;
      const durationMs = Math.min(positionMs, MAX_DURATION_MS);
      const releases = Array.from(openNotes.values(), (note): NoteEvent => ({
        ...note,
        type: 'off',
        tMs: durationMs,
      }));
      const closedEvents = events.concat(releases);
      return { durationMs, preview: createPreview(closedEvents, durationMs), events: closedEvents };
    },
  };
}
