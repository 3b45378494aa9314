import { View } from 'react-native';
import { clampNumber } from '../../../domain/math';
import { useLayout } from '../../../hooks/useLayout';
import { useTransportStore } from '../../../hooks/useStores';
import type { Layout } from '../../../theme/layout';
import { ChordDisplay } from './ChordDisplay';
import { PipeDisplay } from './PipeDisplay';
import { PitchClassIndicator } from './PitchClassIndicator';

const DISPLAY_MARGIN = 14;

function getDisplayWidth({ isShort, contentWidth }: Layout): number {
  return isShort ? clampNumber(contentWidth - 450, 232, 320) : clampNumber(contentWidth * 0.31, 230, 400);
}

/** The width that the top bar has to the left of the display. */
export function getTopBarAvailableWidth(layout: Layout): number {
  return layout.isShort ? (layout.contentWidth - getDisplayWidth(layout)) / 2 + 4 : layout.contentWidth;
}

export function OrganFacade() {
  const isLoaded = useTransportStore((state) => state.loadedRecording !== null);
  const layout = useLayout();
  const { isShort, isNarrow, contentWidth, facade, insets } = layout;
  const displayWidth = getDisplayWidth(layout);
  const availableHeight = facade.height - insets.top;

  if (isShort) {
    return (
      <>
        <PipeDisplay towerWidth={(contentWidth - displayWidth) / 2 - DISPLAY_MARGIN} />
        <View
          className="absolute inset-x-0 bottom-0 items-center justify-center"
          style={{ height: availableHeight, pointerEvents: 'none' }}
        >
          <ChordDisplay width={displayWidth} height={availableHeight - 22} hasRoseWindow />
        </View>
      </>
    );
  }

  const displayHeight = clampNumber(availableHeight * 0.26, 84, 116);
  // The loaded recording's chip reaches the middle of all but the widest windows.
  const topClearance = isLoaded && contentWidth < 1100 ? facade.buttonSize + 16 : 26;
  const roseSize = Math.min(
    availableHeight - displayHeight - DISPLAY_MARGIN - topClearance - 6,
    displayWidth * 0.85,
    contentWidth - 210,
  );
  return (
    <>
      <PipeDisplay
        towerWidth={isNarrow ? contentWidth / 2 - 8 : (contentWidth - displayWidth) / 2 - DISPLAY_MARGIN - 4}
      />
      <View
        className="absolute inset-x-0 items-center gap-1.5"
        style={{ bottom: DISPLAY_MARGIN, pointerEvents: 'none' }}
      >
        <PitchClassIndicator size={roseSize} />
        <ChordDisplay width={displayWidth} height={displayHeight} />
      </View>
    </>
  );
}
