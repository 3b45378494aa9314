import * as v from 'valibot';
import { MAX_MIDI, MIN_MIDI } from '../../domain/music/pitch';
import { STOP_IDS } from '../../domain/music/stopIds';
import type { NoteEvent } from '../../domain/recording/noteEvent';
import { MAX_DURATION_MS } from '../../domain/recording/recording';

/** Stored as its index, so this order is part of the format. */
const EVENT_TYPES: readonly NoteEvent['type'][] = ['off', 'on', 'stop'];
const FIELDS_PER_EVENT = 4;

/** `events` is flat: tMs, type index, midi and index into `stops`, for each event. `decodeEvents` checks them. */
export const storedLayerSchema = v.object({
  stops: v.array(v.picklist(STOP_IDS)),
  events: v.custom<readonly unknown[]>(Array.isArray),
});

type StoredLayer = v.InferOutput<typeof storedLayerSchema>;

export function encodeEvents(events: readonly NoteEvent[]): StoredLayer {
  const fields: number[] = [];
  for (const { tMs, type, midi, stopId } of events) {
    fields.push(tMs, EVENT_TYPES.indexOf(type), midi, STOP_IDS.indexOf(stopId));
  }
  return { stops: [...STOP_IDS], events: fields };
}

function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value % 1 === 0 && value >= min && value <= max;
}

/** Returns null when an event is incomplete, out of range or out of order. */
export function decodeEvents({ stops, events: fields }: StoredLayer, layer: number): NoteEvent[] | null {
  const events: NoteEvent[] = [];
  let previousMs = 0;
  for (let index = 0; index < fields.length; index += FIELDS_PER_EVENT) {
    const tMs = fields[index];
    const type = EVENT_TYPES[Number(fields[index + 1])];
    const midi = fields[index + 2];
    const stopId = stops[Number(fields[index + 3])];
    if (
      !type ||
      !stopId ||
      !isIntegerInRange(tMs, previousMs, MAX_DURATION_MS) ||
      !isIntegerInRange(midi, MIN_MIDI, MAX_MIDI)
    )
      return null;
    events.push({ tMs, type, midi, stopId, layer });
    previousMs = tMs;
  }
  return events;
}
