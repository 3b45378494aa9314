import type { StopId } from '../music/stopIds';

export interface NoteEvent {
  /** Milliseconds from the start of the sequence. */
  tMs: number;
  /** `stop` marks a turn of the knob; a note's own `stopId` decides its sound. */
  type: 'on' | 'off' | 'stop';
  midi: number;
  stopId: StopId;
  layer: number;
}
