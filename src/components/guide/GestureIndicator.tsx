import { memo, useMemo } from 'react';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';
import type { PawGesture } from '../../domain/guide/guideTypes';
import { useKeyframes } from '../../hooks/useKeyframes';
import { colors, MIN_FONT_SIZE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Paw } from './Paw';

const RAISED = { transform: [{ translateY: -7 }, { scale: 1.14 }] };
const LOWERED = { transform: [{ translateY: 0 }, { scale: 0.94 }] };
const PRESS_KEYFRAMES = {
  tap: { '0%, 100%': RAISED, '45%, 55%': LOWERED },
  hold: { '0%, 100%': RAISED, '15%, 88%': LOWERED },
};
const DURATIONS_MS = { tap: 900, hold: 2400, slide: 2200 };

interface GestureIndicatorProps {
  motion: PawGesture['motion'];
  size: number;
  /** The paw's center in its parent; for a slide, where it starts. */
  x: DimensionValue;
  y: DimensionValue;
  slideX?: number;
  slideY?: number;
  /** Written on the paw's pad. */
  text?: string;
}

/** A paw that acts out a tap, a hold or a slide. */
export const GestureIndicator = memo(function GestureIndicator({
  motion,
  size,
  x,
  y,
  slideX = 0,
  slideY = 0,
  text,
}: GestureIndicatorProps) {
  const slideKeyframes = useMemo(
    () => ({
      '0%, 15%': { transform: [{ translateX: 0 }, { translateY: 0 }] },
      '80%, 100%': { transform: [{ translateX: slideX }, { translateY: slideY }] },
    }),
    [slideX, slideY],
  );
  const motionStyle = useKeyframes(
    motion === 'slide' ? slideKeyframes : PRESS_KEYFRAMES[motion],
    DURATIONS_MS[motion],
  );
  return (
    <Animated.View
      testID={`paw-${motion}`}
      style={[
        { position: 'absolute', left: x, top: y, width: size, height: size, margin: -size / 2 },
        motionStyle,
      ]}
    >
      <Paw />
      {text && (
        <AppText
          size={MIN_FONT_SIZE + (text.length > 1 ? 0 : 3)}
          weight="bold"
          color={colors.onBubble}
          style={{ position: 'absolute', bottom: size * 0.13, width: size, textAlign: 'center' }}
        >
          {text}
        </AppText>
      )}
    </Animated.View>
  );
});
