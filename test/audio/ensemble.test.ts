import { createRange } from '../../src/domain/math';
import { STOPS } from '../../src/services/audio/stops';
import type { Stop } from '../../src/services/audio/stops/Stop';
import { getExpectedHz } from './helpers/pipeMetrics';
import { renderChord } from './helpers/renderNotes';
import { convertPowerToDb, getExcerpt, getStandardDeviation, getTonePower } from './helpers/signal';
import { findPeakFrequencies, getCents, getPowerSpectrum } from './helpers/spectrum';

const MIDI = 60;
const ENSEMBLE_STOPS = [STOPS.tutti, STOPS.mixture3];
const SINGLE_RANK_STOPS = Object.values(STOPS).filter((stop) => !ENSEMBLE_STOPS.includes(stop));

/** The standard deviation over 2 s of the level of harmonic `ratio`. */
async function measureFluctuationDb(stop: Stop, ratio: number): Promise<number> {
  const signal = getExcerpt(await renderChord(stop, [MIDI], { seconds: 3.2, hasReverb: false }));
  const frequencyHz = ratio * getExpectedHz(stop, MIDI);
  return getStandardDeviation(
    createRange(40).map((index) =>
      convertPowerToDb(getTonePower(signal, frequencyHz, 1 + index * 0.05, 0.2)),
    ),
  );
}

describe.each(ENSEMBLE_STOPS)('$displayName', (stop) => {
  it('has upper ranks 1.5 cents apart', async () => {
    const audio = await renderChord(stop, [MIDI], { seconds: 6.5, hasReverb: false });
    const rankHz = 12 * getExpectedHz(stop, MIDI);
    const offsetsCents = findPeakFrequencies(getPowerSpectrum(getExcerpt(audio)), 40)
      .map((frequencyHz) => getCents(frequencyHz, rankHz))
      .filter((cents) => Math.abs(cents) < 50);
    expect(offsetsCents).toEqual([expect.closeTo(0, 1), expect.closeTo(1.5, 1)]);
  });

  it('beats gently, by 1 to 4 dB', async () => {
    const fluctuationDb = await measureFluctuationDb(stop, 8);
    expect(fluctuationDb).toBeGreaterThan(1);
    expect(fluctuationDb).toBeLessThan(4);
  });
});

it.each(SINGLE_RANK_STOPS)('$displayName is steady', async (stop) => {
  expect(await measureFluctuationDb(stop, 3)).toBeLessThan(0.05);
});
