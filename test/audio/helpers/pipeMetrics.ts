import { createRange } from '../../../src/domain/math';
import type { Stop } from '../../../src/services/audio/stops/Stop';
import type { RenderedAudio } from './offlineRender';
import { ONSET_TIME, renderChord } from './renderNotes';
import {
  convertPowerToDb,
  getExcerpt,
  getMean,
  getStandardDeviation,
  getTonePower,
  sumValues,
} from './signal';
import { getHarmonicPowers, getKeyHz, getPowerSpectrum, type Spectrum } from './spectrum';

const DISTANCE_FLOOR_DB = -50;
const DISTANCE_RANGE_DB = 40;
const STEADY_START_TIME = 0.8;
const NOTE_SECONDS = 2.2;

export function getExpectedHz(stop: Stop, midi: number): number {
  return getKeyHz(stop.footage === "16'" ? midi - 12 : midi);
}

export function renderHeldNote(stop: Stop, midi: number, hasReverb: boolean): Promise<RenderedAudio> {
  return renderChord(stop, [midi], { seconds: NOTE_SECONDS, hasReverb });
}

export function getSteadySpectrum(audio: RenderedAudio): Spectrum {
  const left = getPowerSpectrum(getExcerpt(audio, STEADY_START_TIME));
  const right = getPowerSpectrum(getExcerpt(audio, STEADY_START_TIME, Infinity, 'right'));
  return { ...left, powers: left.powers.map((power, index) => (power + (right.powers[index] ?? 0)) / 2) };
}

export async function measureDryHarmonics(stop: Stop, midi: number): Promise<number[]> {
  const spectrum = getSteadySpectrum(await renderHeldNote(stop, midi, false));
  return getHarmonicPowers(spectrum, getExpectedHz(stop, midi));
}

/** The standard deviation of the level differences of the harmonics that matter in either list. */
export function getSpectralDistanceDb(levelsDb: readonly number[], referenceDb: readonly number[]): number {
  const normalizeLevels = (levels: readonly number[]) => {
    const sharedLevels = levels.slice(0, Math.min(levelsDb.length, referenceDb.length));
    return sharedLevels.map((level) => Math.max(level - Math.max(...sharedLevels), DISTANCE_FLOOR_DB));
  };
  const normalizedReference = normalizeLevels(referenceDb);
  const differences = normalizeLevels(levelsDb).flatMap((level, index) => {
    const referenceLevel = normalizedReference[index] ?? NaN;
    return Math.max(level, referenceLevel) >= -DISTANCE_RANGE_DB ? [level - referenceLevel] : [];
  });
  return getStandardDeviation(differences);
}

/** The power-weighted mean harmonic number. */
export function getCentroid(harmonicPowers: readonly number[]): number {
  return sumValues(harmonicPowers.map((power, index) => power * (index + 1))) / sumValues(harmonicPowers);
}

export function getOddEvenDb(harmonicPowers: readonly number[]): number {
  const oddPower = sumValues(harmonicPowers.filter((_, index) => index % 2 === 0));
  const evenPower = sumValues(harmonicPowers.filter((_, index) => index % 2 === 1));
  return convertPowerToDb(oddPower / evenPower);
}

function getBandTrack(audio: RenderedAudio, fundamentalHz: number, ratio: number, times: readonly number[]) {
  const channels = [getExcerpt(audio), getExcerpt(audio, 0, Infinity, 'right')];
  return times.map((time) =>
    getMean(channels.map((signal) => getTonePower(signal, ratio * fundamentalHz, time, 4 / fundamentalHz))),
  );
}

/** The time from the onset until harmonic `ratio` reaches half of its steady amplitude. */
export function getRiseMs(audio: RenderedAudio, fundamentalHz: number, ratio: number): number {
  const steadyPower = getHarmonicPowers(getSteadySpectrum(audio), fundamentalHz)[ratio - 1] ?? NaN;
  const times = createRange(300).map((ms) => ONSET_TIME + ms / 1000);
  const riseMs = getBandTrack(audio, fundamentalHz, ratio, times).findIndex(
    (power) => power >= steadyPower / 4,
  );
  return riseMs < 0 ? NaN : riseMs;
}

/** The power between the harmonics above 200 Hz, from 50 to 150 ms after the onset, re the steady tone. */
export function getChiffTailDb(audio: RenderedAudio, fundamentalHz: number): number {
  const harmonicPowers = getHarmonicPowers(getSteadySpectrum(audio), fundamentalHz);
  const times = createRange(21).map((index) => ONSET_TIME + 0.05 + index * 0.005);
  const midpointPowers = createRange(harmonicPowers.length - 1)
    .map((index) => index + 1.5)
    .filter((ratio) => ratio * fundamentalHz >= 200)
    .map((ratio) => getMean(getBandTrack(audio, fundamentalHz, ratio, times)));
  // A Hann window of 4 periods passes noise from 1.5 / 4 of the space between two harmonics.
  return convertPowerToDb((sumValues(midpointPowers) * 4) / 1.5 / sumValues(harmonicPowers));
}
