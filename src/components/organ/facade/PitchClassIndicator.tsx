import { memo } from 'react';
import { View } from 'react-native';
import { createRange } from '../../../domain/math';
import { SEMITONES_PER_OCTAVE } from '../../../domain/music/pitch';
import { Light } from '../Light';
import { getPetalFrame, LitPetal, UnlitRose } from './RoseArtwork';

/** The rose window: one petal per pitch class, lit while it is held. */
export const PitchClassIndicator = memo(function PitchClassIndicator({ size }: { size: number }) {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <UnlitRose size={size} />
      {createRange(SEMITONES_PER_OCTAVE).map((pitchClass) => (
        <Light
          key={pitchClass}
          testID={`light-petal-${pitchClass}`}
          group="pitchClass"
          index={pitchClass}
          fades
          style={getPetalFrame(pitchClass, size)}
        >
          <LitPetal pitchClass={pitchClass} />
        </Light>
      ))}
    </View>
  );
});
