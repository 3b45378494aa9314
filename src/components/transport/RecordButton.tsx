import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatDuration } from '../../domain/recording/timeFormat';
import { useKeyframes } from '../../hooks/useKeyframes';
import { useLayout } from '../../hooks/useLayout';
import { useIsGuideActive, useTransportStore } from '../../hooks/useStores';
import { applyOpacity, colors } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TouchButton } from '../common/TouchButton';
import { ControlHighlight } from '../guide/ControlHighlight';

const DOT_SIZE = 20;
const PULSE = { '50%': { transform: [{ scale: 0.65 }], opacity: 0.5 } };
const HALO_STYLE = {
  position: 'absolute',
  inset: -5,
  borderRadius: DOT_SIZE,
  backgroundColor: applyOpacity(colors.danger, 0.4),
} as const;

function RecordingTimer() {
  const time = useTransportStore((state) => formatDuration(state.positionMs));
  // Poppins has no tabular digits, so the width is fixed.
  return (
    <AppText testID="record-timer" size={15} weight="semibold" numberOfLines={1} style={{ width: 42 }}>
      {time}
    </AppText>
  );
}

export function RecordButton() {
  const { facade, isWide } = useLayout();
  const isRecording = useTransportStore(
    ({ recState }) => recState === 'recording' || recState === 'overdubbing',
  );
  const isLoaded = useTransportStore((state) => state.loadedRecording !== null);
  const toggleRecording = useTransportStore((state) => state.toggleRecording);
  const isGuideActive = useIsGuideActive();
  const pulseStyle = useKeyframes(PULSE, 1100);
  const label = isRecording ? 'Stop recording' : isLoaded ? 'Add layer' : 'Record';
  const showsLabel = !isRecording && isWide;
  const dotPadding = (facade.buttonSize - DOT_SIZE) / 2 - 1;

  return (
    <TouchButton
      testID="record-button"
      label={label}
      // A double tap on stop must not start another take.
      ignoresDoubleTap={isGuideActive || !isRecording}
      onPress={toggleRecording}
      className={`flex-row items-center gap-2 rounded-full border ${isRecording ? 'border-danger bg-dangerSurface' : 'border-controlBorder bg-control'}`}
      style={{
        height: facade.buttonSize,
        paddingLeft: dotPadding,
        paddingRight: showsLabel ? 20 : isRecording ? 4 : dotPadding,
      }}
    >
      <View>
        {isRecording && <Animated.View style={[HALO_STYLE, pulseStyle]} />}
        <View
          className="items-center justify-center rounded-full bg-danger"
          style={{ width: DOT_SIZE, height: DOT_SIZE }}
        >
          {isLoaded && !isRecording && <Icon name="plus" size={16} color={colors.onAccent} />}
        </View>
      </View>
      {isRecording && <RecordingTimer />}
      {showsLabel && (
        <AppText size={15} weight="semibold">
          {label}
        </AppText>
      )}
      <ControlHighlight control="record" />
    </TouchButton>
  );
}
