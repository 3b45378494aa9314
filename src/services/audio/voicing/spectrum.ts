import { createRange } from '../../../domain/math';
import { convertDbToGain } from '../decibels';
import type { Register, SinePartial, Stop } from '../stops/Stop';
import { getFundamentalHz } from './pitch';

/** Below the Nyquist frequency at 32 kHz and up, so no partial aliases. */
const MAX_PARTIAL_HZ = 15_000;
const REINFORCEMENT_MIN_HZ = 200;
const REINFORCEMENT_MAX_HZ = 800;

function getTotalPower(partials: readonly SinePartial[]): number {
  return partials.reduce((sum, { gain }) => sum + gain ** 2, 0);
}

export function scalePartials(partials: readonly SinePartial[], factor: number): SinePartial[] {
  return partials.map(({ ratio, gain }) => ({ ratio, gain: gain * factor }));
}

function normalizePartials(partials: readonly SinePartial[], totalGain: number): SinePartial[] {
  return scalePartials(partials, totalGain / Math.sqrt(getTotalPower(partials)));
}

/** Consecutive harmonics that a small speaker can play; the ear infers the fundamental from their spacing. */
function createReinforcement(stop: Stop, register: Register): SinePartial[] {
  if (register.reinforcementDb === undefined) return [];
  const fundamentalHz = getFundamentalHz(stop, (register.minMidi + register.maxMidi) / 2);
  const firstRatio = Math.ceil(REINFORCEMENT_MIN_HZ / fundamentalHz);
  const lastRatio = Math.floor(REINFORCEMENT_MAX_HZ / fundamentalHz);
  const partials = createRange(lastRatio - firstRatio + 1).map((index) => ({
    ratio: firstRatio + index,
    gain: 1 / (firstRatio + index),
  }));
  return normalizePartials(partials, convertDbToGain(register.reinforcementDb));
}

function mergePartials(partials: readonly SinePartial[]): SinePartial[] {
  const gainByRatio = new Map<number, number>();
  for (const { ratio, gain } of partials)
    gainByRatio.set(ratio, Math.hypot(gainByRatio.get(ratio) ?? 0, gain));
  return [...gainByRatio].map(([ratio, gain]) => ({ ratio, gain }));
}

/** The partials that `register` sounds, scaled to an RMS level of 1. */
export function getSpectrum(stop: Stop, register: Register): SinePartial[] {
  const maxRatio = MAX_PARTIAL_HZ / getFundamentalHz(stop, register.maxMidi);
  const partials = mergePartials([
    ...normalizePartials(register.partials, 1),
    ...createReinforcement(stop, register),
  ]);
  return normalizePartials(
    partials.filter(({ ratio }) => ratio <= maxRatio),
    Math.SQRT2,
  );
}
