import { View } from 'react-native';
import { getDurationMs } from '../../domain/recording/recording';
import { formatDuration, formatNonZeroDuration } from '../../domain/recording/timeFormat';
import { useLayout } from '../../hooks/useLayout';
import { useIsGuideActive, useStores, useTransportStore } from '../../hooks/useStores';
import { colors, LAYER_COLORS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { TouchButton } from '../common/TouchButton';
import { ControlHighlight } from '../guide/ControlHighlight';

const TIME_MIN_CONTENT_WIDTH = 1060;

function PlaybackTime({ durationMs }: { durationMs: number }) {
  const position = useTransportStore((state) => formatDuration(Math.min(state.positionMs, durationMs)));
  return (
    <AppText size={12} color={colors.secondary}>
      {`${position} / ${formatNonZeroDuration(durationMs)}`}
    </AppText>
  );
}

function PlaybackProgress({ durationMs, color }: { durationMs: number; color: string | undefined }) {
  const percent = useTransportStore((state) =>
    Math.min(100, Math.round((100 * state.positionMs) / Math.max(1, durationMs))),
  );
  return (
    <View
      role="progressbar"
      aria-label="Playback"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-inactive"
    >
      <View style={{ height: '100%', width: `${percent}%`, backgroundColor: color }} />
    </View>
  );
}

/** The loaded recording. During an overdub it has no buttons, since the record button ends that. */
export function RecordingChip({ canUnload }: { canUnload: boolean }) {
  const { facade, isWide, contentWidth } = useLayout();
  const { togglePlayback, unloadRecording } = useStores().transport.getState();
  const isGuideActive = useIsGuideActive();
  const recording = useTransportStore((state) => state.loadedRecording);
  const recState = useTransportStore((state) => state.recState);
  if (!recording) return null;
  const isOverdubbing = recState === 'overdubbing';
  const showsUnload = canUnload && !isOverdubbing;
  const durationMs = getDurationMs(recording);

  return (
    <View
      testID="recording-chip"
      className="flex-row items-center rounded-full bg-control"
      style={{
        flexShrink: 1,
        width: isWide ? 272 : 190,
        height: facade.buttonSize,
        paddingLeft: isOverdubbing ? 14 : 0,
        paddingRight: showsUnload ? 0 : 16,
      }}
    >
      {!isOverdubbing && (
        <TouchButton
          testID="play-button"
          label={recState === 'playing' ? 'Stop playback' : 'Play'}
          className="p-1"
          style={{ width: facade.buttonSize, height: facade.buttonSize }}
          ignoresDoubleTap={isGuideActive}
          onPress={togglePlayback}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-accent">
            <Icon name={recState === 'playing' ? 'stop' : 'play'} size={24} color={colors.onAccent} />
          </View>
          <ControlHighlight control="play" />
        </TouchButton>
      )}
      <View className={`flex-1 gap-1 ${isWide ? 'pl-1.5' : 'pl-0.5'}`}>
        <View className="flex-row items-center gap-2">
          <AppText size={isWide ? 13 : 12} weight="semibold" numberOfLines={1} style={{ flex: 1 }}>
            {isOverdubbing ? `Layer ${recording.layers.length + 1}` : recording.name}
          </AppText>
          {contentWidth >= TIME_MIN_CONTENT_WIDTH && <PlaybackTime durationMs={durationMs} />}
        </View>
        <PlaybackProgress
          durationMs={durationMs}
          color={LAYER_COLORS[isOverdubbing ? recording.layers.length : 0]}
        />
      </View>
      {showsUnload && (
        <PillButton
          testID="unload-button"
          label="Put the recording away"
          icon="close"
          variant="plain"
          isIconOnly
          style={{ marginLeft: isWide ? 0 : -8 }}
          onPress={unloadRecording}
        />
      )}
    </View>
  );
}
