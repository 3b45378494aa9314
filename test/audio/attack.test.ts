import type { StopId } from '../../src/domain/music/stopIds';
import { STOPS } from '../../src/services/audio/stops';
import type { Stop } from '../../src/services/audio/stops/Stop';
import reference from '../fixtures/pipeReference.json';
import { getChiffTailDb, getExpectedHz, getRiseMs, renderHeldNote } from './helpers/pipeMetrics';

async function measureRiseMs(stop: Stop, midi: number, hasReverb = false) {
  const audio = await renderHeldNote(stop, midi, hasReverb);
  const fundamentalHz = getExpectedHz(stop, midi);
  return {
    fundamental: getRiseMs(audio, fundamentalHz, 1),
    secondHarmonic: getRiseMs(audio, fundamentalHz, 2),
  };
}

async function measureLeadMs(stop: Stop, hasReverb = false): Promise<number> {
  const { fundamental, secondHarmonic } = await measureRiseMs(stop, 60, hasReverb);
  return fundamental - secondHarmonic;
}

async function measureChiffTailDb(stop: Stop, hasReverb: boolean): Promise<number> {
  return getChiffTailDb(await renderHeldNote(stop, 60, hasReverb), getExpectedHz(stop, 60));
}

describe('attack', () => {
  it.each([
    ['principal8', 'dry'],
    ['principal8', 'with reverb'],
    ['flute8', 'dry'],
    ['flute8', 'with reverb'],
  ] as const)('of %s raises harmonic 2 by 20 to 50 ms before the fundamental, %s', async (stopId, mix) => {
    const leadMs = await measureLeadMs(STOPS[stopId], mix === 'with reverb');
    expect(leadMs).toBeGreaterThanOrEqual(20);
    expect(leadMs).toBeLessThanOrEqual(50);
  });

  it('loses that lead as reedAmount rises', async () => {
    const [flueLeadMs = NaN, mixedLeadMs = NaN, reedLeadMs = NaN] = await Promise.all(
      [0, 0.5, 1].map((reedAmount) => measureLeadMs({ ...STOPS.principal8, reedAmount })),
    );
    expect(mixedLeadMs).toBeLessThan(flueLeadMs - 10);
    expect(Math.abs(reedLeadMs)).toBeLessThanOrEqual(2);
  });

  it('is faster in every reed than in any flue', async () => {
    const measureRises = (stops: Stop[]) =>
      Promise.all(stops.map(async (stop) => (await measureRiseMs(stop, 60)).fundamental));
    const reedRisesMs = await measureRises(Object.values(STOPS).filter(({ reedAmount }) => reedAmount === 1));
    const flueRisesMs = await measureRises(Object.values(STOPS).filter(({ reedAmount }) => reedAmount < 1));
    expect(Math.max(...reedRisesMs)).toBeLessThan(Math.min(...flueRisesMs));
  });

  it.each(Object.values(STOPS))('of $displayName is slower in the bass than in the treble', async (stop) => {
    const bass = await measureRiseMs(stop, 48);
    const treble = await measureRiseMs(stop, 84);
    expect(bass.fundamental).toBeGreaterThan(1.5 * treble.fundamental);
  });
});

describe('chiff', () => {
  it.each(reference.chiffTails)(
    'of $stopId is within 6 dB of the real pipe',
    async ({ stopId, chiffTailDb }) => {
      const measuredDb = await measureChiffTailDb(STOPS[stopId as StopId], true);
      expect(Math.abs(measuredDb - chiffTailDb)).toBeLessThanOrEqual(6);
    },
  );

  it('comes from the noise source, not from the onset of the tone', async () => {
    const withNoiseDb = await measureChiffTailDb(STOPS.principal8, false);
    const withoutNoiseDb = await measureChiffTailDb({ ...STOPS.principal8, chiffDb: undefined }, false);
    expect(withNoiseDb).toBeGreaterThan(withoutNoiseDb + 10);
  });
});
