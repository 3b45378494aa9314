import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RecordButton } from './RecordButton';
import { RecordingChip } from './RecordingChip';

interface TransportControlsProps {
  canRecord: boolean;
  canUnload: boolean;
  maxWidth?: number;
}

export function TransportControls({ canRecord, canUnload, maxWidth }: TransportControlsProps) {
  const { isWide } = useLayout();
  return (
    <View className="flex-row items-center" style={{ flexShrink: 1, gap: isWide ? 10 : 4, maxWidth }}>
      {canRecord && <RecordButton />}
      <RecordingChip canUnload={canUnload} />
    </View>
  );
}
