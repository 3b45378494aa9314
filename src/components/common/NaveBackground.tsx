import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect } from 'react-native-svg';
import { useSvgId } from '../../hooks/useSvgId';
import { colors } from '../../theme/tokens';
import { renderGradientStops } from './GradientFill';

/** Half widths of the arches, as fractions of the width. */
const ARCH_SPANS = [0.25, 0.34, 0.43];

export const NaveBackground = memo(function NaveBackground({
  width,
  height,
}: {
  width: number;
  height: number;
}) {
  const [gradientId, gradientFill] = useSvgId();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="30%" r="80%" fx="50%" fy="30%">
          {renderGradientStops([
            [0, colors.naveLight],
            [0.55, colors.naveMiddle],
            [1, colors.naveDark],
          ])}
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={gradientFill} />
      {ARCH_SPANS.map((span) => {
        const [left, right] = [width * (0.5 - span), width * (0.5 + span)];
        const [springY, controlY, apexY] = [
          0.8 * height,
          (0.75 - 2.1 * span) * height,
          (0.45 - 2.6 * span) * height,
        ];
        return (
          <Path
            key={span}
            d={`M${left} ${height}V${springY}Q${left} ${controlY} ${width / 2} ${apexY}Q${right} ${controlY} ${right} ${springY}V${height}`}
            fill="none"
            stroke={colors.naveArch}
            strokeOpacity={0.07}
            strokeWidth={height * 0.03}
          />
        );
      })}
    </Svg>
  );
});
