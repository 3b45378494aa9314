import { View } from 'react-native';
import type { RecordingSummary } from '../../domain/recording/recording';
import { formatRecordingDate } from '../../domain/recording/timeFormat';
import type { RecordingProblem } from '../../store/libraryStore';
import { colors, LAYER_COLORS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { formatCount, getDisplayName, PROBLEM_MESSAGES } from './recordingText';

interface RecordingDetailsProps {
  recording: RecordingSummary;
  problem: RecordingProblem | undefined;
  isLoaded: boolean;
}

/** The name, then the date and the layers, or what is wrong with the recording. */
export function RecordingDetails({ recording, problem, isLoaded }: RecordingDetailsProps) {
  const layerCount = recording.layers.length;
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5">
        <AppText
          testID="recording-name"
          size={17}
          weight="semibold"
          numberOfLines={2}
          style={{ maxWidth: '100%' }}
        >
          {getDisplayName(recording)}
        </AppText>
        {isLoaded && (
          <View className="rounded-full bg-accentSurface px-2.5 py-0.5">
            <AppText size={12} weight="semibold" color={colors.accent}>
              On the organ
            </AppText>
          </View>
        )}
      </View>
      {problem ? (
        <AppText size={13} color={colors.dangerText}>
          {PROBLEM_MESSAGES[problem]}
        </AppText>
      ) : (
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <AppText size={13} color={colors.secondary}>
            {formatRecordingDate(recording.createdAt, new Date())}
          </AppText>
          <View className="flex-row items-center gap-[3px]">
            {LAYER_COLORS.map((color, index) => (
              <View
                key={color}
                className="h-[5px] w-3 rounded-full"
                style={{ backgroundColor: index < layerCount ? color : colors.controlBorder }}
              />
            ))}
            <AppText size={13} color={colors.secondary} style={{ marginLeft: 7 }}>
              {formatCount(layerCount, 'layer')}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}
