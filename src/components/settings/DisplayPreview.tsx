import { View } from 'react-native';
import { getPitchClass } from '../../domain/music/pitch';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useLayout } from '../../hooks/useLayout';
import { FontScaleLimit } from '../common/AppText';
import { layOutAnalysis } from '../organ/facade/analysisLayout';
import { AnalysisText } from '../organ/facade/AnalysisText';
import { getPetalFrame, LitPetal, UnlitRose } from '../organ/facade/RoseArtwork';

const PREVIEW_NOTES: ReadonlySet<number> = new Set([60, 67]);

/** The display as it shows C and G with the current settings. */
export function DisplayPreview() {
  const { isShort, isNarrow } = useLayout();
  const analysis = useAnalysis(PREVIEW_NOTES);
  const roseSize = isShort || isNarrow ? 76 : 98;
  return (
    <FontScaleLimit value={1}>
      <View className={`flex-row items-center justify-center gap-5 ${isShort ? 'py-1.5' : 'py-5'}`}>
        <View aria-hidden>
          <UnlitRose size={roseSize} />
          {[...PREVIEW_NOTES].map(getPitchClass).map((pitchClass) => (
            <View key={pitchClass} className="absolute" style={getPetalFrame(pitchClass, roseSize)}>
              <LitPetal pitchClass={pitchClass} />
            </View>
          ))}
        </View>
        <View className="rounded-[18px] border border-brass bg-display">
          <AnalysisText
            analysis={analysis}
            layout={layOutAnalysis(analysis, isNarrow ? 180 : 278, roseSize - 6)}
            testIDPrefix="preview"
          />
        </View>
      </View>
    </FontScaleLimit>
  );
}
