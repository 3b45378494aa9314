import { createContext, useContext } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { LINE_HEIGHT_RATIO } from '../../theme/textFit';
import { colors, fonts } from '../../theme/tokens';

/** iOS takes the whole difference to Poppins' own line height of 1.4 from the top of the line. */
const IOS_CENTERING_OFFSET = (1.4 - LINE_HEIGHT_RATIO) / 2;

/** The largest factor by which the system's text size may enlarge text in this subtree. */
export const FontScaleLimit = createContext(1.5);

interface AppTextProps extends TextProps {
  size: number;
  weight?: keyof typeof fonts;
  color?: string;
}

export function AppText({ size, weight = 'regular', color = colors.primary, style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={useContext(FontScaleLimit)}
      style={[
        {
          color,
          fontFamily: fonts[weight],
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
          includeFontPadding: false,
        },
        Platform.OS === 'ios' && { transform: [{ translateY: size * IOS_CENTERING_OFFSET }] },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption({
  color = colors.secondary,
  ...props
}: Omit<AppTextProps, 'size' | 'weight' | 'style'>) {
  return (
    <AppText
      size={11}
      weight="semibold"
      color={color}
      style={{ letterSpacing: 1.3, textTransform: 'uppercase' }}
      {...props}
    />
  );
}
