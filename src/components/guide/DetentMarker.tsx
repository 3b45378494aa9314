import { View } from 'react-native';
import { getDetentAngle } from '../../domain/keyboard/knobGeometry';
import { STOP_IDS } from '../../domain/music/stopIds';
import { useGuideStore } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { STOP_ICONS } from '../organ/panel/stopIcons';

/** Marks the detent that the guide asks for with its stop's icon. */
export function DetentMarker({ knobSize }: { knobSize: number }) {
  const stopId = useGuideStore((state) => state.cue.stopId);
  if (!stopId) return null;
  const size = Math.max(24, knobSize * 0.28);
  const radians = (getDetentAngle(STOP_IDS.indexOf(stopId)) * Math.PI) / 180;
  const radius = knobSize * 0.46;
  return (
    <View
      testID="highlight-detent"
      className="absolute items-center justify-center rounded-full border border-onAccent bg-accentLight"
      style={{
        left: (knobSize - size) / 2 + radius * Math.sin(radians),
        top: (knobSize - size) / 2 - radius * Math.cos(radians),
        width: size,
        height: size,
        pointerEvents: 'none',
      }}
    >
      <Icon name={STOP_ICONS[stopId]} size={size * 0.7} color={colors.onAccent} />
    </View>
  );
}
