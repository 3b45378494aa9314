import { clampNumber } from '../math';
import { STOP_IDS } from '../music/stopIds';
import type { Point } from './keyGeometry';

/** Angles are in degrees, clockwise from the top. */
const MAX_ANGLE = 136;
const DETENT_SPACING = (2 * MAX_ANGLE) / (STOP_IDS.length - 1);

export function getDetentAngle(detentIndex: number): number {
  return -MAX_ANGLE + detentIndex * DETENT_SPACING;
}

export function getNearestDetentIndex(angle: number): number {
  return Math.round((angle + MAX_ANGLE) / DETENT_SPACING);
}

/** Turns the knob by the angle that a finger sweeps from `start` to `end`, both relative to its center. */
export function rotateKnob(angle: number, start: Point, end: Point): number {
  const sweepRadians = Math.atan2(start.x * end.y - start.y * end.x, start.x * end.x + start.y * end.y);
  return clampNumber(angle + (sweepRadians * 180) / Math.PI, -MAX_ANGLE, MAX_ANGLE);
}
