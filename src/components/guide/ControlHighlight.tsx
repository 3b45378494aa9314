import { View, type ViewStyle } from 'react-native';
import type { GuideControl } from '../../domain/guide/guideTypes';
import { useGuideStore } from '../../hooks/useStores';
import { applyOpacity, colors } from '../../theme/tokens';
import { GestureIndicator } from './GestureIndicator';
import { PulsingOutline } from './PulsingOutline';

const OUTLINE_STYLE = {
  inset: -2,
  borderColor: colors.accentLight,
  boxShadow: `0 0 14px 3px ${applyOpacity(colors.accent, 0.8)}`,
};

/** The controls that are areas and not round buttons. */
const AREA_STYLES: Partial<Record<GuideControl, ViewStyle>> = {
  display: { borderRadius: 20 },
  keyboard: { inset: 0, borderRadius: 8, borderColor: colors.accent },
};

/** Outlines its parent while the guide points at `control`, and taps it with a paw if it is a button. */
export function ControlHighlight({ control }: { control: GuideControl }) {
  if (!useGuideStore((state) => state.cue.control === control)) return null;
  const areaStyle = AREA_STYLES[control];
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <PulsingOutline
        testID={areaStyle ? `highlight-${control}` : 'highlight-control'}
        style={{ ...OUTLINE_STYLE, borderRadius: 999, ...areaStyle }}
      />
      {!areaStyle && <GestureIndicator motion="tap" size={28} x="90%" y="90%" />}
    </View>
  );
}
