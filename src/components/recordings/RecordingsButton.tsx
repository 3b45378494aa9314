import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLibraryStore } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';

export function RecordingsButton({ onPress }: { onPress(): void }) {
  const { facade, isWide } = useLayout();
  const hasUnsavedRecording = useLibraryStore((state) =>
    Object.values(state.problemsById).includes('unsaved'),
  );
  return (
    <PillButton
      testID="recordings-button"
      label="Recordings"
      accessibilityHint={hasUnsavedRecording ? 'A recording is not saved yet' : undefined}
      icon="playlist-music"
      isIconOnly={!isWide}
      size={facade.buttonSize}
      onPress={onPress}
    >
      {hasUnsavedRecording && (
        <View className="absolute -right-0.5 -top-0.5 rounded-full bg-danger p-0.5">
          <Icon name="exclamation-thick" size={14} color={colors.onAccent} />
        </View>
      )}
    </PillButton>
  );
}
