import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTapGesture } from '../../hooks/useTapGesture';
import { createActivationProps } from './accessibilityActions';

export interface TouchButtonProps extends ViewProps {
  /** The accessibility label. */
  label: string;
  onPress(): void;
  /** Called when a finger lands on the button and when it leaves, whether or not that ends in a press. */
  onPressedChange?(isPressed: boolean): void;
  isDisabled?: boolean;
  /** For a toggle that a child's double tap would undo. */
  ignoresDoubleTap?: boolean;
}

/** The base of every button. It is a gesture because React Native's `Pressable` does not fire while keys are held. */
export function TouchButton({
  label,
  onPress,
  onPressedChange,
  isDisabled = false,
  ignoresDoubleTap = false,
  style,
  ...props
}: TouchButtonProps) {
  const [isPressed, setIsPressed] = useState(false);
  const changePressed = (isNowPressed: boolean) => {
    setIsPressed(isNowPressed);
    onPressedChange?.(isNowPressed);
  };
  const handlePress = () => {
    if (!isDisabled) onPress();
  };
  const tap = useTapGesture(handlePress, !ignoresDoubleTap)
    .withTestId(props.testID ?? label)
    .onBegin(() => changePressed(true))
    .onFinalize(() => changePressed(false));

  return (
    <GestureDetector gesture={tap}>
      <View
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        collapsable={false}
        {...createActivationProps(handlePress)}
        style={[style, { opacity: isDisabled ? 0.4 : isPressed ? 0.7 : 1 }]}
        {...props}
      />
    </GestureDetector>
  );
}
