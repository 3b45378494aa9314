import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { TouchButton, type TouchButtonProps } from './TouchButton';

interface ChoiceChipProps extends TouchButtonProps {
  text: string;
  isSelected: boolean;
}

/** One option of a `radiogroup`. */
export function ChoiceChip({ text, isSelected, style, ...props }: ChoiceChipProps) {
  return (
    <TouchButton
      role="radio"
      aria-checked={isSelected}
      focusable
      className={`items-center justify-center rounded-chip border ${isSelected ? 'border-accent bg-accent' : 'border-controlBorder bg-control'}`}
      style={[{ minHeight: MIN_TOUCH_SIZE }, style]}
      {...props}
    >
      <AppText
        size={15}
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? colors.onAccent : colors.primary}
      >
        {text}
      </AppText>
    </TouchButton>
  );
}
