import { View } from 'react-native';
import { useSetting, useUpdateSettings } from '../../../hooks/useStores';
import { applyOpacity, colors } from '../../../theme/tokens';
import type { GradientStop } from '../../common/GradientFill';
import { Icon } from '../../common/Icon';
import { TrackSlider } from '../../common/TrackSlider';
import { WoodSurface } from '../WoodSurface';

const THUMB_SHADING: GradientStop[] = [
  [0, colors.accentLight, 0.7],
  [0.5, '#BE7F41', 0.6],
  [1, '#7C4720', 0.4],
];

const woodenThumb = (
  <View
    className="h-[38px] w-[26px] rounded-lg"
    style={{ boxShadow: `0 3px 5px ${applyOpacity(colors.black, 0.55)}` }}
  >
    <View className="flex-1 items-center justify-center overflow-hidden rounded-lg">
      <WoodSurface shading={THUMB_SHADING} />
      <View className="h-6 w-[3px] rounded-full bg-bubble" />
    </View>
  </View>
);

export function VolumeSlider() {
  const percent = Math.round(useSetting('volume') * 100);
  const updateSettings = useUpdateSettings();
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={percent === 0 ? 'volume-off' : 'volume-high'} color={colors.onWood} />
      <View className="flex-1">
        <TrackSlider
          testID="volume-slider"
          value={{
            label: 'Volume',
            min: 0,
            max: 100,
            now: percent,
            text: percent === 0 ? 'Muted' : `${percent}%`,
          }}
          accessibilityStep={10}
          onChange={(nextPercent) => updateSettings({ volume: nextPercent / 100 })}
          trackHeight={10}
          trackColor={colors.recess}
          thumb={woodenThumb}
        />
      </View>
    </View>
  );
}
