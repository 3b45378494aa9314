import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { getPreviewBars } from '../../domain/recording/layerPreview';
import { getDurationMs, type RecordingSummary } from '../../domain/recording/recording';
import { colors, LAYER_COLORS } from '../../theme/tokens';
import { Icon } from '../common/Icon';

const PADDING = 8;
const BAR_HEIGHT = 3.5;
const BAR_GAP = 1.5;
const MIN_PITCH_SPAN = 12;

export const PianoRoll = memo(function PianoRoll({
  recording,
  width,
  height,
}: {
  recording: RecordingSummary;
  width: number;
  height: number;
}) {
  const bars = recording.layers.flatMap((layer, layerIndex) =>
    getPreviewBars(layer).map((bar) => ({ ...bar, layerIndex })),
  );
  const pitches = bars.map(({ midi }) => midi);
  const [lowest, highest] = [Math.min(...pitches), Math.max(...pitches)];
  const pixelsPerMs = (width - 2 * PADDING) / Math.max(1, getDurationMs(recording));
  const pixelsPerSemitone = (height - 2 * PADDING - BAR_HEIGHT) / Math.max(MIN_PITCH_SPAN, highest - lowest);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-[10px] bg-display"
      style={{ width, height }}
    >
      {bars.length === 0 ? (
        <Icon name="music-note-off" color={colors.secondary} />
      ) : (
        <Svg width={width} height={height}>
          {bars.map(({ startMs, endMs, midi, layerIndex }, index) => (
            <Rect
              key={index}
              x={PADDING + startMs * pixelsPerMs}
              y={(height - BAR_HEIGHT) / 2 - (midi - (lowest + highest) / 2) * pixelsPerSemitone}
              width={Math.max(BAR_HEIGHT, (endMs - startMs) * pixelsPerMs - BAR_GAP)}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={LAYER_COLORS[layerIndex]}
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
