import { useStores } from '../../hooks/useStores';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function LayerLimitDialog() {
  const { startNewRecording, dismissLayerLimit } = useStores().transport.getState();
  return (
    <ConfirmDialog
      title="Four layers. This one is full!"
      message="It stays safe in Recordings. Shall we start a new recording?"
      confirmLabel="New recording"
      confirmIcon="record"
      cancelLabel="Not now"
      onConfirm={startNewRecording}
      onCancel={dismissLayerLimit}
    />
  );
}
