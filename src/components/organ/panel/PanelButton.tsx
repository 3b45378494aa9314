import { View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { GradientFill, type GradientStop } from '../../common/GradientFill';
import { Icon, type IconName } from '../../common/Icon';
import { TouchButton, type TouchButtonProps } from '../../common/TouchButton';

const IVORY: GradientStop[] = [
  [0, colors.bubble],
  [1, colors.whiteKeyShade],
];

interface PanelButtonProps extends TouchButtonProps {
  icon: IconName;
  isLit?: boolean;
}

/** A round ivory button. */
export function PanelButton({ icon, isLit = false, children, ...props }: PanelButtonProps) {
  return (
    <TouchButton style={{ width: MIN_TOUCH_SIZE + 2, height: MIN_TOUCH_SIZE + 2, padding: 2 }} {...props}>
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-accent">
        {!isLit && <GradientFill stops={IVORY} />}
        <View>
          <Icon name={icon} size={24} color={colors.onBubble} />
        </View>
      </View>
      {children}
    </TouchButton>
  );
}
