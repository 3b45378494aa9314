import { createRange } from '../../../domain/math';
import { convertDbToGain } from '../decibels';
import type { SinePartial } from './Stop';

const MIN_LEVEL_DB = -60;

/** Continues a spectrum: the next harmonic is at `startDb`, and later ones fall by `dbPerOctave`. */
interface Rolloff {
  startDb: number;
  dbPerOctave: number;
}

function getRolloffLevels(firstRatio: number, { startDb, dbPerOctave }: Rolloff): number[] {
  const lastRatio = Math.floor(firstRatio * 2 ** ((startDb - MIN_LEVEL_DB) / dbPerOctave));
  return createRange(lastRatio - firstRatio + 1).map(
    (index) => startDb - dbPerOctave * Math.log2(1 + index / firstRatio),
  );
}

/** `levelsDb` lists consecutive harmonics, from the fundamental up. */
export function createPartials(levelsDb: readonly number[], rolloff?: Rolloff): SinePartial[] {
  const rolloffLevelsDb = rolloff ? getRolloffLevels(levelsDb.length + 1, rolloff) : [];
  return [...levelsDb, ...rolloffLevelsDb].map((levelDb, index) => ({
    ratio: index + 1,
    gain: convertDbToGain(levelDb),
  }));
}

export function createSparsePartials(levelDbByRatio: Readonly<Record<number, number>>): SinePartial[] {
  return Object.entries(levelDbByRatio).map(([ratio, levelDb]) => ({
    ratio: Number(ratio),
    gain: convertDbToGain(levelDb),
  }));
}
