import { memo } from 'react';
import { View } from 'react-native';
import { useAnalysis } from '../../../hooks/useAnalysis';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useKeyboardStore } from '../../../hooks/useStores';
import { applyOpacity, colors } from '../../../theme/tokens';
import { layOutAnalysis } from './analysisLayout';
import { AnalysisText } from './AnalysisText';
import { PitchClassIndicator } from './PitchClassIndicator';

const TEXT_PADDING = 5;
const CORNER_RADIUS = 18;
/** In a lower panel the longest labels need the corners that a round end would cut off. */
const MIN_ROUND_END_HEIGHT = 80;

/** The text takes the rose window's room when it does not fit beside it. */
function HeldNotes({ width, height, roseSize }: { width: number; height: number; roseSize: number }) {
  const analysis = useAnalysis(useKeyboardStore((state) => state.heldNotes));
  useAnnouncement(analysis.label);
  const layoutBesideRose = layOutAnalysis(analysis, width - (roseSize && roseSize + TEXT_PADDING), height);
  const layout = layoutBesideRose.isOverflowing ? layOutAnalysis(analysis, width, height) : layoutBesideRose;
  return (
    <>
      {roseSize > 0 && (
        <View
          collapsable={false}
          style={{ position: 'absolute', left: 2, opacity: layoutBesideRose.isOverflowing ? 0 : 1 }}
        >
          <PitchClassIndicator size={roseSize} />
        </View>
      )}
      <AnalysisText analysis={analysis} layout={layout} testIDPrefix="chord" />
    </>
  );
}

export interface ChordDisplayProps {
  width: number;
  height: number;
  /** Puts the rose window in the panel's left end, where the facade has no room for it above. */
  hasRoseWindow?: boolean;
}

export const ChordDisplay = memo(function ChordDisplay({
  width,
  height,
  hasRoseWindow = false,
}: ChordDisplayProps) {
  const leftRadius = hasRoseWindow && height > MIN_ROUND_END_HEIGHT ? height / 2 : CORNER_RADIUS;
  return (
    <View
      className="items-end justify-center border border-brass"
      style={{
        width,
        height,
        paddingRight: TEXT_PADDING,
        borderRadius: CORNER_RADIUS,
        borderTopLeftRadius: leftRadius,
        borderBottomLeftRadius: leftRadius,
        backgroundColor: applyOpacity(colors.display, 0.96),
      }}
    >
      <HeldNotes
        width={width - 2 * TEXT_PADDING - 2}
        height={height - 4}
        roseSize={hasRoseWindow ? Math.min(height - 6, width * 0.4) : 0}
      />
    </View>
  );
});
