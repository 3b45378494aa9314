import type { StopId } from '../music/stopIds';
import type { NoteChange } from './pointerTracker';

/** What the keyboard reports to the recorder and the guide. */
export type KeyboardEvent =
  | (NoteChange & { stopId: StopId })
  /** The system took the touches away, for example for a multi-finger gesture. */
  | { type: 'touchesCancelled'; pointerCount: number };
