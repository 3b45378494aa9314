import { View } from 'react-native';
import { useLibraryStore } from '../../hooks/useStores';
import type { ReadFailure } from '../../services/storage/versionedValue';
import { colors } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { MouseMessage } from '../mouse/MouseMessage';

const TITLE = "I can't open your recordings.";
const MESSAGES: Record<ReadFailure, string> = {
  unreadable: "This device couldn't read them just now. I have changed nothing.",
  damaged: "Their list is damaged. I have changed nothing, and I can't save new ones.",
  newerVersion: 'They come from a newer Pipsqueak. Update the app to hear them. I have changed nothing.',
};

/** `isCompact` leaves room for the unsaved recordings that are listed below. */
export function UnreadableList({ failure, isCompact }: { failure: ReadFailure; isCompact: boolean }) {
  const loadLibrary = useLibraryStore((state) => state.loadLibrary);
  const retryButton = (
    <PillButton
      testID="retry-list"
      label="Retry"
      icon="refresh"
      variant="primary"
      size={isCompact ? 44 : 54}
      onPress={loadLibrary}
    />
  );
  return isCompact ? (
    <View className="mt-2.5 flex-row items-center gap-3 rounded-card bg-dangerSurface p-3">
      <AppText size={14} color={colors.primary} style={{ flex: 1 }}>
        {`${TITLE} ${MESSAGES[failure]}`}
      </AppText>
      {retryButton}
    </View>
  ) : (
    <MouseMessage pose="point" title={TITLE} message={MESSAGES[failure]}>
      {retryButton}
    </MouseMessage>
  );
}
