import { clampNumber } from '../../src/domain/math';
import type { StopId } from '../../src/domain/music/stopIds';
import { STOPS } from '../../src/services/audio/stops';
import type { Stop } from '../../src/services/audio/stops/Stop';
import reference from '../fixtures/pipeReference.json';
import { getCentroid, getOddEvenDb, getSpectralDistanceDb, measureDryHarmonics } from './helpers/pipeMetrics';
import { convertPowerToDb } from './helpers/signal';

function removeReinforcement(stop: Stop): Stop {
  return {
    ...stop,
    registers: stop.registers.map((register) => ({ ...register, reinforcementDb: undefined })),
  };
}

describe.each(reference.registers)('$stopId at MIDI $midi, against the real pipes', (register) => {
  let harmonicPowers: number[];

  beforeAll(async () => {
    harmonicPowers = await measureDryHarmonics(
      removeReinforcement(STOPS[register.stopId as StopId]),
      register.midi,
    );
  });

  it('is no further from them than a neighbouring pipe is', () => {
    const distanceDb = getSpectralDistanceDb(harmonicPowers.map(convertPowerToDb), register.harmonicsDb);
    expect(distanceDb).toBeLessThanOrEqual(register.neighbourDistanceDb);
  });

  it('has a centroid within 15%', () => {
    expect(Math.abs(getCentroid(harmonicPowers) / register.centroid - 1)).toBeLessThanOrEqual(0.15);
  });

  it('has an odd/even ratio within 4 dB', () => {
    const differenceDb =
      clampNumber(getOddEvenDb(harmonicPowers), -25, 25) - clampNumber(register.oddEvenDb, -25, 25);
    expect(Math.abs(differenceDb)).toBeLessThanOrEqual(4);
  });
});

const mixtureKeys = reference.mixtureBreaks.flatMap(({ minMidi, maxMidi, rankRatios }) =>
  [minMidi, maxMidi].map((midi) => ({ midi, rankRatios })),
);

describe.each(mixtureKeys)('Mixture III at MIDI $midi', ({ midi, rankRatios }) => {
  let levelsDb: number[];

  beforeAll(async () => {
    const harmonicPowers = await measureDryHarmonics(STOPS.mixture3, midi);
    levelsDb = harmonicPowers.map((power) => convertPowerToDb(power / Math.max(...harmonicPowers)));
  });

  it(`sounds the ranks ${rankRatios.join('-')}`, () => {
    for (const ratio of rankRatios) expect(levelsDb[ratio - 1]).toBeGreaterThan(-15);
  });

  it("sounds nothing but the 8', the 4' and the harmonics of those ranks", () => {
    const audibleRatios = levelsDb.flatMap((levelDb, index) => (levelDb > -50 ? [index + 1] : []));
    const unexpectedRatios = audibleRatios.filter(
      (ratio) => ratio > 2 && rankRatios.every((rank) => ratio % rank > 0),
    );
    expect(unexpectedRatios).toEqual([]);
  });

  it("has a quiet 8' at the pitch of the key", () => {
    expect(levelsDb[0]).toBeGreaterThan(-15);
    expect(levelsDb[0]).toBeLessThan(-5);
  });

  it("has an audible 4'", () => {
    expect(levelsDb[1]).toBeGreaterThan(-15);
  });
});
