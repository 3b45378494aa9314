import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, colors } from '../../../theme/tokens';

const RECESS_SHADOW = `inset 0 2px 5px ${applyOpacity(colors.black, 0.6)}, 0 1px 0 ${applyOpacity(colors.accentLight, 0.2)}`;

/** A pill-shaped well in the wood that holds buttons. */
export function PanelRecess({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row items-center rounded-full bg-recess p-px" style={{ boxShadow: RECESS_SHADOW }}>
      {children}
    </View>
  );
}
