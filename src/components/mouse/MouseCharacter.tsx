import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useKeyframes } from '../../hooks/useKeyframes';
import { hasOpenEyes, MOUSE_ASPECT_RATIO, MouseArtwork, MouseEyelids, type MousePose } from './MouseArtwork';

const BREATH = { '50%': { transform: [{ scaleY: 1.025 }] } };
const BLINK = { '0%, 93%': { opacity: 0 }, '94%, 97%': { opacity: 1 }, '98%': { opacity: 0 } };
const HOP = { '45%': { transform: [{ translateY: -14 }] } };

/** Pip, who breathes and blinks, and hops while cheering. */
export const MouseCharacter = memo(function MouseCharacter({
  pose,
  height,
}: {
  pose: MousePose;
  height: number;
}) {
  const breathStyle = useKeyframes(BREATH, 3200);
  const blinkStyle = useKeyframes(BLINK, 4200);
  const hopStyle = useKeyframes(HOP, 420, 3);
  return (
    <Animated.View
      testID={`mouse-${pose}`}
      aria-hidden
      style={[
        { width: height * MOUSE_ASPECT_RATIO, height, transformOrigin: 'bottom', pointerEvents: 'none' },
        pose === 'cheer' ? hopStyle : breathStyle,
      ]}
    >
      <MouseArtwork pose={pose} />
      {hasOpenEyes(pose) && (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: 0 }, blinkStyle]}>
          <MouseEyelids />
        </Animated.View>
      )}
    </Animated.View>
  );
});
