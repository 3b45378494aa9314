import { getNextRecordingNumber, normalizeName } from '../recordingName';

describe('normalizeName', () => {
  it('trims spaces', () => expect(normalizeName('  Hymn \n', 'Old')).toBe('Hymn'));

  it('reverts a blank name', () => expect(normalizeName(' \t ', 'Old')).toBe('Old'));

  it('cuts at 40 characters without splitting a surrogate pair', () => {
    expect(normalizeName(`${'a'.repeat(39)}🎹🎹`, 'Old')).toBe(`${'a'.repeat(39)}🎹`);
  });
});

it('skips only the numbers whose names are in use', () => {
  expect(getNextRecordingNumber(2, ['Recording 3', 'Recording 2026'])).toBe(4);
});
