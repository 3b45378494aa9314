import { View } from 'react-native';
import { colors } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { TouchButton, type TouchButtonProps } from '../common/TouchButton';

export function ToggleSwitch({ isOn, ...props }: TouchButtonProps & { isOn: boolean }) {
  return (
    <TouchButton role="switch" aria-checked={isOn} focusable className="h-11 justify-center" {...props}>
      <View
        className={`h-8 w-14 justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-inactive'}`}
      >
        <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-white">
          {isOn && <Icon name="check" size={16} color={colors.onAccent} />}
        </View>
      </View>
    </TouchButton>
  );
}
