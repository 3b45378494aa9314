export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the integers 0..length - 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
