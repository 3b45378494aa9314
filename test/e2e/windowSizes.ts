export interface WindowSize {
  width: number;
  height: number;
  insets?: { left: number; right: number; bottom: number };
}

export const WINDOW_SIZES = {
  smallPhone: { width: 667, height: 375 },
  phone: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 1180, height: 820 },
  largeTablet: { width: 1366, height: 1024 },
  narrow: { width: 400, height: 820 },
} satisfies Record<string, WindowSize>;
