import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/** The row of buttons along the top of the facade. */
export function TopBar({ children }: { children: ReactNode }) {
  const { sidePadding, facade, isWide } = useLayout();
  return (
    <View
      className="absolute z-10 flex-row items-center"
      style={{
        top: facade.topBarY,
        left: sidePadding,
        right: sidePadding,
        height: facade.buttonSize,
        pointerEvents: 'box-none',
        gap: isWide ? 10 : 6,
      }}
    >
      {children}
    </View>
  );
}
