import type { ViewProps } from 'react-native';

/** VoiceOver's double tap arrives as `onAccessibilityTap`, and TalkBack's as the `activate` action. */
export function createActivationProps(onActivate: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}

export interface AdjustableValue {
  label: string;
  min: number;
  max: number;
  now: number;
  text: string;
}

export function createAdjustableProps(
  value: AdjustableValue,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // `role="slider"` has no iOS trait; `adjustable` enables the swipe up and down on both platforms.
    accessibilityRole: 'adjustable',
    'aria-label': value.label,
    'aria-valuemin': value.min,
    'aria-valuemax': value.max,
    'aria-valuenow': value.now,
    'aria-valuetext': value.text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
