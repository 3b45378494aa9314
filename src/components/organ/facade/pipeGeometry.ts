import { createRange } from '../../../domain/math';

export interface Pipe {
  /** The key that sounds it; the last pipe has no key and is ornament. */
  keyIndex: number;
  centerX: number;
  width: number;
  height: number;
}

const PIPES_PER_TOWER = 13;
const WIDTH_STEP = 0.04;
const PITCH_TO_WIDTH_RATIO = 1.111;

/** Even keys fill the left tower and odd keys the right one, with the longest pipes outermost. */
export function layOutPipes(left: number, right: number, towerWidth: number, maxHeight: number): Pipe[] {
  const widthRatios = createRange(PIPES_PER_TOWER).map((rank) => 1 - WIDTH_STEP * rank);
  const sumRatios = (count: number) => widthRatios.slice(0, count).reduce((sum, ratio) => sum + ratio, 0);
  const widestPitch = towerWidth / sumRatios(PIPES_PER_TOWER);

  return widthRatios.flatMap((widthRatio, rank) => {
    const width = (widestPitch * widthRatio) / PITCH_TO_WIDTH_RATIO;
    const height = maxHeight * (0.42 + 0.58 * (1 - rank / (PIPES_PER_TOWER - 1)) ** 1.55);
    const inset = widestPitch * sumRatios(rank) + width / 2;
    return [
      { keyIndex: 2 * rank, centerX: left + inset, width, height },
      { keyIndex: 2 * rank + 1, centerX: right - inset, width, height },
    ];
  });
}
