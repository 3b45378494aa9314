import { getPitchClass } from './pitch';

interface ChordShape {
  suffix: string;
  /** Each member's distance above the root in semitones. */
  semitones: readonly number[];
}

export interface ChordTemplate extends ChordShape {
  description: string;
  /** Each member's distance above the root in staff degrees, for spelling. */
  degrees: readonly number[];
  /** The suffix of the chord's common name when its third is the bass: Am7/C is C6. */
  firstInversionSuffix?: string;
}

const TRIAD = [0, 2, 4];
const SEVENTH = [0, 2, 4, 6];

/** The order breaks ties between roots that are not the bass. */
export const CHORD_TEMPLATES: readonly ChordTemplate[] = [
  { suffix: '', description: 'major', semitones: [0, 4, 7], degrees: TRIAD },
  { suffix: 'm', description: 'minor', semitones: [0, 3, 7], degrees: TRIAD },
  { suffix: 'dim', description: 'diminished', semitones: [0, 3, 6], degrees: TRIAD },
  { suffix: 'aug', description: 'augmented', semitones: [0, 4, 8], degrees: TRIAD },
  { suffix: 'sus2', description: 'suspended second', semitones: [0, 2, 7], degrees: [0, 1, 4] },
  { suffix: 'sus4', description: 'suspended fourth', semitones: [0, 5, 7], degrees: [0, 3, 4] },
  { suffix: '7', description: 'dominant seventh', semitones: [0, 4, 7, 10], degrees: SEVENTH },
  { suffix: 'maj7', description: 'major seventh', semitones: [0, 4, 7, 11], degrees: SEVENTH },
  {
    suffix: 'm7',
    description: 'minor seventh',
    semitones: [0, 3, 7, 10],
    degrees: SEVENTH,
    firstInversionSuffix: '6',
  },
  {
    suffix: 'm7b5',
    description: 'half-diminished',
    semitones: [0, 3, 6, 10],
    degrees: SEVENTH,
    firstInversionSuffix: 'm6',
  },
  { suffix: 'dim7', description: 'diminished seventh', semitones: [0, 3, 6, 9], degrees: SEVENTH },
];

/** Common shapes that are labelled "cluster" and named in the second line only. */
export const CLUSTER_SHAPES: readonly (ChordShape & { omitsFifth: boolean })[] = [
  { suffix: 'add9', semitones: [0, 2, 4, 7], omitsFifth: false },
  { suffix: 'm(add9)', semitones: [0, 2, 3, 7], omitsFifth: false },
  { suffix: '7sus4', semitones: [0, 5, 7, 10], omitsFifth: false },
  { suffix: '7', semitones: [0, 4, 10], omitsFifth: true },
  { suffix: 'm7', semitones: [0, 3, 10], omitsFifth: true },
  { suffix: 'maj7', semitones: [0, 4, 11], omitsFifth: true },
];

/** `pitchClasses` are distinct and start with the bass, which is preferred as the root. */
export function findChordMatch<Shape extends ChordShape>(
  pitchClasses: readonly number[],
  shapes: readonly Shape[],
): { root: number; shape: Shape } | undefined {
  const matches = shapes
    .filter(({ semitones }) => semitones.length === pitchClasses.length)
    .flatMap((shape) =>
      pitchClasses
        .filter((root) =>
          shape.semitones.every((offset) => pitchClasses.includes(getPitchClass(root + offset))),
        )
        .map((root) => ({ root, shape })),
    );
  return matches.find(({ root }) => root === pitchClasses[0]) ?? matches[0];
}
