import type { StopId } from '../../../domain/music/stopIds';

export interface SinePartial {
  /** Harmonic number: an integer multiple of the sounding fundamental. */
  ratio: number;
  /** Linear amplitude, relative to the other partials of the register. */
  gain: number;
}

/** A range of keys that share one spectrum. */
export interface Register {
  minMidi: number;
  maxMidi: number;
  partials: readonly SinePartial[];
  /** Power of the harmonics added for small speakers, relative to `partials`. */
  reinforcementDb?: number;
}

export interface Stop {
  id: StopId;
  displayName: string;
  /** A 16' stop sounds one octave below the key. */
  footage: "8'" | "16'" | 'mixed';
  hint: string;
  /** In ascending order, covering every key. */
  registers: readonly Register[];
  /** Time constant of the fundamental's attack when it sounds C4. */
  attackMs: number;
  /** Time constant of the release. */
  releaseMs: number;
  /**
   * 0 is a flue pipe: the upper harmonics speak before the fundamental. The lead shrinks as the value
   * rises; at 1 all harmonics speak together, and the note needs only one oscillator.
   */
  reedAmount: number;
  /** RMS level, relative to the other stops. */
  levelDb: number;
  /** Peak level of the attack noise, relative to the steady tone. Omitted for no chiff. */
  chiffDb?: number;
  /** Tuning difference between the upper ranks, which makes them beat. Omitted for a single rank. */
  rankDetuneCents?: number;
}
