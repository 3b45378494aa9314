import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { Point } from '../../domain/keyboard/keyGeometry';
import { colors } from '../../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SIZE = 76;
const RADIUS = 31;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface HoldRingProps {
  center: Point;
  /** On the `performance.now()` clock. */
  startMs: number;
  durationMs: number;
}

export function HoldRing({ center, startMs, durationMs }: HoldRingProps) {
  const fraction = useSharedValue(0);
  useEffect(() => {
    const elapsedMs = performance.now() - startMs;
    fraction.set(elapsedMs / durationMs);
    // The ring is a timer and not an ornament, so it also fills under reduced motion.
    fraction.set(
      withTiming(1, {
        duration: durationMs - elapsedMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [fraction, startMs, durationMs]);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));

  return (
    <View
      testID="hold-ring"
      style={{
        position: 'absolute',
        left: center.x - SIZE / 2,
        top: center.y - SIZE / 2,
        transform: [{ rotate: '-90deg' }],
      }}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} fill="none">
        <Circle r={RADIUS} stroke={colors.onAccent} strokeWidth={13} />
        <AnimatedCircle
          r={RADIUS}
          stroke={colors.accentLight}
          strokeWidth={8}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}
