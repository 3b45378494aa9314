import { memo } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect } from 'react-native-svg';
import type { KeyRectangle } from '../../../domain/keyboard/keyGeometry';
import { useSvgId } from '../../../hooks/useSvgId';
import { colors, getNoteColor } from '../../../theme/tokens';
import { renderGradientStops, type GradientStop } from '../../common/GradientFill';

const WHITE_KEY: GradientStop[] = [
  [0, colors.whiteKeyShade],
  [0.1, '#F5EDDA'],
  [0.5, colors.whiteKey],
  [1, '#FFFCF2'],
];
const BLACK_KEY: GradientStop[] = [
  [0, colors.blackKey],
  [1, colors.blackKeyLight],
];

/** A rectangle whose bottom corners are round. */
function createKeyPath(x: number, width: number, height: number, radius: number): string {
  return `M${x} 0h${width}v${height - radius}q0 ${radius} ${-radius} ${radius}h${2 * radius - width}q${-radius} 0 ${-radius} ${-radius}z`;
}

interface KeyArtworkProps {
  rectangle: KeyRectangle;
  isPressed: boolean;
}

/** Static: a key stacks its resting and its pressed drawing, and changes only the opacity of the upper one. */
export const KeyArtwork = memo(function KeyArtwork({ rectangle, isPressed }: KeyArtworkProps) {
  const { keyIndex, isBlack, width, height } = rectangle;
  const [gradientId, gradientFill] = useSvgId();
  const color = getNoteColor(keyIndex);
  const pressedStops: GradientStop[] = [
    [0, color, isBlack ? 0.6 : 0.4],
    [0.75, color],
  ];
  const restingStops = isBlack ? BLACK_KEY : WHITE_KEY;
  const frontHeight = isPressed ? 4 : 12;
  const bevel = Math.max(3, width * 0.08);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {renderGradientStops(isPressed ? pressedStops : restingStops)}
        </LinearGradient>
      </Defs>
      {isBlack ? (
        <>
          <Rect y={-6} width={width} height={height + 6} rx={6} fill={colors.keybed} />
          <Path
            d={createKeyPath(bevel, width - 2 * bevel, height - frontHeight, 4)}
            fill={gradientFill}
            stroke={colors.white}
            strokeOpacity={isPressed ? 0.4 : 0.1}
          />
        </>
      ) : (
        <>
          <Path
            d={createKeyPath(1, width - 2, height - (isPressed ? 2 : 5), 8)}
            fill={isPressed ? colors.whiteKey : colors.whiteKeyShade}
          />
          <Path
            d={createKeyPath(1, width - 2, height - frontHeight + (isPressed ? 2 : -2), 8)}
            fill={gradientFill}
          />
        </>
      )}
    </Svg>
  );
});
