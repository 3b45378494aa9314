import type { EdgeInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../domain/math';

export type PanelVariant = 'wide' | 'compact' | 'stacked';

/** The three bands of the instrument, from the top: facade, control panel, keyboard. */
export interface Layout {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** A window under 640 wide, such as a split view. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A tablet in landscape. */
  isWide: boolean;
  /** The horizontal padding of the facade and the panel, safe area included. */
  sidePadding: number;
  contentWidth: number;
  /** `height` includes the top safe area; `topBarY` and `buttonSize` position the row of buttons. */
  facade: { height: number; topBarY: number; buttonSize: number };
  panel: { height: number; variant: PanelVariant };
  keyboard: { width: number; height: number; rowCount: 1 | 2 };
}

const NARROW_WIDTH = 640;
const SHORT_HEIGHT = 600;
const MIN_TWO_ROW_HEIGHT = 220;
const PANEL_HEIGHTS: Record<PanelVariant, number> = { wide: 128, compact: 70, stacked: 140 };

export function calculateLayout(width: number, height: number, insets: EdgeInsets): Layout {
  const isNarrow = width < NARROW_WIDTH;
  const isShort = height < SHORT_HEIGHT;
  const isWide = !isShort && width >= 940;
  const sidePadding = Math.max(insets.left, insets.right) + (isWide ? 24 : 8);
  const contentWidth = width - 2 * sidePadding;
  const variant = isWide ? 'wide' : contentWidth >= (isShort ? 520 : 620) ? 'compact' : 'stacked';

  const flexibleHeight = height - insets.top - insets.bottom - PANEL_HEIGHTS[variant];
  const keyboardHeight = Math.round(
    isShort
      ? flexibleHeight - clampNumber(flexibleHeight * 0.42, 126, 160)
      : isNarrow
        ? Math.min(flexibleHeight * 0.57, flexibleHeight - 290)
        : Math.min(flexibleHeight * 0.445, 420),
  );

  return {
    width,
    height,
    insets,
    isNarrow,
    isShort,
    isWide,
    sidePadding,
    contentWidth,
    facade: {
      height: insets.top + flexibleHeight - keyboardHeight,
      topBarY: insets.top + (isWide ? 18 : isShort ? 6 : 10),
      buttonSize: isWide ? 48 : 44,
    },
    panel: { height: PANEL_HEIGHTS[variant], variant },
    keyboard: {
      width: width - insets.left - insets.right,
      height: keyboardHeight,
      rowCount: isNarrow && keyboardHeight >= MIN_TWO_ROW_HEIGHT ? 2 : 1,
    },
  };
}
