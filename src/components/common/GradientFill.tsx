import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../hooks/useSvgId';

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** A gradient reads its children's props directly, so this is a function and not a component. */
export function renderGradientStops(stops: readonly GradientStop[]) {
  return stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
}

/** Fills its parent with a top-to-bottom gradient. */
export function GradientFill({ stops }: { stops: readonly GradientStop[] }) {
  const [gradientId, gradientFill] = useSvgId();
  return (
    <Svg width="100%" height="100%" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {renderGradientStops(stops)}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={gradientFill} />
    </Svg>
  );
}
