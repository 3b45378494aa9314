import { clampNumber } from '../math';
import { MAX_BPM, MIN_BPM } from './limits';

const TAP_COUNT = 4;
/** Longer than one beat at MIN_BPM. */
const TAP_TIMEOUT_MS = 4000;
const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const TEMPO_NAMES = [
  { minBpm: 200, name: 'Racing' },
  { minBpm: 150, name: 'Running' },
  { minBpm: 110, name: 'Lively' },
  { minBpm: 76, name: 'Walking pace' },
  { minBpm: 50, name: 'Slow' },
];

export function clampBpm(bpm: number): number {
  return clampNumber(Math.round(bpm), MIN_BPM, MAX_BPM);
}

/** Reads typed text, with a decimal point or comma. Returns null when it is not a number. */
export function parseBpm(text: string): number | null {
  const trimmedText = text.trim();
  return NUMBER_PATTERN.test(trimmedText) ? clampBpm(Number(trimmedText.replace(',', '.'))) : null;
}

export function getTempoName(bpm: number): string {
  return TEMPO_NAMES.find(({ minBpm }) => bpm >= minBpm)?.name ?? 'Very slow';
}

/** Adds a tap to the recent ones. `bpm` is null for the first tap and for one after a long pause. */
export function addTempoTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): { tapTimesMs: number[]; bpm: number | null } {
  const isContinuation = timeMs - (tapTimesMs.at(-1) ?? -Infinity) <= TAP_TIMEOUT_MS;
  const earlierTaps = isContinuation ? tapTimesMs.slice(1 - TAP_COUNT) : [];
  const [firstTapMs] = earlierTaps;
  return {
    tapTimesMs: [...earlierTaps, timeMs],
    bpm: firstTapMs === undefined ? null : clampBpm((60_000 * earlierTaps.length) / (timeMs - firstTapMs)),
  };
}
