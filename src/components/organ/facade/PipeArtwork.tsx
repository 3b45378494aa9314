import { memo } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect } from 'react-native-svg';
import { useSvgId } from '../../../hooks/useSvgId';
import { colors, getNoteColor } from '../../../theme/tokens';
import { renderGradientStops, type GradientStop } from '../../common/GradientFill';
import type { Pipe } from './pipeGeometry';

const TIN: GradientStop[] = [
  [0, '#2E2B36'],
  [0.16, '#7D7882'],
  [0.32, '#E6DED2'],
  [0.52, '#8F888C'],
  [0.84, '#3B3642'],
  [1, '#5A5258'],
];
const GOLD: GradientStop[] = [
  [0, '#B9832B'],
  [0.35, colors.accentLight],
  [1, '#A06E1F'],
];

interface PipeShapeProps {
  pipe: Pipe;
  tinFill: string;
  goldFill: string;
  lightColor?: string;
}

/** Drawn with the origin at the center of the pipe's foot. */
function PipeShape({ pipe: { width, height }, tinFill, goldFill, lightColor }: PipeShapeProps) {
  const footY = -Math.min(1.94 * width, 0.225 * height);
  const body = `M${-width / 2} ${-height}h${width}V${footY}L${0.17 * width} 0h${-0.34 * width}L${-width / 2} ${footY}z`;
  const mouthY = -0.26 * height;
  const lip = 0.33 * width;
  const upperLipHeight = Math.min(1.25 * width, 0.4 * height);
  const upperLip = `M${-lip} ${mouthY}q0 ${-0.64 * upperLipHeight} ${lip} ${-upperLipHeight}q${lip} ${0.36 * upperLipHeight} ${lip} ${upperLipHeight}z`;
  const lowerLip = `M${-lip} ${mouthY + 0.2 * width}h${2 * lip}q${-0.06 * width} ${0.36 * width} ${-lip} ${0.36 * width}t${-lip} ${-0.36 * width}z`;
  return (
    <>
      <Path d={body} fill={tinFill} />
      {lightColor && (
        <>
          <Path d={body} fill={lightColor} fillOpacity={0.8} />
          <Rect
            x={-0.26 * width}
            y={-height}
            width={0.14 * width}
            height={0.69 * height}
            fill={colors.white}
            fillOpacity={0.55}
          />
        </>
      )}
      <Ellipse
        cy={-height}
        rx={width / 2}
        ry={0.11 * width}
        fill="#15121A"
        stroke="#C9C2BC"
        strokeWidth={0.7}
      />
      <Path d={upperLip} fill={goldFill} />
      <Rect x={-lip} y={mouthY} width={2 * lip} height={0.2 * width} fill={colors.keybed} />
      <Path d={lowerLip} fill={goldFill} />
    </>
  );
}

function useMetalFills() {
  const [tinId, tinFill] = useSvgId();
  const [goldId, goldFill] = useSvgId();
  const definitions = (
    <Defs>
      <LinearGradient id={tinId}>{renderGradientStops(TIN)}</LinearGradient>
      <LinearGradient id={goldId}>{renderGradientStops(GOLD)}</LinearGradient>
    </Defs>
  );
  return { definitions, fills: { tinFill, goldFill } };
}

export function UnlitPipes({
  pipes,
  width,
  height,
}: {
  pipes: readonly Pipe[];
  width: number;
  height: number;
}) {
  const { definitions, fills } = useMetalFills();
  return (
    <Svg width={width} height={height}>
      {definitions}
      {pipes.map((pipe) => (
        <G key={pipe.keyIndex} transform={`translate(${pipe.centerX} ${height})`}>
          <PipeShape pipe={pipe} {...fills} />
        </G>
      ))}
    </Svg>
  );
}

/** The size of a lit pipe with its halo. */
export function getHaloSize({ width, height }: Pipe) {
  return { width: 4 * width, height: 1.32 * height };
}

export const LitPipe = memo(function LitPipe({ pipe }: { pipe: Pipe }) {
  const { definitions, fills } = useMetalFills();
  const [haloId, haloFill] = useSvgId();
  const color = getNoteColor(pipe.keyIndex);
  const { width, height } = getHaloSize(pipe);
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height} ${width} ${height}`}>
      {definitions}
      <Defs>
        <RadialGradient id={haloId}>
          {renderGradientStops([
            [0, color, 0.55],
            [1, color, 0],
          ])}
        </RadialGradient>
      </Defs>
      <Ellipse cy={-0.6 * pipe.height} rx={width / 2} ry={0.72 * pipe.height} fill={haloFill} />
      <PipeShape pipe={pipe} {...fills} lightColor={color} />
    </Svg>
  );
});
