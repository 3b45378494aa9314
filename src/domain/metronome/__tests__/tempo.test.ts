import { addTempoTap, parseBpm } from '../tempo';

describe('parseBpm', () => {
  it.each([
    ['310', 300],
    ['10', 20],
    ['-5', 20],
    [' 96 ', 96],
    ['96,5', 97],
    ['96.5', 97],
    ['96.4', 96],
    ['96,', 96],
    ['999999999999', 300],
  ])('reads "%s" as %i', (text, expectedBpm) => expect(parseBpm(text)).toBe(expectedBpm));

  it.each(['', '  ', 'fast', '9 6', '1e2', '0x50', '9,6,5', '🎵'])('rejects "%s"', (text) =>
    expect(parseBpm(text)).toBeNull(),
  );
});

describe('addTempoTap', () => {
  const tapAt = (timesMs) =>
    timesMs.reduce(({ tapTimesMs }, timeMs) => addTempoTap(tapTimesMs, timeMs), { tapTimesMs: [] }).bpm;

  it.each([
    [[0], null],
    [[0, 500], 120],
    [[0, 3000, 6000, 9000], 20],
    [[0, 480, 1020, 1500], 120],
    [[0, 480, 1020, 1500, 11_500], null],
    [[0, 2000, 2500, 3000, 3500], 120],
    [[0, 3900], 20],
    [[0, 0], 300],
  ])('gives taps at %j the tempo %s', (timesMs, expectedBpm) => expect(tapAt(timesMs)).toBe(expectedBpm));
});
