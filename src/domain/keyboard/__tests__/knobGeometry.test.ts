import { getDetentAngle, getNearestDetentIndex, rotateKnob } from '../knobGeometry';

const [TOP, RIGHT, LEFT] = [
  { x: 0, y: -40 },
  { x: 40, y: 0 },
  { x: -40, y: 0 },
];

describe('rotateKnob', () => {
  it('turns clockwise by the angle that the finger sweeps', () => {
    expect(rotateKnob(0, TOP, RIGHT)).toBeCloseTo(90);
  });

  it('stops at the first detent', () => {
    expect(rotateKnob(getDetentAngle(1), TOP, LEFT)).toBe(getDetentAngle(0));
  });

  it('does not jump when the finger passes the bottom', () => {
    expect(rotateKnob(0, { x: 1, y: 40 }, { x: -1, y: 40 })).toBeCloseTo(2.86);
  });
});

it('rounds an angle to the nearest detent', () => {
  expect(getNearestDetentIndex(getDetentAngle(6) - 15)).toBe(6);
});
