import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const FADE_DURATION_MS = 200;

interface GlowProps {
  testID: string;
  opacity: number;
  frame: Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'>;
  children: ReactNode;
}

/** Lights at once and fades out on the UI thread. */
export function Glow({ testID, opacity, frame, children }: GlowProps) {
  const isInstant = useReducedMotion() || opacity > 0;
  return (
    <Animated.View
      testID={testID}
      style={{
        ...frame,
        position: 'absolute',
        opacity,
        transitionProperty: 'opacity',
        transitionDuration: isInstant ? 0 : FADE_DURATION_MS,
      }}
    >
      {children}
    </Animated.View>
  );
}
