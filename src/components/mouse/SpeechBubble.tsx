import { View, type ViewProps } from 'react-native';
import { applyOpacity, colors } from '../../theme/tokens';

const SHADOW = `0 8px 22px ${applyOpacity(colors.black, 0.4)}`;

/** A bubble whose tail points left, at Pip. */
export function SpeechBubble({ children, style, ...props }: ViewProps) {
  return (
    <View style={[{ borderRadius: 18, backgroundColor: colors.bubble, boxShadow: SHADOW }, style]} {...props}>
      <View
        className="absolute -left-1.5 top-1/2 -mt-2 h-4 w-4 rounded-sm bg-bubble"
        style={{ transform: [{ rotate: '45deg' }] }}
      />
      {children}
    </View>
  );
}
