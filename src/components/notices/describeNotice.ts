import type { ReadFailure } from '../../services/storage/versionedValue';
import type { Stores } from '../../store/createStores';
import type { Notice, RecordingLimit } from '../../store/notices';
import type { IconName } from '../common/Icon';
import { PROBLEM_MESSAGES } from '../recordings/recordingText';

export interface ToastContent {
  icon: IconName;
  isError?: boolean;
  title: string;
  detail?: string;
  action?: {
    label: string;
    /** Offered only on a screen with keys. */
    needsInstrument?: boolean;
    run(): void;
  };
}

const LIMIT_DETAILS: Record<RecordingLimit, string> = {
  duration: '10 minutes is the longest recording.',
  eventCount: 'It has no room for more notes.',
};
const SETTINGS_DETAILS: Record<ReadFailure, string> = {
  unreadable: "Changes won't be kept for now.",
  damaged: "They are damaged, so changes won't be kept.",
  newerVersion: 'Update Pipsqueak to use them.',
};

function describeError(title: string, detail?: string, action?: ToastContent['action']): ToastContent {
  return { icon: 'alert-circle', isError: true, title, detail, action };
}

export function describeNotice(notice: Notice, { transport, library, lifecycle }: Stores): ToastContent {
  switch (notice.type) {
    case 'recordingSaved': {
      const { recordingId, name, layerCount, limit } = notice;
      const playRecording = async () => {
        if (await transport.getState().loadRecording(recordingId))
          await transport.getState().togglePlayback();
      };
      return {
        icon: 'check-circle',
        title: layerCount > 1 ? `Saved layer ${layerCount}` : `Saved “${name}”`,
        detail: limit && LIMIT_DETAILS[limit],
        action: { label: 'Listen', needsInstrument: true, run: playRecording },
      };
    }
    case 'saveFailed':
      return describeError("Couldn't save recording", 'It stays until the app closes.', {
        label: 'Retry',
        run: () => library.getState().retrySave(notice.recordingId),
      });
    case 'settingsUnreadable':
      return describeError("Couldn't load your settings", SETTINGS_DETAILS[notice.failure], {
        label: 'Retry',
        run: lifecycle.getState().loadSettings,
      });
    case 'loadFailed':
      return describeError("Couldn't open recording", PROBLEM_MESSAGES[notice.failure]);
    case 'nothingPlayed':
      return { icon: 'music-note-off', title: 'Nothing played' };
    case 'libraryFull':
      return describeError('You have 1,000 recordings', 'Delete one to make room for another.');
    case 'renameFailed':
      return describeError("Couldn't rename recording", 'It keeps its old name.');
    case 'deleteFailed':
      return describeError("Couldn't delete recording", 'It is still in the list.');
    case 'removeLayerFailed':
      return describeError("Couldn't remove the layer", 'The recording is unchanged.');
  }
}
