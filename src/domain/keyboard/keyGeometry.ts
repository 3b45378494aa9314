import { createRange } from '../math';
import { isNatural } from '../music/noteNames';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../music/pitch';
import { KEY_COUNT } from './keyRange';

export interface Point {
  x: number;
  y: number;
}

export interface KeyRectangle extends Point {
  keyIndex: number;
  isBlack: boolean;
  width: number;
  height: number;
}

export interface KeyGeometry {
  /** Indexed by key index. */
  keys: readonly KeyRectangle[];
  /** Every distinct key edge; a path can change key only where it crosses one. */
  edges: { x: readonly number[]; y: readonly number[] };
}

const BLACK_KEY_WIDTH_RATIO = 0.62;
export const BLACK_KEY_HEIGHT_RATIO = 0.59;
/** Shift from the gap between two white keys, in white key widths, by pitch class. */
const BLACK_KEY_SHIFTS: Record<number, number> = { 1: -0.07, 3: 0.07, 6: -0.08, 10: 0.08 };

/** With two rows, the lower octave is the bottom row. */
export function createKeyGeometry(width: number, height: number, rowCount: 1 | 2): KeyGeometry {
  const keyIndices = createRange(KEY_COUNT);
  const keys =
    rowCount === 1
      ? layOutRow(keyIndices, 0, width, height)
      : [
          ...layOutRow(keyIndices.slice(0, SEMITONES_PER_OCTAVE), height / 2, width, height / 2),
          ...layOutRow(keyIndices.slice(SEMITONES_PER_OCTAVE), 0, width, height / 2),
        ];
  return {
    keys,
    edges: {
      x: [...new Set(keys.flatMap((key) => [key.x, key.x + key.width]))],
      y: [...new Set(keys.flatMap((key) => [key.y, key.y + key.height]))],
    },
  };
}

function layOutRow(keyIndices: number[], y: number, rowWidth: number, rowHeight: number): KeyRectangle[] {
  const whiteWidth = rowWidth / keyIndices.filter(isNatural).length;
  return keyIndices.map((keyIndex, rowIndex) => {
    const precedingWhiteCount = keyIndices.slice(0, rowIndex).filter(isNatural).length;
    if (isNatural(keyIndex)) {
      // Both edges come from one formula, so rounding leaves no gap between neighbours.
      const x = Math.round(precedingWhiteCount * whiteWidth);
      const width = Math.round((precedingWhiteCount + 1) * whiteWidth) - x;
      return { keyIndex, isBlack: false, x, y, width, height: rowHeight };
    }
    const center = (precedingWhiteCount + (BLACK_KEY_SHIFTS[getPitchClass(keyIndex)] ?? 0)) * whiteWidth;
    const width = Math.round(whiteWidth * BLACK_KEY_WIDTH_RATIO);
    const height = Math.round(rowHeight * BLACK_KEY_HEIGHT_RATIO);
    return { keyIndex, isBlack: true, x: Math.round(center - width / 2), y, width, height };
  });
}

export function getKeyIndexAt({ keys }: KeyGeometry, { x, y }: Point): number | null {
  const hits = keys.filter(
    (key) => x >= key.x && x < key.x + key.width && y >= key.y && y < key.y + key.height,
  );
  return (hits.find((key) => key.isBlack) ?? hits[0])?.keyIndex ?? null;
}

/** Returns the keys under the straight path in order, without repeats; null is a part outside the keys. */
export function getKeyIndicesAlong(geometry: KeyGeometry, start: Point, end: Point): (number | null)[] {
  const crossingFractions = (['x', 'y'] as const)
    .flatMap((axis) => geometry.edges[axis].map((edge) => (edge - start[axis]) / (end[axis] - start[axis])))
    .filter((fraction) => fraction > 0 && fraction < 1)
    .sort((left, right) => left - right);
  const segmentMidpoints = crossingFractions.map((fraction, index) => {
    const middle = (fraction + (crossingFractions[index + 1] ?? 1)) / 2;
    return { x: start.x + (end.x - start.x) * middle, y: start.y + (end.y - start.y) * middle };
  });
  return [start, ...segmentMidpoints, end]
    .map((point) => getKeyIndexAt(geometry, point))
    .filter((keyIndex, index, keyIndices) => index === 0 || keyIndex !== keyIndices[index - 1]);
}

/** The point where a finger presses the key: on a white key, below the black keys. */
export function getKeyTouchPoint(key: KeyRectangle): Point {
  return { x: key.x + key.width / 2, y: key.y + key.height * (key.isBlack ? 0.6 : 0.8) };
}
