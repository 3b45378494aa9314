import { STOPS } from '..';
import { MAX_MIDI, MIN_MIDI } from '../../../../domain/music/pitch';
import { STOP_IDS } from '../../../../domain/music/stopIds';

describe.each(STOP_IDS)('%s', (stopId) => {
  const { id, hint, registers } = STOPS[stopId];

  it('is listed under its own id', () => {
    expect(id).toBe(stopId);
  });

  it('has a hint of at most 26 characters', () => {
    expect(hint.length).toBeLessThanOrEqual(26);
  });

  it('has registers that cover every key without a gap or an overlap', () => {
    const lowerBounds = [...registers.map(({ minMidi }) => minMidi), MAX_MIDI + 1];
    expect(lowerBounds).toEqual([MIN_MIDI, ...registers.map(({ maxMidi }) => maxMidi + 1)]);
  });
});
