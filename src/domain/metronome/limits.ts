export const MIN_BPM = 20;
export const MAX_BPM = 300;
export const MAX_BEATS_PER_BAR = 7;
