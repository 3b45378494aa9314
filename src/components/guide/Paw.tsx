import { memo } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '../../theme/tokens';
import { MOUSE_COLORS } from '../mouse/MouseArtwork';

const TOES = [
  [9.5, 20],
  [19, 11],
  [31, 11],
  [40.5, 20],
];

/** Pip's paw print. It fills its parent. */
export const Paw = memo(function Paw() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 50 50">
      {[
        { stroke: colors.bubble, strokeWidth: 6 },
        { stroke: MOUSE_COLORS.mouth, strokeWidth: 1.8 },
      ].map((outline) => (
        <G key={outline.stroke} fill={MOUSE_COLORS.skin} strokeLinejoin="round" {...outline}>
          {TOES.map(([x, y]) => (
            <Ellipse key={x} cx={x} cy={y} rx={4.8} ry={6.2} />
          ))}
          <Path d="M25 22c6 0 8 5 11 9c5 6 2 13 -4 13c-3 0 -4 -1.5 -7 -1.5s-4 1.5 -7 1.5c-6 0 -9 -7 -4 -13c3 -4 5 -9 11 -9z" />
        </G>
      ))}
    </Svg>
  );
});
