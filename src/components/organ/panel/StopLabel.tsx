import { View } from 'react-native';
import { STOP_IDS } from '../../../domain/music/stopIds';
import { useLayout } from '../../../hooks/useLayout';
import { useSetting } from '../../../hooks/useStores';
import { STOPS } from '../../../services/audio/stops';
import { colors } from '../../../theme/tokens';
import { AppText, Caption } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { STOP_ICONS } from './stopIcons';

const HINT_MIN_CONTENT_WIDTH = 620;

export function StopLabel({ isLarge }: { isLarge: boolean }) {
  const stopId = useSetting('stopId');
  const { displayName, hint } = STOPS[stopId];
  const { panel, contentWidth } = useLayout();
  const showsHint = panel.variant !== 'compact' || contentWidth >= HINT_MIN_CONTENT_WIDTH;
  return (
    <View accessible className="flex-1 gap-0.5 overflow-hidden">
      {isLarge && (
        <Caption
          color={colors.onWood}
        >{`Stop ${STOP_IDS.indexOf(stopId) + 1} of ${STOP_IDS.length}`}</Caption>
      )}
      <View className={isLarge ? 'flex-row items-center gap-2' : 'flex-row items-center gap-1'}>
        <Icon name={STOP_ICONS[stopId]} size={isLarge ? 28 : 19} color={colors.accentLight} />
        <AppText testID="stop-name" size={isLarge ? 24 : 15} weight="semibold" style={{ flexShrink: 1 }}>
          {displayName}
        </AppText>
      </View>
      {showsHint && (
        <AppText size={isLarge ? 14 : 12} color={colors.onWood}>
          {hint}
        </AppText>
      )}
    </View>
  );
}
