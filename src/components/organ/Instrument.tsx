import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useInstrumentFocus } from '../../hooks/useInstrumentFocus';
import { useLayout } from '../../hooks/useLayout';
import { FontScaleLimit } from '../common/AppText';
import { NaveBackground } from '../common/NaveBackground';
import { Keyboard } from './keyboard/Keyboard';
import { ControlPanel } from './panel/ControlPanel';

/** The three bands of the organ; `children` fill the facade. */
export function Instrument({ children }: { children: ReactNode }) {
  const { width, facade } = useLayout();
  useInstrumentFocus();
  return (
    // The bands have fixed heights, so their text follows the window size and not the system's text size.
    <FontScaleLimit value={1}>
      <View className="flex-1 select-none overflow-hidden bg-background">
        <View style={{ height: facade.height }}>
          <NaveBackground width={width} height={facade.height} />
          {children}
        </View>
        <ControlPanel />
        <Keyboard />
      </View>
    </FontScaleLimit>
  );
}
