import * as v from 'valibot';
import { MAX_OCTAVE_OFFSET, MIN_OCTAVE_OFFSET } from '../keyboard/keyRange';
import { MAX_BEATS_PER_BAR, MAX_BPM, MIN_BPM } from '../metronome/limits';
import { NOTE_NAMINGS } from '../music/noteNames';
import { STOP_IDS } from '../music/stopIds';
import { createIntegerSchema } from '../schemas';

const octaveOffsetSchema = createIntegerSchema(MIN_OCTAVE_OFFSET, MAX_OCTAVE_OFFSET);

/** A missing or invalid field falls back to its default and leaves the others as stored. */
export const settingsSchema = v.object({
  volume: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.8),
  stopId: v.fallback(v.picklist(STOP_IDS), 'principal8'),
  octaveOffset: v.fallback(octaveOffsetSchema, 0),
  bpm: v.fallback(createIntegerSchema(MIN_BPM, MAX_BPM), 90),
  beatsPerBar: v.fallback(createIntegerSchema(1, MAX_BEATS_PER_BAR), 4),
  noteNaming: v.fallback(v.picklist(NOTE_NAMINGS), 'letter'),
  showIntervals: v.fallback(v.boolean(), true),
  guideCompleted: v.fallback(v.boolean(), false),
  /** Zero-based. */
  guideStep: v.fallback(createIntegerSchema(0), 0),
  /** The octave to restore when the guide closes; null while it is closed. */
  octaveOffsetBeforeGuide: v.fallback(v.nullable(octaveOffsetSchema), null),
  /** The recording made in the guide, which its later steps play. */
  guideRecordingId: v.fallback(v.nullable(v.string()), null),
  recordingCounter: v.fallback(createIntegerSchema(0), 0),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
