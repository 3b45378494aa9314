import { createPartials } from './partials';
import type { Stop } from './Stop';

const PARTIALS = {
  c2: createPartials(
    [
      -5, 0, -8, -4.5, -11, -8, -6.5, -3.5, -13.5, -17, -19.5, -4.5, -17.5, -15, -16.5, -9, -23, -20.5, -22.5,
      -21.5, -20.5, -23, -27, -13,
    ],
    { startDb: -24, dbPerOctave: 16 },
  ),
  c3: createPartials(
    [
      -3, -4, -8.5, 0, -12, -5.5, -7, -2.5, -13.5, -20, -16, -8.5, -20.5, -17, -21, -13.5, -25, -24.5, -33,
      -28.5, -40, -37, -42, -22,
    ],
    { startDb: -32, dbPerOctave: 13 },
  ),
  c4: createPartials(
    [
      -6, 0, -7, -1.5, -14, -6, -14.5, -5.5, -21, -25, -30.5, -13.5, -36, -32, -36.5, -22, -41.5, -29, -38.5,
      -35.5, -40, -42.5, -48.5, -28.5,
    ],
    { startDb: -45, dbPerOctave: 14 },
  ),
  c5: createPartials([
    -7.5, 0, -6.5, -3.5, -14, -9.5, -25.5, -11.5, -24.5, -34.5, -41.5, -21.5, -41.5, -37.5, -41.5, -32.5, -46,
    -38, -58, -44,
  ]),
  c6: createPartials([-7.5, 0, -9, -8.5, -21, -14, -38.5, -28.5, -37.5, -41.5]),
};

export const TUTTI: Stop = {
  id: 'tutti',
  displayName: 'Full Organ (Tutti)',
  footage: 'mixed',
  hint: 'Every pipe at once',
  attackMs: 45,
  releaseMs: 25,
  reedAmount: 0.3,
  levelDb: -1,
  chiffDb: -23,
  rankDetuneCents: 1.5,
  registers: [
    { minMidi: 24, maxMidi: 35, partials: PARTIALS.c2 },
    { minMidi: 36, maxMidi: 47, partials: PARTIALS.c2 },
    { minMidi: 48, maxMidi: 59, partials: PARTIALS.c3 },
    { minMidi: 60, maxMidi: 68, partials: PARTIALS.c4 },
    { minMidi: 69, maxMidi: 78, partials: PARTIALS.c5 },
    { minMidi: 79, maxMidi: 90, partials: PARTIALS.c6 },
    { minMidi: 91, maxMidi: 96, partials: PARTIALS.c6 },
  ],
};
