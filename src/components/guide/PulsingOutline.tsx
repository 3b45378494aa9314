import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useKeyframes } from '../../hooks/useKeyframes';

const PULSE = { '50%': { opacity: 0.6 } };

/** An outline and never a fill, so that it cannot be taken for a pressed key. */
export function PulsingOutline({ testID, style }: { testID: string; style: ViewStyle }) {
  return (
    <Animated.View
      testID={testID}
      style={[
        { position: 'absolute', borderWidth: 3, pointerEvents: 'none' },
        style,
        useKeyframes(PULSE, 1300),
      ]}
    />
  );
}
