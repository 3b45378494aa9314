import { memo } from 'react';
import { View } from 'react-native';
import { useAnalysis } from '../../../hooks/useAnalysis';
import { useKeyboardStore } from '../../../hooks/useStores';
import { applyOpacity, colors } from '../../../theme/tokens';
import { AnalysisText } from './AnalysisText';
import { PitchClassIndicator } from './PitchClassIndicator';

const TEXT_PADDING = 6;

function HeldNotesText({ width, height }: { width: number; height: number }) {
  const analysis = useAnalysis(useKeyboardStore((state) => state.heldNotes));
  return <AnalysisText analysis={analysis} width={width} height={height} testIDPrefix="chord" />;
}

interface ChordDisplayProps {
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
  const roseSize = hasRoseWindow ? height - 4 : 0;
  const leftRadius = hasRoseWindow ? height / 2 : 18;
  return (
    <View
      className="flex-row items-center justify-between border border-brass"
      style={{
        width,
        height,
        paddingLeft: hasRoseWindow ? 1 : TEXT_PADDING,
        paddingRight: TEXT_PADDING,
        borderRadius: 18,
        borderTopLeftRadius: leftRadius,
        borderBottomLeftRadius: leftRadius,
        backgroundColor: applyOpacity(colors.display, 0.96),
      }}
    >
      {hasRoseWindow && <PitchClassIndicator size={roseSize} />}
      <HeldNotesText width={width - roseSize - 2 * TEXT_PADDING - 2} height={height - 4} />
    </View>
  );
});
