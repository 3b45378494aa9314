import { createPartials } from './partials';
import type { Stop } from './Stop';

const PARTIALS = {
  c3: createPartials([0, -8, -14.5, -26.5, -38.5, -36.5, -39, -37, -44.5, -52, -48.5]),
  c4: createPartials([0, -9, -16.5, -28, -37.5, -35, -39.5, -37, -46.5, -52.5, -49]),
  c5: createPartials([
    -1, 0, -16.5, -19.5, -27, -33, -38.5, -45.5, -51, -54.5, -51, -56.5, -57.5, -53.5, -55, -60, -59.5, -59,
  ]),
  c6: createPartials([0, -7, -24, -33, -36, -35.5, -42.5, -46.5, -51]),
};

export const FLUTE_8: Stop = {
  id: 'flute8',
  displayName: "Flute 8'",
  footage: "8'",
  hint: 'Warm and singing',
  attackMs: 72,
  releaseMs: 25,
  reedAmount: 0,
  levelDb: 0.5,
  chiffDb: -28,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: PARTIALS.c3, reinforcementDb: -7 },
    { minMidi: 35, maxMidi: 44, partials: PARTIALS.c3, reinforcementDb: -8 },
    { minMidi: 45, maxMidi: 54, partials: PARTIALS.c3 },
    { minMidi: 55, maxMidi: 66, partials: PARTIALS.c4 },
    { minMidi: 67, maxMidi: 78, partials: PARTIALS.c5 },
    { minMidi: 79, maxMidi: 90, partials: PARTIALS.c6 },
    { minMidi: 91, maxMidi: 96, partials: PARTIALS.c6 },
  ],
};
