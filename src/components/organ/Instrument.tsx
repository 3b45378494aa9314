import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useInstrumentFocus } from '../../hooks/useInstrumentFocus';
import { useLayout } from '../../hooks/useLayout';
import { useTransportStore } from '../../hooks/useStores';
import { FontScaleLimit } from '../common/AppText';
import { NaveBackground } from '../common/NaveBackground';
import { OverlayHost } from '../common/Overlay';
import { MetronomeSheet } from '../metronome/MetronomeSheet';
import { LayerLimitDialog } from '../transport/LayerLimitDialog';
import { Keyboard } from './keyboard/Keyboard';
import { ControlPanel } from './panel/ControlPanel';

/** The three bands of the organ; `children` fill the facade. */
export function Instrument({ children }: { children: ReactNode }) {
  const { width, facade } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLayerLimitShown = useTransportStore((state) => state.isLayerLimitShown);
  useInstrumentFocus();

  const overlay = isLayerLimitShown ? (
    <LayerLimitDialog />
  ) : (
    isSheetOpen && <MetronomeSheet onClose={() => setIsSheetOpen(false)} />
  );
  return (
    <OverlayHost overlay={overlay}>
      {/* The bands have fixed heights, so their text follows the window size and not the system's text size. */}
      <FontScaleLimit value={1}>
        <View className="flex-1 select-none overflow-hidden bg-background">
          <View style={{ height: facade.height }}>
            <NaveBackground width={width} height={facade.height} />
            {children}
          </View>
          <ControlPanel onOpenMetronome={() => setIsSheetOpen(true)} />
          <Keyboard />
        </View>
      </FontScaleLimit>
    </OverlayHost>
  );
}
