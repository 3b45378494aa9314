import { createKeyGeometry, getKeyIndexAt, getKeyIndicesAlong, getKeyTouchPoint } from '../keyGeometry';

const geometry = createKeyGeometry(750, 200, 1);

describe('getKeyIndexAt', () => {
  it.each([1, 2])('finds every key at its touch point with %i row(s)', (rowCount) => {
    const rows = createKeyGeometry(667, 340, rowCount);
    expect(rows.keys.map((key) => getKeyIndexAt(rows, getKeyTouchPoint(key)))).toEqual([...Array(25).keys()]);
  });

  it('prefers a black key to the white key under it', () => {
    expect(getKeyIndexAt(geometry, { x: 45, y: 10 })).toBe(1);
  });

  it('returns null outside the keyboard', () => {
    expect(getKeyIndexAt(geometry, { x: 45, y: -1 })).toBeNull();
  });
});

describe('getKeyIndicesAlong', () => {
  it('lists all 25 keys for one move across the black keys', () => {
    expect(getKeyIndicesAlong(geometry, { x: 1, y: 20 }, { x: 749, y: 20 })).toEqual([...Array(25).keys()]);
  });

  it('lists only white keys, descending, for a move to the left below the black keys', () => {
    expect(getKeyIndicesAlong(geometry, { x: 225, y: 180 }, { x: 25, y: 180 })).toEqual([7, 5, 4, 2, 0]);
  });

  it('ends with null when the path leaves the keyboard', () => {
    expect(getKeyIndicesAlong(geometry, { x: 10, y: 180 }, { x: 10, y: -30 })).toEqual([0, null]);
  });
});
