import { useRef } from 'react';
import { View } from 'react-native';
import { getDurationMs, type RecordingSummary } from '../../domain/recording/recording';
import { formatNonZeroDuration, formatRecordingDate } from '../../domain/recording/timeFormat';
import { useLayout } from '../../hooks/useLayout';
import { useLibraryStore, useStores, useTransportStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { TouchButton } from '../common/TouchButton';
import { PianoRoll } from './PianoRoll';
import { RecordingDetails } from './RecordingDetails';
import type { MenuAnchor } from './RecordingMenu';
import { formatCount, getDisplayName, PROBLEM_MESSAGES } from './recordingText';
import { RenameField } from './RenameField';

interface RecordingRowProps {
  recording: RecordingSummary;
  isRenaming: boolean;
  onLoad(): void;
  onOpenMenu(anchor: MenuAnchor): void;
  onEndRename(): void;
}

export function RecordingRow({ recording, isRenaming, onLoad, onOpenMenu, onEndRename }: RecordingRowProps) {
  const { id, name, layers, createdAt } = recording;
  const { isNarrow, isShort } = useLayout();
  const { renameRecording, retrySave } = useStores().library.getState();
  const problem = useLibraryStore((state) => state.problemsById[id]);
  const isLoaded = useTransportStore((state) => state.loadedRecording?.id === id);
  const rowRef = useRef<View>(null);

  const duration = formatNonZeroDuration(getDurationMs(recording));
  const description = problem
    ? PROBLEM_MESSAGES[problem]
    : `${formatRecordingDate(createdAt, new Date())}, ${duration}, ${formatCount(layers.length, 'layer')}`;
  const pianoRoll = (
    <PianoRoll recording={recording} width={isNarrow ? 64 : 122} height={isShort ? 52 : 60} />
  );
  const borderClass = problem ? 'border-danger' : isLoaded ? 'border-accent' : 'border-cardBorder';
  const contentClass = `flex-1 flex-row items-center ${isNarrow ? 'gap-2.5' : 'gap-4'} ${isShort ? 'p-2' : 'p-3'}`;
  const openMenu = () =>
    rowRef.current?.measureInWindow((x, y, width) => onOpenMenu({ right: x + width, top: y }));

  return (
    <View
      ref={rowRef}
      testID="recording-row"
      collapsable={false}
      className={`mb-2.5 flex-row items-center rounded-card border bg-card ${borderClass}`}
    >
      {isRenaming ? (
        <View className={contentClass}>
          {!isNarrow && pianoRoll}
          <RenameField
            initialName={name}
            onCommit={(text) => renameRecording(id, text)}
            onClose={onEndRename}
          />
        </View>
      ) : (
        <>
          <TouchButton
            testID="recording-load"
            label={`${getDisplayName(recording)}, ${description}${isLoaded ? ', on the organ' : ''}`}
            accessibilityHint="Puts it on the organ"
            className={contentClass}
            style={{ paddingRight: 4 }}
            onPress={onLoad}
          >
            {!(isNarrow && problem === 'unsaved') && pianoRoll}
            <RecordingDetails recording={recording} problem={problem} isLoaded={isLoaded} />
            {layers.length > 0 && (
              <AppText size={isNarrow ? 14 : 16} weight="semibold">
                {duration}
              </AppText>
            )}
          </TouchButton>
          {problem === 'unsaved' && (
            <PillButton
              testID="retry-save"
              label="Retry"
              variant="primary"
              style={{ marginLeft: 8 }}
              onPress={() => retrySave(id)}
            />
          )}
          <PillButton
            testID="recording-menu"
            label={`Options for ${getDisplayName(recording)}`}
            icon="dots-vertical"
            variant="plain"
            isIconOnly
            size={48}
            style={{ marginRight: isNarrow ? 0 : 8 }}
            onPress={openMenu}
          />
        </>
      )}
    </View>
  );
}
