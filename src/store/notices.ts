import type { Recording } from '../domain/recording/recording';
import type { ReadFailure } from '../services/storage/versionedValue';

/** Something that the player is told once, in a toast. */
export type Notice =
  | { type: 'recordingSaved'; recordingId: string; name: string; layerCount: number; limit?: RecordingLimit }
  | { type: 'saveFailed'; recordingId: string }
  | { type: 'loadFailed'; failure: ReadFailure }
  | { type: 'settingsUnreadable'; failure: ReadFailure }
  | { type: 'nothingPlayed' | 'libraryFull' | 'renameFailed' | 'deleteFailed' | 'removeLayerFailed' };

/** The limit that stopped a recording. */
export type RecordingLimit = 'duration' | 'eventCount';

export type Notify = (notice: Notice) => void;

export function createSaveNotice(
  { id, name, layers }: Recording,
  isStored: boolean,
  limit?: RecordingLimit,
): Notice {
  return isStored
    ? { type: 'recordingSaved', recordingId: id, name, layerCount: layers.length, limit }
    : { type: 'saveFailed', recordingId: id };
}
