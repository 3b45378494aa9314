import { createPartials } from './partials';
import type { Stop } from './Stop';

export const TRUMPET_PARTIALS = {
  c2: createPartials(
    [
      -13, -11, -7, -7, -5, -4.5, 0, -6.5, -8, -10.5, -13, -13, -11, -9, -10, -12.5, -17, -18.5, -16.5, -15.5,
      -14, -16, -20.5, -22,
    ],
    { startDb: -28, dbPerOctave: 15 },
  ),
  c3: createPartials(
    [
      -3, -3, -3, -3.5, -4, -3, 0, -1.5, -5.5, -14, -9.5, -13.5, -14, -11.5, -13.5, -14, -19, -19, -21, -26,
      -29, -31, -34, -34,
    ],
    { startDb: -32, dbPerOctave: 16 },
  ),
  c4: createPartials(
    [
      0, -5.5, -5, -6.5, -6, -3.5, -8, -10.5, -18.5, -17, -19.5, -24, -25.5, -29.5, -33, -36.5, -35.5, -33.5,
      -31.5, -35.5, -38, -43, -36, -40.5,
    ],
    { startDb: -40, dbPerOctave: 14 },
  ),
  c5: createPartials([
    0, -2.5, -4, -3, -5.5, -9, -16.5, -16.5, -20, -32, -34.5, -32, -34.5, -31.5, -36.5, -36, -38, -45, -51.5,
    -51,
  ]),
  c6: createPartials([-4.5, 0, -6, -10, -9.5, -19.5, -36, -36, -36.5, -40.5]),
};

export const TRUMPET_8: Stop = {
  id: 'trumpet8',
  displayName: "Trumpet 8'",
  footage: "8'",
  hint: 'Bright and festive',
  attackMs: 22,
  releaseMs: 18,
  reedAmount: 1,
  levelDb: -2,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: TRUMPET_PARTIALS.c2 },
    { minMidi: 35, maxMidi: 44, partials: TRUMPET_PARTIALS.c2 },
    { minMidi: 45, maxMidi: 54, partials: TRUMPET_PARTIALS.c3 },
    { minMidi: 55, maxMidi: 66, partials: TRUMPET_PARTIALS.c4 },
    { minMidi: 67, maxMidi: 78, partials: TRUMPET_PARTIALS.c5 },
    { minMidi: 79, maxMidi: 90, partials: TRUMPET_PARTIALS.c6 },
    { minMidi: 91, maxMidi: 96, partials: TRUMPET_PARTIALS.c6 },
  ],
};
