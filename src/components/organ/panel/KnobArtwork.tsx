import { memo } from 'react';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, RadialGradient, Rect } from 'react-native-svg';
import { getDetentAngle } from '../../../domain/keyboard/knobGeometry';
import { createRange } from '../../../domain/math';
import { STOP_IDS } from '../../../domain/music/stopIds';
import { useSvgId } from '../../../hooks/useSvgId';
import { colors } from '../../../theme/tokens';
import { renderGradientStops } from '../../common/GradientFill';

const VIEW_BOX = '-50 -50 100 100';
const GRAIN_COLOR = '#5A2F12';
const GRAIN_RADII = [5.4, 9.7, 13.5, 18.4, 21.6, 26.5, 30.2, 35.6];
const NOTCH_COUNT = 18;

/** The part that does not turn: the detent marks and the lit wood. */
export function KnobBase({ detentIndex }: { detentIndex: number }) {
  const [oakId, oakFill] = useSvgId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={oakId} cx="36%" cy="28%" fx="36%" fy="28%" r="90%">
          {renderGradientStops([
            [0, '#EDBB7C'],
            [0.6, '#BE7F41'],
            [1, '#7C4720'],
          ])}
        </RadialGradient>
      </Defs>
      {STOP_IDS.map((stopId, index) => (
        <Circle
          key={stopId}
          transform={`rotate(${getDetentAngle(index)})`}
          cy={-46}
          r={index === detentIndex ? 3.6 : 2.2}
          fill={index === detentIndex ? colors.accentLight : colors.brass}
        />
      ))}
      <Circle cy={3} r={40} fill={colors.black} fillOpacity={0.42} />
      <Circle r={37} fill={oakFill} />
      <Circle r={37} fill="#3A1D0A" fillOpacity={0.34} />
      <Circle r={29.5} fill={oakFill} stroke={colors.accentLight} strokeOpacity={0.45} />
    </Svg>
  );
}

/** The part that turns: notches, grain and pointer. */
export const KnobFace = memo(function KnobFace() {
  const [faceId, faceClip] = useSvgId();
  const [rimId, rimClip] = useSvgId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <ClipPath id={faceId}>
          <Circle r={29} />
        </ClipPath>
        <ClipPath id={rimId}>
          <Circle r={37} />
        </ClipPath>
      </Defs>
      <G clipPath={rimClip}>
        {createRange(NOTCH_COUNT).map((index) => (
          <Circle
            key={index}
            transform={`rotate(${((index + 0.5) * 360) / NOTCH_COUNT})`}
            cy={-37.5}
            r={3.4}
            fill={colors.recess}
            fillOpacity={0.55}
          />
        ))}
      </G>
      <G clipPath={faceClip} fill="none" stroke={GRAIN_COLOR}>
        {GRAIN_RADII.map((radius, index) => (
          <Ellipse
            key={radius}
            cx={-5}
            cy={5}
            rx={radius}
            ry={radius * 0.85}
            strokeOpacity={index % 2 ? 0.2 : 0.36}
            strokeWidth={index % 3 ? 0.8 : 1.5}
          />
        ))}
      </G>
      <Rect
        x={-2.8}
        y={-34}
        width={5.6}
        height={21}
        rx={2.8}
        fill={colors.bubble}
        stroke={GRAIN_COLOR}
        strokeWidth={0.8}
      />
    </Svg>
  );
});
