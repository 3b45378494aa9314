export type RecState = 'idle' | 'recording' | 'playing' | 'overdubbing';

export type TransportEvent =
  | { type: 'recStateChanged'; recState: RecState }
  | { type: 'playbackEnded' }
  /** `recordingId` is null when nothing was played. */
  | { type: 'recordingFinished'; recordingId: string | null };
