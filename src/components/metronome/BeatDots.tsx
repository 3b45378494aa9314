import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createRange } from '../../domain/math';
import { useKeyframes } from '../../hooks/useKeyframes';
import { useMetronomeStore, useSetting } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';

const FLASH = { from: { transform: [{ scale: 1.6 }] } };
const FLASH_DURATION_MS = 180;

/** One dot per beat. The accented first beat is a diamond, so colour is not the only signal. */
export function BeatDots({ size, gap }: { size: number; gap: number }) {
  const beatsPerBar = useSetting('beatsPerBar');
  const currentClick = useMetronomeStore((state) => state.currentClick);
  const flashStyle = useKeyframes(FLASH, FLASH_DURATION_MS, 1);
  const renderDot = (beatIndex: number, backgroundColor: string) => (
    <View
      key={beatIndex}
      style={{
        width: size,
        height: size,
        borderRadius: beatIndex === 0 ? size / 7 : size / 2,
        backgroundColor,
        transform: [{ rotate: '45deg' }],
      }}
    />
  );

  return (
    <View aria-hidden style={{ flexDirection: 'row', gap }}>
      {createRange(beatsPerBar).map((beatIndex) => renderDot(beatIndex, colors.inactive))}
      {currentClick && currentClick.beatIndex < beatsPerBar && (
        // The key restarts the flash on each click, also with one beat per bar.
        <Animated.View
          key={currentClick.time}
          testID={`beat-${currentClick.beatIndex + 1}`}
          style={[{ position: 'absolute', left: currentClick.beatIndex * (size + gap) }, flashStyle]}
        >
          {renderDot(currentClick.beatIndex, colors.accent)}
        </Animated.View>
      )}
    </View>
  );
}
