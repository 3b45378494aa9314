import * as v from 'valibot';
import { MAX_MIDI } from '../../domain/music/pitch';
import { MAX_DURATION_MS, MAX_LAYER_COUNT } from '../../domain/recording/recording';
import { createIntegerSchema } from '../../domain/schemas';

export const LIST_KEY = 'recordings';
/** A layer is rewritten into its other slot, so the one that the list names stays whole. */
export const LAYER_SLOTS = ['a', 'b'] as const;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const entrySchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  layers: v.pipe(
    v.array(
      v.object({
        slot: v.picklist(LAYER_SLOTS),
        durationMs: createIntegerSchema(0, MAX_DURATION_MS),
        preview: v.array(createIntegerSchema(0, MAX_MIDI)),
      }),
    ),
    v.minLength(1),
    v.maxLength(MAX_LAYER_COUNT),
  ),
});

export type ListEntry = v.InferOutput<typeof entrySchema>;

export interface RecordingList {
  entries: ListEntry[];
  /** Entries that fail the schema. They are written back as they were read. */
  damagedEntries: { id: string; name: string | undefined; storedValue: unknown }[];
}

/** What can still be read from a damaged entry. */
const partialEntrySchema = v.fallback(
  v.object({
    id: v.fallback(v.optional(v.string()), undefined),
    name: v.fallback(v.optional(v.string()), undefined),
  }),
  {},
);

/** Each entry is checked alone, so a damaged one does not hide the others. */
export const listSchema = v.pipe(
  v.object({ recordings: v.array(v.unknown()) }),
  v.transform(({ recordings }) => {
    const list: RecordingList = { entries: [], damagedEntries: [] };
    recordings.forEach((storedValue, index) => {
      const result = v.safeParse(entrySchema, storedValue);
      if (result.success) {
        list.entries.push(result.output);
      } else {
        const { id = `damaged-${index}`, name } = v.parse(partialEntrySchema, storedValue);
        list.damagedEntries.push({ id, name, storedValue });
      }
    });
    return list;
  }),
);

export function encodeList({ entries, damagedEntries }: RecordingList): object {
  return { recordings: [...entries, ...damagedEntries.map(({ storedValue }) => storedValue)] };
}

export function getLayerKey(recordingId: string, layerIndex: number, slot: string): string {
  return `layer:${recordingId}:${layerIndex}:${slot}`;
}
