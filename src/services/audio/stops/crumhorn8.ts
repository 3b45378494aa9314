import { createPartials } from './partials';
import type { Stop } from './Stop';

const PARTIALS = {
  c2: createPartials(
    [
      -11.5, -7.5, 0, -8, -13, -6, -3, -10, -8, -1, -4.5, -12.5, -3, -4.5, -10.5, -8.5, -5.5, -15.5, -17,
      -14.5, -13, -22.5, -22, -16.5,
    ],
    { startDb: -24, dbPerOctave: 14 },
  ),
  c3: createPartials(
    [
      -6, -3, -3.5, -7.5, -7, -3.5, -4, -2.5, 0, -7, -3.5, -10, -3, -13.5, -8, -11, -14, -15, -20, -15, -22,
      -21.5, -23, -25,
    ],
    { startDb: -25, dbPerOctave: 15 },
  ),
  c4: createPartials(
    [
      -5, -12, -6.5, -8, 0, -17, -15, -18.5, -11, -20.5, -8.5, -18, -19, -19.5, -26.5, -37.5, -35.5, -42.5,
      -37.5, -48.5, -32, -40, -35, -40,
    ],
    { startDb: -36, dbPerOctave: 14 },
  ),
  c5: createPartials([
    -4, 0, -1.5, -7.5, -0.5, -16.5, -10.5, -12.5, -19, -26.5, -29.5, -29.5, -31.5, -29, -31, -35, -39.5, -40,
    -41, -36,
  ]),
  c6: createPartials([-6, -8, 0, -8.5, -12.5, -17.5, -30.5, -37, -33.5, -32.5]),
};

export const CRUMHORN_8: Stop = {
  id: 'crumhorn8',
  displayName: "Crumhorn 8'",
  footage: "8'",
  hint: 'Buzzy like a bumblebee',
  attackMs: 12,
  releaseMs: 15,
  reedAmount: 1,
  levelDb: -3,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: PARTIALS.c2 },
    { minMidi: 35, maxMidi: 44, partials: PARTIALS.c2 },
    { minMidi: 45, maxMidi: 54, partials: PARTIALS.c3 },
    { minMidi: 55, maxMidi: 66, partials: PARTIALS.c4 },
    { minMidi: 67, maxMidi: 78, partials: PARTIALS.c5 },
    { minMidi: 79, maxMidi: 90, partials: PARTIALS.c6 },
    { minMidi: 91, maxMidi: 96, partials: PARTIALS.c6 },
  ],
};
