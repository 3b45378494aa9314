import { memo } from 'react';
import { View } from 'react-native';
import { createRange } from '../../domain/math';
import { getNoteName } from '../../domain/music/noteNames';
import { useGuideStore, useSetting } from '../../hooks/useStores';
import { applyOpacity, colors, getNoteColor, MIN_FONT_SIZE } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface GoalChipsProps {
  size: number;
  /** Whether the chips are on the light bubble and not on the dark facade. */
  isOnBubble: boolean;
}

const NoteChip = memo(function NoteChip({
  pitchClass,
  isFilled,
  size,
  isOnBubble,
}: GoalChipsProps & { pitchClass: number; isFilled: boolean }) {
  const naming = useSetting('noteNaming');
  const name = getNoteName(pitchClass, naming);
  const color = getNoteColor(pitchClass);
  return (
    <View
      testID={`goal-chip-${pitchClass}`}
      accessible
      role="img"
      aria-label={`${name}, ${isFilled ? 'played' : 'still to play'}`}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 2,
        borderWidth: size > 40 ? 3 : 2,
        borderStyle: isFilled ? 'solid' : 'dashed',
        borderColor: color,
        backgroundColor: isFilled ? color : applyOpacity(color, 0.14),
      }}
    >
      <AppText
        size={Math.max(MIN_FONT_SIZE, Math.round(size * (naming === 'letter' ? 0.44 : 0.36)))}
        weight="semibold"
        color={isFilled || isOnBubble ? colors.onBubble : colors.primary}
      >
        {name}
      </AppText>
    </View>
  );
});

/** Shows how much of the goal is done: a chip per note, or a dot per repetition. */
export function GoalChips({ size, isOnBubble }: GoalChipsProps) {
  const { noteChips, counter } = useGuideStore((state) => state.cue);
  if (noteChips) {
    return (
      <View className="flex-row" style={{ gap: size / 5 }}>
        {noteChips.map((chip) => (
          <NoteChip key={chip.pitchClass} {...chip} size={size} isOnBubble={isOnBubble} />
        ))}
      </View>
    );
  }
  if (!counter) return null;
  const dotSize = Math.round(size * (counter.total > 8 ? 0.27 : 0.45));
  const color = isOnBubble ? colors.onBubbleCaption : colors.accentLight;
  return (
    <View
      accessible
      role="img"
      aria-label={`${counter.count} of ${counter.total} done`}
      className="flex-row flex-wrap justify-center"
      style={{ gap: dotSize / 3 }}
    >
      {createRange(counter.total).map((index) => (
        <View
          key={index}
          style={{
            width: dotSize,
            height: dotSize,
            borderRadius: dotSize / 2,
            borderWidth: 1.5,
            borderColor: color,
            backgroundColor: index < counter.count ? color : 'transparent',
          }}
        />
      ))}
    </View>
  );
}
