import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createKeyGeometry } from '../../../domain/keyboard/keyGeometry';
import { createRange } from '../../../domain/math';
import { useKeyboardGesture } from '../../../hooks/useKeyboardGesture';
import { useLayout } from '../../../hooks/useLayout';
import { colors } from '../../../theme/tokens';
import type { GradientStop } from '../../common/GradientFill';
import { KeyboardCues } from '../../guide/KeyboardCues';
import { WoodSurface } from '../WoodSurface';
import { Key } from './Key';

const CASE_SHADING: GradientStop[] = [
  [0, colors.black, 0.55],
  [1, colors.black, 0.3],
];

export function Keyboard() {
  const { keyboard, insets } = useLayout();
  const { width, height, rowCount } = keyboard;
  const geometry = useMemo(() => createKeyGeometry(width, height, rowCount), [width, height, rowCount]);
  const gesture = useKeyboardGesture(geometry);

  return (
    <View className="flex-1" style={{ paddingLeft: insets.left }}>
      <WoodSurface shading={CASE_SHADING} />
      <GestureDetector gesture={gesture}>
        <View testID="keyboard" collapsable={false} className="bg-keybed" style={{ width, height }}>
          {geometry.keys.map((rectangle) => (
            <Key key={rectangle.keyIndex} rectangle={rectangle} />
          ))}
          {createRange(rowCount).map((rowIndex) => (
            <View
              key={rowIndex}
              className="absolute inset-x-0 z-10 h-1.5 bg-felt"
              style={{ top: (rowIndex * height) / rowCount, pointerEvents: 'none' }}
            />
          ))}
          <KeyboardCues geometry={geometry} />
        </View>
      </GestureDetector>
    </View>
  );
}
