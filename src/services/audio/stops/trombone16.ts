import { createPartials } from './partials';
import type { Stop } from './Stop';
import { TRUMPET_PARTIALS } from './trumpet8';

const PARTIALS = {
  c2: createPartials(
    [
      -22, -12, -13.5, -10, -7, -12, 0, -11, -0.5, -9, -8, -9, -9.5, -5.5, -14.5, -12.5, -17.5, -17.5, -23,
      -19.5, -22, -25.5, -26.5, -28,
    ],
    { startDb: -19, dbPerOctave: 17 },
  ),
  c3: createPartials(
    [
      -12, -6.5, -8, -4.5, -5, -2, 0, -4.5, -7.5, -8, -8, -10.5, -12, -12, -15, -19, -18.5, -19.5, -22, -19.5,
      -19.5, -23.5, -26.5, -27,
    ],
    { startDb: -29, dbPerOctave: 13 },
  ),
  c4: createPartials(
    [
      -5.5, -5.5, -6, -2, 0, -1.5, -3, -6, -14.5, -17.5, -17.5, -12, -17, -18, -19, -20, -24.5, -24.5, -31.5,
      -33.5, -33.5, -35, -37.5, -37.5,
    ],
    { startDb: -39, dbPerOctave: 11 },
  ),
};

export const TROMBONE_16: Stop = {
  id: 'trombone16',
  displayName: "Trombone 16'",
  footage: "16'",
  hint: 'Big, bold and growly',
  attackMs: 20,
  releaseMs: 22,
  reedAmount: 1,
  levelDb: -2,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: PARTIALS.c2, reinforcementDb: -3 },
    { minMidi: 35, maxMidi: 44, partials: PARTIALS.c2 },
    { minMidi: 45, maxMidi: 54, partials: PARTIALS.c3 },
    { minMidi: 55, maxMidi: 66, partials: PARTIALS.c4 },
    // The measured pedal rank ends here; the trumpet of the same pitch continues it.
    { minMidi: 67, maxMidi: 78, partials: TRUMPET_PARTIALS.c4 },
    { minMidi: 79, maxMidi: 90, partials: TRUMPET_PARTIALS.c5 },
    { minMidi: 91, maxMidi: 96, partials: TRUMPET_PARTIALS.c6 },
  ],
};
