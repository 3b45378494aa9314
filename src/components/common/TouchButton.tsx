import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createActivationProps } from './accessibilityActions';

const MAX_PRESS_DURATION_MS = 600_000;
const MAX_PRESS_DISTANCE = 24;

export interface TouchButtonProps extends ViewProps {
  /** The accessibility label. */
  label: string;
  onPress(): void;
  /** Called when a finger lands on the button and when it leaves, whether or not that ends in a press. */
  onPressedChange?(isPressed: boolean): void;
  isDisabled?: boolean;
}

/** The base of every button. It is a gesture because React Native's `Pressable` does not fire while keys are held. */
export function TouchButton({
  label,
  onPress,
  onPressedChange,
  isDisabled = false,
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
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(props.testID ?? label)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onBegin(() => changePressed(true))
    .onStart(handlePress)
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
