import { memo } from 'react';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient } from 'react-native-svg';
import { createRange } from '../../../domain/math';
import { SEMITONES_PER_OCTAVE } from '../../../domain/music/pitch';
import { useSvgId } from '../../../hooks/useSvgId';
import { colors, getNoteColor } from '../../../theme/tokens';
import { renderGradientStops } from '../../common/GradientFill';

/** The side of the window in drawing units, with the origin at its center. */
const WINDOW_UNITS = 208;
/** A lit petal with its halo fits a square of this side around the petal's center. */
const PETAL_UNITS = 108;
const PETAL_CENTER_RADIUS = 68;
const PETAL_DEGREES = 360 / SEMITONES_PER_OCTAVE;
const LEAD_COLOR = '#120F18';
const FRAME_COLOR = '#8A6A35';
const GLASS_COLOR = '#0C0B14';

function PetalShape({ pitchClass, isLit }: { pitchClass: number; isLit: boolean }) {
  return (
    <>
      <Path
        d="M-7 -33L-18 -70Q-19 -85 0 -94Q19 -85 18 -70L7 -33Q0 -36 -7 -33z"
        fill={getNoteColor(pitchClass)}
        fillOpacity={isLit ? 1 : 0.24}
        stroke={FRAME_COLOR}
        strokeWidth={1.6}
      />
      {isLit && <Path d="M0 -93Q-18 -85 -17 -70L-6 -34L0 -35z" fill={colors.white} fillOpacity={0.24} />}
      <Path d="M0 -35V-62M-16 -62Q0 -72 16 -62" stroke={LEAD_COLOR} strokeOpacity={0.5} fill="none" />
      <Circle
        cy={-77}
        r={6}
        fill={colors.white}
        fillOpacity={isLit ? 0.6 : 0.06}
        stroke={LEAD_COLOR}
        strokeOpacity={0.4}
      />
    </>
  );
}

export const UnlitRose = memo(function UnlitRose({ size }: { size: number }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-WINDOW_UNITS / 2} ${-WINDOW_UNITS / 2} ${WINDOW_UNITS} ${WINDOW_UNITS}`}
    >
      <Circle r={102} fill={GLASS_COLOR} stroke="#5B4526" strokeWidth={4} />
      <Circle r={98} fill="none" stroke={colors.brass} strokeWidth={1.2} />
      {createRange(SEMITONES_PER_OCTAVE).map((pitchClass) => (
        <G key={pitchClass} transform={`rotate(${pitchClass * PETAL_DEGREES})`}>
          <PetalShape pitchClass={pitchClass} isLit={false} />
          <Circle transform="rotate(15)" cy={-90} r={3.2} fill={colors.accent} fillOpacity={0.4} />
        </G>
      ))}
      <Circle r={28} fill={GLASS_COLOR} stroke={colors.brass} strokeWidth={1.6} />
      {createRange(6).map((index) => (
        <Circle
          key={index}
          transform={`rotate(${index * 60})`}
          cy={-14}
          r={9}
          fill={colors.accent}
          fillOpacity={0.8}
          stroke={FRAME_COLOR}
        />
      ))}
      <Circle r={7} fill={colors.accentLight} stroke={FRAME_COLOR} />
    </Svg>
  );
});

/** The square that a lit petal covers in a window of side `size`. C is at the top, rising clockwise. */
export function getPetalFrame(pitchClass: number, size: number) {
  const scale = size / WINDOW_UNITS;
  const radians = (pitchClass * PETAL_DEGREES * Math.PI) / 180;
  const side = PETAL_UNITS * scale;
  return {
    left: size / 2 + Math.sin(radians) * PETAL_CENTER_RADIUS * scale - side / 2,
    top: size / 2 - Math.cos(radians) * PETAL_CENTER_RADIUS * scale - side / 2,
    width: side,
    height: side,
  };
}

export const LitPetal = memo(function LitPetal({ pitchClass }: { pitchClass: number }) {
  const [haloId, haloFill] = useSvgId();
  const color = getNoteColor(pitchClass);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-PETAL_UNITS / 2} ${-PETAL_UNITS / 2} ${PETAL_UNITS} ${PETAL_UNITS}`}
    >
      <Defs>
        <RadialGradient id={haloId}>
          {renderGradientStops([
            [0, color, 0.75],
            [1, color, 0],
          ])}
        </RadialGradient>
      </Defs>
      <G transform={`rotate(${pitchClass * PETAL_DEGREES}) translate(0 ${PETAL_CENTER_RADIUS})`}>
        <Ellipse cy={-PETAL_CENTER_RADIUS} rx={40} ry={52} fill={haloFill} />
        <PetalShape pitchClass={pitchClass} isLit />
      </G>
    </Svg>
  );
});
