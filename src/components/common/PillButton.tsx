import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchButton, type TouchButtonProps } from './TouchButton';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, borderColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.control, borderColor: colors.controlBorder, color: colors.primary },
  danger: { backgroundColor: colors.control, borderColor: colors.controlBorder, color: colors.dangerText },
  plain: { backgroundColor: 'transparent', borderColor: 'transparent', color: colors.secondary },
};

interface PillButtonProps extends TouchButtonProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes a round button; `label` is then for screen readers only. */
  isIconOnly?: boolean;
  size?: number;
}

export function PillButton({
  variant = 'secondary',
  icon,
  trailingIcon,
  isIconOnly = false,
  size = MIN_TOUCH_SIZE,
  style,
  children,
  ...props
}: PillButtonProps) {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <TouchButton
      className="flex-row items-center justify-center gap-2 rounded-full border"
      style={[
        surfaceStyle,
        { minWidth: size, minHeight: size, paddingHorizontal: isIconOnly ? 0 : size * 0.38 },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={Math.min(24, size / 2)} />}
      {!isIconOnly && (
        <AppText
          size={size > MIN_TOUCH_SIZE ? 16 : 14}
          weight="semibold"
          color={color}
          style={{ flexShrink: 1, textAlign: 'center' }}
        >
          {props.label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} color={color} size={Math.min(24, size / 2)} />}
      {children}
    </TouchButton>
  );
}
