import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { createRange } from '../../domain/math';
import { colors } from '../../theme/tokens';

export type MousePose = 'wave' | 'point' | 'cheer' | 'listen';

export const MOUSE_ASPECT_RATIO = 220 / 230;
export const MOUSE_COLORS = {
  fur: '#B8A79B',
  darkFur: '#9A887C',
  skin: '#F4A9B0',
  nose: '#E2707F',
  ink: '#2A1C18',
  muzzle: '#EFE4D8',
  mouth: '#6B2230',
  robe: '#C2333F',
  sleeve: '#962430',
};
const FULL_VIEW_BOX = '0 0 220 230';
const PORTRAIT_VIEW_BOX = '12 -18 196 196';
const EYE_XS = [88, 132];

type Arm = readonly [shoulderX: number, shoulderY: number, wristX: number, wristY: number];
const RESTING_LEFT_ARM: Arm = [84, 150, 66, 176];
const ARMS: Record<MousePose, readonly Arm[]> = {
  wave: [RESTING_LEFT_ARM, [138, 150, 170, 128]],
  point: [RESTING_LEFT_ARM, [138, 152, 176, 166]],
  cheer: [
    [82, 150, 50, 130],
    [138, 150, 170, 130],
  ],
  listen: [
    [84, 150, 70, 178],
    [136, 150, 150, 178],
  ],
};

function MouseBody({ pose }: { pose: MousePose }) {
  return (
    <>
      <Ellipse cx={110} cy={220} rx={56} ry={7} fill={colors.black} fillOpacity={0.28} />
      <Path
        d="M78 203C44 214 16 204 20 180C23 163 44 166 39 180"
        stroke={MOUSE_COLORS.skin}
        strokeWidth={5}
        fill="none"
        strokeLinecap="round"
      />
      {[91, 129].map((x) => (
        <Ellipse key={x} cx={x} cy={216} rx={15} ry={6.5} fill={MOUSE_COLORS.skin} />
      ))}
      {ARMS[pose].map(([shoulderX, shoulderY, wristX, wristY]) => (
        <G key={shoulderX}>
          <Path
            d={`M${shoulderX} ${shoulderY}L${wristX} ${wristY}`}
            stroke={MOUSE_COLORS.sleeve}
            strokeWidth={19}
            strokeLinecap="round"
          />
          <Circle
            cx={wristX + 0.22 * (wristX - shoulderX)}
            cy={wristY + 0.22 * (wristY - shoulderY)}
            r={9}
            fill={MOUSE_COLORS.skin}
          />
        </G>
      ))}
      <Path d="M86 134h48c10 24 17 50 19 72q-43 14 -86 0c2 -22 9 -48 19 -72z" fill={MOUSE_COLORS.robe} />
      <Path
        d="M134 134c10 24 17 50 19 72q-9 3 -19 4.5q2 -42 -10 -76.5z"
        fill={MOUSE_COLORS.sleeve}
        fillOpacity={0.45}
      />
      {[164, 179, 194].map((y) => (
        <Circle key={y} cx={110} cy={y} r={3.4} fill={colors.accent} />
      ))}
      {createRange(6).map((index) => (
        <Ellipse
          key={index}
          cx={80 + 12 * index}
          cy={141 - 1.152 * (index - 2.5) ** 2}
          rx={9}
          ry={10}
          fill={colors.bubble}
          stroke={colors.whiteKeyShade}
        />
      ))}
    </>
  );
}

/** `bend` is negative for smiling eyes and positive for closed ones. */
function ShutEyes({ bend }: { bend: number }) {
  return EYE_XS.map((x) => (
    <Path
      key={x}
      d={`M${x - 8} 89q8 ${bend} 16 0`}
      stroke={MOUSE_COLORS.ink}
      strokeWidth={3.6}
      fill="none"
      strokeLinecap="round"
    />
  ));
}

function OpenEyes() {
  return EYE_XS.map((x) => (
    <G key={x}>
      <Ellipse cx={x} cy={88} rx={7.5} ry={9.5} fill={MOUSE_COLORS.ink} />
      <Circle cx={x + 2.5} cy={84} r={3} fill={colors.white} />
      <Circle cx={x - 2.5} cy={92} r={1.3} fill={colors.white} fillOpacity={0.7} />
    </G>
  ));
}

export function hasOpenEyes(pose: MousePose): boolean {
  return pose === 'wave' || pose === 'point';
}

function MouseHead({ pose }: { pose: MousePose }) {
  const mouthDepth = pose === 'cheer' ? 17 : 13;
  return (
    <>
      {[-1, 1].map((side) => (
        <G key={side}>
          <Circle cx={110 + 58 * side} cy={46} r={39} fill={MOUSE_COLORS.darkFur} />
          <Circle cx={110 + 56 * side} cy={48} r={27} fill={MOUSE_COLORS.skin} />
        </G>
      ))}
      <Path
        d="M110 42c32 0 52 24 54 52c2 26 -24 41 -54 41s-56 -15 -54 -41c2 -28 22 -52 54 -52z"
        fill={MOUSE_COLORS.fur}
      />
      <Path d="M104 45q-4 -12 4 -16q-1 7 3 10q2 -8 10 -8q-5 6 -3 14z" fill={MOUSE_COLORS.fur} />
      <Ellipse cx={110} cy={112} rx={27} ry={20} fill={MOUSE_COLORS.muzzle} />
      {[73, 147].map((x) => (
        <Ellipse key={x} cx={x} cy={106} rx={9} ry={6} fill={MOUSE_COLORS.skin} fillOpacity={0.65} />
      ))}
      {hasOpenEyes(pose) ? <OpenEyes /> : <ShutEyes bend={pose === 'cheer' ? -11 : 8} />}
      {pose === 'listen' ? (
        <Path
          d="M110 107v5M100 112q5 6 10 0q5 6 10 0"
          stroke={MOUSE_COLORS.ink}
          strokeWidth={2.2}
          fill="none"
          strokeLinecap="round"
        />
      ) : (
        <>
          <Path
            d={`M99 111q11 4 22 0q-1 ${mouthDepth} -11 ${mouthDepth}t-11 ${-mouthDepth}z`}
            fill={MOUSE_COLORS.mouth}
          />
          <Path d="M105.5 112.5h9v4.5q0 1.5 -1.5 1.5h-6q-1.5 0 -1.5 -1.5z" fill={colors.white} />
        </>
      )}
      <Path d="M102 100q8 -4 16 0q0 7 -8 9q-8 -2 -8 -9z" fill={MOUSE_COLORS.nose} />
      <Path
        d="M84 107l-38 -7M84 113l-38 5M136 107l38 -7M136 113l38 5"
        stroke={colors.bubble}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeOpacity={0.85}
      />
    </>
  );
}

/** Fills its parent. A portrait is square and shows the head and shoulders. */
export const MouseArtwork = memo(function MouseArtwork({
  pose,
  isPortrait = false,
}: {
  pose: MousePose;
  isPortrait?: boolean;
}) {
  return (
    <Svg width="100%" height="100%" viewBox={isPortrait ? PORTRAIT_VIEW_BOX : FULL_VIEW_BOX}>
      <MouseBody pose={pose} />
      <MouseHead pose={pose} />
    </Svg>
  );
});

/** Covers the open eyes of a full-length MouseArtwork. */
export function MouseEyelids() {
  return (
    <Svg width="100%" height="100%" viewBox={FULL_VIEW_BOX}>
      {EYE_XS.map((x) => (
        <Ellipse key={x} cx={x} cy={88} rx={8.5} ry={10.3} fill={MOUSE_COLORS.fur} />
      ))}
      <ShutEyes bend={8} />
    </Svg>
  );
}
