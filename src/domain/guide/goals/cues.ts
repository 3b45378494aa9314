import type { Cue } from '../guideTypes';

/** The key that the paw points at where any key will do. */
export const MIDDLE_KEY_INDEX = 12;

export function createKeyCue(keyIndex: number, motion: 'tap' | 'hold' = 'tap'): Cue {
  return { keyIndices: [keyIndex], paw: { motion, keyIndices: [keyIndex] } };
}
