import { createPartials } from './partials';
import type { Stop } from './Stop';
import { STOPPED_FLUTE_PARTIALS } from './stoppedFlute8';

const PARTIALS = {
  c2: createPartials([0, -53, -3.5, -48, -26.5, -51, -53.5, -50.5, -52, -52.5, -59.5, -51.5, -60, -53]),
  c3: createPartials([0, -52.5, -15.5, -41, -34, -39, -60, -57.5]),
  c4: createPartials([0, -41.5, -20, -42.5, -58.5, -51.5, -60, -52]),
};

export const SUB_BASS_16: Stop = {
  id: 'subBass16',
  displayName: "Sub Bass 16'",
  footage: "16'",
  hint: "Deep as a giant's hum",
  attackMs: 65,
  releaseMs: 30,
  reedAmount: 0,
  levelDb: 1,
  chiffDb: -16,
  registers: [
    { minMidi: 24, maxMidi: 34, partials: PARTIALS.c2, reinforcementDb: -9 },
    { minMidi: 35, maxMidi: 44, partials: PARTIALS.c2, reinforcementDb: -9 },
    { minMidi: 45, maxMidi: 54, partials: PARTIALS.c3, reinforcementDb: -9 },
    { minMidi: 55, maxMidi: 66, partials: PARTIALS.c4, reinforcementDb: -7 },
    // The measured pedal rank ends here; the stopped flute of the same pitch continues it.
    { minMidi: 67, maxMidi: 78, partials: STOPPED_FLUTE_PARTIALS.c4 },
    { minMidi: 79, maxMidi: 90, partials: STOPPED_FLUTE_PARTIALS.c5 },
    { minMidi: 91, maxMidi: 96, partials: STOPPED_FLUTE_PARTIALS.c6 },
  ],
};
