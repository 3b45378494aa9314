import { useState } from 'react';
import { OverlayHost } from '../components/common/Overlay';
import { PageLayout } from '../components/common/PageLayout';
import { PillButton } from '../components/common/PillButton';
import { MouseMessage } from '../components/mouse/MouseMessage';
import { RecordingList } from '../components/recordings/RecordingList';
import { RecordingMenu, type MenuAnchor, type RecordingAction } from '../components/recordings/RecordingMenu';
import { formatCount } from '../components/recordings/recordingText';
import { RemovalDialog } from '../components/recordings/RemovalDialog';
import { UnreadableList } from '../components/recordings/UnreadableList';
import type { RecordingSummary } from '../domain/recording/recording';
import { useLayout } from '../hooks/useLayout';
import { useLibraryStore, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

type RowTask = { recording: RecordingSummary } & (
  { action: 'menu'; anchor: MenuAnchor } | { action: RecordingAction }
);

export function RecordingsScreen({ navigation }: ScreenProps<'Recordings'>) {
  const { loadRecording, startNewRecording } = useStores().transport.getState();
  const { isNarrow, facade } = useLayout();
  const status = useLibraryStore((state) => state.status);
  const recordings = useLibraryStore((state) => state.recordings);
  const [task, setTask] = useState<RowTask | null>(null);
  const hasRecordings = recordings.length > 0;

  const endTask = () => setTask(null);
  // A field's blur can arrive after another row's menu has opened.
  const endRename = () => setTask((current) => (current?.action === 'rename' ? null : current));
  const returnToOrgan = () => navigation.popTo('Organ');
  const loadAndReturn = async ({ id }: RecordingSummary) => {
    if ((await loadRecording(id)) && navigation.isFocused()) returnToOrgan();
  };
  const recordOnOrgan = () => {
    returnToOrgan();
    void startNewRecording();
  };

  function renderOverlay() {
    if (!task || task.action === 'rename') return null;
    const { recording } = task;
    if (task.action !== 'menu')
      return <RemovalDialog recording={recording} action={task.action} onClose={endTask} />;
    return (
      <RecordingMenu
        recording={recording}
        anchor={task.anchor}
        onSelect={(action) => setTask({ recording, action })}
        onDismiss={endTask}
      />
    );
  }

  return (
    <OverlayHost overlay={renderOverlay()}>
      <PageLayout
        eyebrow={hasRecordings ? formatCount(recordings.length, 'recording') : 'Your music'}
        title="Recordings"
        onBack={returnToOrgan}
        action={
          hasRecordings && (
            <PillButton
              testID="new-recording"
              label="New recording"
              icon="plus"
              isIconOnly={isNarrow}
              size={facade.buttonSize}
              onPress={recordOnOrgan}
            />
          )
        }
      >
        {status !== 'loaded' && status !== 'loading' && (
          <UnreadableList failure={status} isCompact={hasRecordings} />
        )}
        {status === 'loaded' && !hasRecordings && (
          <MouseMessage
            pose="listen"
            title="No recordings yet."
            message="Tap the red dot and play something. I will keep it here for you."
          >
            <PillButton
              testID="start-playing"
              label="Start playing"
              icon="piano"
              variant="primary"
              size={54}
              onPress={returnToOrgan}
            />
          </MouseMessage>
        )}
        {hasRecordings && (
          <RecordingList
            recordings={recordings}
            renamedId={task?.action === 'rename' ? task.recording.id : undefined}
            onLoad={loadAndReturn}
            onOpenMenu={(recording, anchor) => setTask({ recording, action: 'menu', anchor })}
            onEndRename={endRename}
          />
        )}
      </PageLayout>
    </OverlayHost>
  );
}
