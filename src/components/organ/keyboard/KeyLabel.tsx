import { memo } from 'react';
import { Text, View } from 'react-native';
import type { KeyRectangle } from '../../../domain/keyboard/keyGeometry';
import { clampNumber } from '../../../domain/math';
import { getNoteName, type NoteNaming } from '../../../domain/music/noteNames';
import { getOctaveNumber, getPitchClass } from '../../../domain/music/pitch';
import { applyOpacity, colors, getNoteColor, MIN_FONT_SIZE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';

interface KeyLabelProps {
  rectangle: KeyRectangle;
  midi: number;
  naming: NoteNaming;
  isPressed: boolean;
}

/** The disc that holds a key's name, in the key's coordinates. */
export function getLabelDisc(rectangle: KeyRectangle): { diameter: number; centerY: number } {
  const diameter = Math.round(clampNumber(rectangle.width * 0.55, 32, 44));
  return {
    diameter,
    centerY: rectangle.height - diameter / 2 - clampNumber(rectangle.height * 0.11, 19, 40),
  };
}

/** A white key's name on a disc of its colour; each C also shows its octave digit. */
export const KeyLabel = memo(function KeyLabel({ rectangle, midi, naming, isPressed }: KeyLabelProps) {
  const { diameter, centerY } = getLabelDisc(rectangle);
  const fontSize = Math.round(diameter * (naming === 'letter' ? 0.45 : 0.38));
  return (
    <View
      style={{
        position: 'absolute',
        left: (rectangle.width - diameter) / 2,
        top: centerY - diameter / 2,
        pointerEvents: 'none',
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isPressed ? applyOpacity(colors.white, 0.8) : applyOpacity(getNoteColor(midi), 0.3),
      }}
    >
      <AppText size={fontSize} weight="semibold" color={colors.onBubble}>
        {getNoteName(midi, naming)}
        {getPitchClass(midi) === 0 && (
          <Text style={{ fontSize: MIN_FONT_SIZE }}>{getOctaveNumber(midi)}</Text>
        )}
      </AppText>
    </View>
  );
});
