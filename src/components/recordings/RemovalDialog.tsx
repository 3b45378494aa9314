import type { RecordingSummary } from '../../domain/recording/recording';
import { useStores } from '../../hooks/useStores';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { getDisplayName } from './recordingText';

interface RemovalDialogProps {
  recording: RecordingSummary;
  action: 'removeLayer' | 'delete';
  onClose(): void;
}

export function RemovalDialog({ recording, action, onClose }: RemovalDialogProps) {
  const { library, transport } = useStores();
  const { deleteRecording, removeLastLayer } = library.getState();
  const { id, layers } = recording;
  const name = getDisplayName(recording);
  const confirmRemoval = () => {
    onClose();
    void transport
      .getState()
      .changeStoredRecording(id, () =>
        action === 'delete' ? deleteRecording(id) : removeLastLayer(id, layers.length),
      );
  };
  const wording =
    action === 'delete'
      ? ({
          title: `Delete “${name}”?`,
          message: "It will be gone for good. I can't bring it back.",
          confirmLabel: 'Delete',
          confirmIcon: 'trash-can-outline',
        } as const)
      : ({
          title: `Remove layer ${layers.length} of “${name}”?`,
          message: "What you played before it stays as it is. I can't bring the layer back.",
          confirmLabel: 'Remove',
          confirmIcon: 'undo-variant',
        } as const);
  return (
    <ConfirmDialog
      {...wording}
      cancelLabel="Keep"
      isDestructive
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}
