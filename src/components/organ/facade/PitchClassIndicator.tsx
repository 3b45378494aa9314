import { memo } from 'react';
import { View } from 'react-native';
import { createRange } from '../../../domain/math';
import { SEMITONES_PER_OCTAVE } from '../../../domain/music/pitch';
import { useIsPitchClassHeld } from '../../../hooks/useKeyActivity';
import { Glow } from './Glow';
import { getPetalFrame, LitPetal, UnlitRose } from './RoseArtwork';

function PetalLight({ pitchClass, size }: { pitchClass: number; size: number }) {
  return (
    <Glow
      testID={`petal-${pitchClass}`}
      opacity={useIsPitchClassHeld(pitchClass) ? 1 : 0}
      frame={getPetalFrame(pitchClass, size)}
    >
      <LitPetal pitchClass={pitchClass} />
    </Glow>
  );
}

/** The rose window: one petal per pitch class, lit while it is held. */
export const PitchClassIndicator = memo(function PitchClassIndicator({ size }: { size: number }) {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <UnlitRose size={size} />
      {createRange(SEMITONES_PER_OCTAVE).map((pitchClass) => (
        <PetalLight key={pitchClass} pitchClass={pitchClass} size={size} />
      ))}
    </View>
  );
});
