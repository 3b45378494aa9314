import type { NoteEvent } from './noteEvent';

export const MAX_DURATION_MS = 600_000;
export const MAX_LAYER_COUNT = 4;
export const MAX_NAME_LENGTH = 40;
/** These two limits keep every stored value under the 2 MB that Android can read. */
export const MAX_RECORDING_COUNT = 1000;
export const MAX_LAYER_EVENT_COUNT = 80_000;

export interface LayerSummary {
  readonly durationMs: number;
  /** One MIDI note for each of a fixed number of equal time slices; 0 is a rest. */
  readonly preview: readonly number[];
}

export interface Layer extends LayerSummary {
  /** In time order, with every note closed. */
  readonly events: readonly NoteEvent[];
}

interface RecordingWith<LayerType> {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  layers: readonly LayerType[];
}

export type Recording = RecordingWith<Layer>;
/** What the list needs, without the note events. */
export type RecordingSummary = RecordingWith<LayerSummary>;

export function getDurationMs({ layers }: RecordingSummary): number {
  return Math.max(0, ...layers.map(({ durationMs }) => durationMs));
}
