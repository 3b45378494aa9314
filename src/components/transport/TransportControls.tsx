import { View, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RecordButton } from './RecordButton';
import { RecordingChip } from './RecordingChip';

export function TransportControls({ canUnload, style }: { canUnload: boolean; style?: ViewStyle }) {
  const isLarge = useLayout().panel.variant === 'wide';
  return (
    <View className="flex-row items-center" style={[{ flexShrink: 1, gap: isLarge ? 10 : 4 }, style]}>
      <RecordButton />
      <RecordingChip canUnload={canUnload} />
    </View>
  );
}
