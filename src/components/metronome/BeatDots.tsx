import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createRange } from '../../domain/math';
import { useSetting, useStores } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';

const FLASH_SCALE = 1.6;
const FLASH_DURATION_MS = 150;

/** Lit from its click until the next one. The accented first beat is a diamond, so colour is not the only signal. */
function BeatDot({ beatIndex, size }: { beatIndex: number; size: number }) {
  const { metronome } = useStores();
  const isLit = useSharedValue(metronome.getState().currentClick?.beatIndex === beatIndex);
  const scale = useSharedValue(1);

  useEffect(
    () =>
      metronome.subscribe(({ currentClick }, previousState) => {
        const isCurrent = currentClick?.beatIndex === beatIndex;
        isLit.set(isCurrent);
        if (!isCurrent || currentClick === previousState.currentClick) return;
        scale.set(FLASH_SCALE);
        scale.set(withTiming(1, { duration: FLASH_DURATION_MS }));
      }),
    [metronome, beatIndex, isLit, scale],
  );

  const flashStyle = useAnimatedStyle(() => ({
    backgroundColor: isLit.get() ? colors.accent : colors.inactive,
    transform: [{ rotate: '45deg' }, { scale: scale.get() }],
  }));
  return (
    <Animated.View
      testID={`beat-${beatIndex + 1}`}
      style={[{ width: size, height: size, borderRadius: size / (beatIndex === 0 ? 7 : 2) }, flashStyle]}
    />
  );
}

export function BeatDots({ size, gap }: { size: number; gap: number }) {
  return (
    <View aria-hidden style={{ flexDirection: 'row', gap }}>
      {createRange(useSetting('beatsPerBar')).map((beatIndex) => (
        <BeatDot key={beatIndex} beatIndex={beatIndex} size={size} />
      ))}
    </View>
  );
}
