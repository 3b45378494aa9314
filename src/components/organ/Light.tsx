import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { LightLevels } from '../../hooks/lightLevels';
import { useStores } from '../../hooks/useStores';

const FADE_DURATION_MS = 200;

interface LightProps {
  testID: string;
  group: keyof LightLevels;
  index: number;
  /** Whether it fades out. It always lights at once. */
  fades?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Static artwork whose opacity follows a light level on the UI thread, so a note renders nothing. */
export function Light({ testID, group, index, fades = false, style, children }: LightProps) {
  const { lightLevels } = useStores();
  const opacity = useSharedValue(lightLevels.getState()[group][index] ?? 0);

  useEffect(() => {
    let shownLevel: number | undefined;
    const showLevel = (levels: LightLevels) => {
      const level = levels[group][index] ?? 0;
      if (level === shownLevel) return;
      opacity.set(fades && level === 0 && shownLevel ? withTiming(0, { duration: FADE_DURATION_MS }) : level);
      shownLevel = level;
    };
    showLevel(lightLevels.getState());
    return lightLevels.subscribe(showLevel);
  }, [lightLevels, group, index, fades, opacity]);

  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      testID={testID}
      style={[{ position: 'absolute', pointerEvents: 'none' }, style, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}
