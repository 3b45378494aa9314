import { createPartials } from './partials';
import type { Stop } from './Stop';

const PARTIALS = {
  c2: createPartials([
    -3, 0, -5, -16, -27, -29.5, -32.5, -31.5, -33.5, -37, -38, -38, -40, -41, -46, -55, -53, -53.5, -56.5,
  ]),
  c3: createPartials([
    -3.5, 0, -6.5, -11.5, -24.5, -25, -30.5, -32, -34, -37, -39, -39, -40.5, -48, -47, -55.5, -53.5, -56.5,
    -56,
  ]),
  c4: createPartials([
    0, 0, -11, -17, -24, -26, -28.5, -27.5, -33, -32.5, -34, -38.5, -44.5, -45.5, -50, -55.5,
  ]),
  c5: createPartials([
    -0.5, 0, -13.5, -16, -26.5, -26.5, -33.5, -33.5, -36, -37.5, -41.5, -42, -48, -48, -52, -53.5, -55,
  ]),
  c6: createPartials([0, -0.5, -20.5, -26.5, -27.5, -33, -32.5, -37, -41, -44]),
};

export const PRINCIPAL_8: Stop = {
  id: 'principal8',
  displayName: "Principal 8'",
  footage: "8'",
  hint: 'The classic church voice',
  attackMs: 74,
  releaseMs: 25,
  reedAmount: 0,
  levelDb: 0,
  chiffDb: -25,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: PARTIALS.c2, reinforcementDb: -6 },
    { minMidi: 35, maxMidi: 44, partials: PARTIALS.c2, reinforcementDb: -8 },
    { minMidi: 45, maxMidi: 54, partials: PARTIALS.c3 },
    { minMidi: 55, maxMidi: 66, partials: PARTIALS.c4 },
    { minMidi: 67, maxMidi: 78, partials: PARTIALS.c5 },
    { minMidi: 79, maxMidi: 90, partials: PARTIALS.c6 },
    { minMidi: 91, maxMidi: 96, partials: PARTIALS.c6 },
  ],
};
