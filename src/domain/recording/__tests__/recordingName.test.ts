import { getNextRecordingNumber, normalizeName } from '../recordingName';

describe('normalizeName', () => {
  it('trims spaces', () => expect(normalizeName('  Hymn \n', 'Old')).toBe('Hymn'));

  it('reverts a blank name', () => expect(normalizeName(' \t ', 'Old')).toBe('Old'));

  it('cuts at 40 characters without splitting a surrogate pair', () => {
    expect(normalizeName(`${'a'.repeat(39)}🎹🎹`, 'Old')).toBe(`${'a'.repeat(39)}🎹`);
  });
});

it('numbers a recording after the highest name in use when the counter is behind', () => {
  expect(getNextRecordingNumber(2, ['Hymn', 'Recording 7'])).toBe(8);
});
