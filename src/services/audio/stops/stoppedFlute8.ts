import { createPartials } from './partials';
import type { Stop } from './Stop';

export const STOPPED_FLUTE_PARTIALS = {
  c2: createPartials([0, -60, -10.5, -39.5, -19.5, -52, -59, -56.5]),
  // Harmonic 3 is 2.5 dB above the measured level, which a small speaker needs in this register.
  c3: createPartials([0, -54, -10.5, -47.5, -50.5, -50, -60, -60, -60, -57.5]),
  c4: createPartials([0, -40, -15, -36, -32, -42, -57, -51.5, -60, -48]),
  c5: createPartials([0, -36.5, -12.5, -33, -40.5, -36.5, -40.5, -44, -50, -60, -55]),
  c6: createPartials([0, -33.5, -24.5, -37.5, -43.5, -35, -45.5, -59.5, -57]),
};

export const STOPPED_FLUTE_8: Stop = {
  id: 'stoppedFlute8',
  displayName: "Stopped Flute 8'",
  footage: "8'",
  hint: 'Soft, round and hollow',
  attackMs: 65,
  releaseMs: 25,
  reedAmount: 0,
  levelDb: 0.5,
  chiffDb: -20,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: STOPPED_FLUTE_PARTIALS.c2, reinforcementDb: -9 },
    { minMidi: 35, maxMidi: 44, partials: STOPPED_FLUTE_PARTIALS.c2, reinforcementDb: -11 },
    { minMidi: 45, maxMidi: 54, partials: STOPPED_FLUTE_PARTIALS.c3 },
    { minMidi: 55, maxMidi: 66, partials: STOPPED_FLUTE_PARTIALS.c4 },
    { minMidi: 67, maxMidi: 78, partials: STOPPED_FLUTE_PARTIALS.c5 },
    { minMidi: 79, maxMidi: 90, partials: STOPPED_FLUTE_PARTIALS.c6 },
    { minMidi: 91, maxMidi: 96, partials: STOPPED_FLUTE_PARTIALS.c6 },
  ],
};
