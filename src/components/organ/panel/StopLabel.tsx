import { View } from 'react-native';
import { STOP_IDS } from '../../../domain/music/stopIds';
import { useSetting } from '../../../hooks/useStores';
import { STOPS } from '../../../services/audio/stops';
import { colors } from '../../../theme/tokens';
import { AppText, Caption } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { STOP_ICONS } from './stopIcons';

export function StopLabel({ isLarge }: { isLarge: boolean }) {
  const stopId = useSetting('stopId');
  const { displayName, hint } = STOPS[stopId];
  return (
    <View accessible className="flex-1 gap-0.5">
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
      <AppText size={isLarge ? 14 : 12} color={colors.onWood}>
        {hint}
      </AppText>
    </View>
  );
}
