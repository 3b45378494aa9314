import FFT from 'fft.js';

import { createRange } from '../../../src/domain/math';
import { convertPowerToDb, sumValues, type Signal } from './signal';

const MAX_HARMONIC_HZ = 12_000;
const SMALL_SPEAKER_CUTOFF_HZ = 200;

export interface Spectrum {
  /** The bins sum to the signal's mean power. */
  powers: number[];
  binHz: number;
}

export function getKeyHz(midi: number): number {
  return 440 * 2 ** ((midi - 69) / 12);
}

export function getCents(frequencyHz: number, referenceHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}

/** Blackman-Harris spectrum of the longest power-of-two run of samples at the end of the signal. */
export function getPowerSpectrum({ samples, sampleRate }: Signal): Spectrum {
  const { cos, PI } = Math;
  const size = 2 ** Math.floor(Math.log2(samples.length));
  let windowPower = 0;
  const windowed = samples.subarray(-size).map((sample, index) => {
    const angle = (2 * PI * index) / size;
    const weight = 0.35875 - 0.48829 * cos(angle) + 0.14128 * cos(2 * angle) - 0.01168 * cos(3 * angle);
    windowPower += weight ** 2;
    return sample * weight;
  });
  const bins = new Float64Array(2 * size);
  new FFT(size).realTransform(bins, windowed);
  const powers = createRange(size / 2).map(
    (index) => (2 * ((bins[2 * index] ?? 0) ** 2 + (bins[2 * index + 1] ?? 0) ** 2)) / (size * windowPower),
  );
  return { powers, binHz: sampleRate / size };
}

export function getBandPower({ powers, binHz }: Spectrum, minHz: number, maxHz: number): number {
  return sumValues(powers.slice(Math.round(minHz / binHz), Math.round(maxHz / binHz)));
}

/** The power of each harmonic up to 12 kHz, from the fundamental up. */
export function getHarmonicPowers(spectrum: Spectrum, fundamentalHz: number): number[] {
  return createRange(Math.floor(MAX_HARMONIC_HZ / fundamentalHz)).map((index) =>
    getBandPower(spectrum, (index + 0.5) * fundamentalHz, (index + 1.5) * fundamentalHz),
  );
}

/** The share of the power, in dB, that is not within the window's main lobe or 3 cents of a harmonic. */
export function getInharmonicDb({ powers, binHz }: Spectrum, fundamentalHz: number): number {
  const { abs, round } = Math;
  const inharmonicPowers = powers.filter((_, index) => {
    const frequencyHz = index * binHz;
    const offsetHz = abs(frequencyHz - round(frequencyHz / fundamentalHz) * fundamentalHz);
    return offsetHz > 4 * binHz + 0.0017 * frequencyHz;
  });
  return convertPowerToDb(sumValues(inharmonicPowers) / sumValues(powers));
}

/** The frequencies of the peaks within `rangeDb` of the strongest, ascending, by parabolic interpolation. */
export function findPeakFrequencies({ powers, binHz }: Spectrum, rangeDb: number): number[] {
  const minPower = powers.reduce((max, power) => (power > max ? power : max)) * 10 ** (-rangeDb / 10);
  const frequencies: number[] = [];
  powers.forEach((power, index) => {
    if (power < minPower) return;
    const [before = 0, peak = 0, after = 0] = powers.slice(index - 1, index + 2).map(convertPowerToDb);
    if (peak <= before || peak < after) return;
    frequencies.push((index + (before - after) / (2 * (before - 2 * peak + after))) * binHz);
  });
  return frequencies;
}

export function findFundamentalHz(spectrum: Spectrum): number {
  return findPeakFrequencies(spectrum, 35)[0] ?? NaN;
}

/** IEC 61672 A-weighting as a power gain. */
function getAWeighting(frequencyHz: number): number {
  const squared = frequencyHz ** 2;
  const poles = (squared + 20.6 ** 2) ** 2 * (squared + 107.7 ** 2) * (squared + 737.9 ** 2);
  return (10 ** 0.2 * 12194 ** 4 * squared ** 4) / (poles * (squared + 12194 ** 2) ** 2);
}

export function getAWeightedDb({ powers, binHz }: Spectrum): number {
  return convertPowerToDb(sumValues(powers.map((power, index) => power * getAWeighting(index * binHz))));
}

/** A 4th-order Butterworth high-pass, as a model of a tablet's speaker. */
export function applySmallSpeaker({ powers, binHz }: Spectrum): Spectrum {
  const filteredPowers = powers.map(
    (power, index) => power / (1 + (SMALL_SPEAKER_CUTOFF_HZ / (index * binHz)) ** 8),
  );
  return { powers: filteredPowers, binHz };
}
