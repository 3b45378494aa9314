import type { PeriodicWave } from 'react-native-audio-api';

import { SEMITONES_PER_OCTAVE } from '../../../domain/music/pitch';
import { convertDbToGain } from '../decibels';
import type { Register, Stop } from '../stops/Stop';
import { getFundamentalHz, getSoundingMidi } from './pitch';
import type { WaveCache, Waveform } from './waveCache';

const C4_MIDI = 60;
const CENTS_PER_OCTAVE = 1200;
/** RMS level on the bus of a stop whose `levelDb` is 0. */
const NOTE_LEVEL_DB = -18;
/** Offsets the ear's rising sensitivity above C4. */
const TREBLE_DB_PER_OCTAVE = -1.5;
const CHIFF_TREBLE_DB_PER_OCTAVE = -6;
const ATTACK_FACTOR_PER_OCTAVE = 0.8;
/** A real bass pipe is slower, but would feel like a late key. */
const MAX_ATTACK_SECONDS = 0.12;
/** Attack time constant of a flue pipe's upper harmonics, relative to its fundamental's. */
const FLUE_UPPER_ATTACK_FACTOR = 0.38;
const CHIFF_ATTACK_SECONDS = 0.006;
const CHIFF_DECAY = { delaySeconds: 0.02, timeConstantSeconds: 0.055 };

export interface Envelope {
  peakGain: number;
  /** Time constant of the rise to `peakGain`. */
  attackSeconds: number;
  /** A fall to silence while the key is still held. */
  decay?: { delaySeconds: number; timeConstantSeconds: number };
}

export interface Tone {
  wave: PeriodicWave;
  frequencyHz: number;
  envelope: Envelope;
}

export interface Voicing {
  base: Tone;
  upper?: Tone;
  /** `upper` only adds beating: `base` has every harmonic. */
  isUpperOptional: boolean;
  chiff?: Envelope;
  /** Time constant of the release. */
  releaseSeconds: number;
}

function getRegister(stop: Stop, midi: number): Register {
  const register = stop.registers.find(({ minMidi, maxMidi }) => midi >= minMidi && midi <= maxMidi);
  if (!register) throw new RangeError(`stop ${stop.id} has no register for midi ${midi}`);
  return register;
}

/** Turns a stop and a key into waves and envelopes. */
export function getVoicing(stop: Stop, midi: number, waveCache: WaveCache): Voicing {
  const { base, upper } = waveCache.getWaveforms(stop, getRegister(stop, midi));
  const octavesFromC4 = (getSoundingMidi(stop, midi) - C4_MIDI) / SEMITONES_PER_OCTAVE;
  const trebleOctaves = Math.max(0, octavesFromC4);
  const levelDb = NOTE_LEVEL_DB + stop.levelDb + TREBLE_DB_PER_OCTAVE * trebleOctaves;
  const attackSeconds = Math.min(
    MAX_ATTACK_SECONDS,
    (stop.attackMs / 1000) * ATTACK_FACTOR_PER_OCTAVE ** octavesFromC4,
  );
  const upperAttackFactor = FLUE_UPPER_ATTACK_FACTOR + (1 - FLUE_UPPER_ATTACK_FACTOR) * stop.reedAmount;

  const createTone = ({ wave, gain }: Waveform, attackFactor: number, detuneCents = 0): Tone => ({
    wave,
    frequencyHz: getFundamentalHz(stop, midi) * 2 ** (detuneCents / CENTS_PER_OCTAVE),
    envelope: { peakGain: gain * convertDbToGain(levelDb), attackSeconds: attackSeconds * attackFactor },
  });
  const createChiff = (chiffDb: number): Envelope => ({
    peakGain: convertDbToGain(levelDb + chiffDb + CHIFF_TREBLE_DB_PER_OCTAVE * trebleOctaves),
    attackSeconds: CHIFF_ATTACK_SECONDS,
    decay: CHIFF_DECAY,
  });

  return {
    base: createTone(base, 1),
    upper: upper && createTone(upper, upperAttackFactor, stop.rankDetuneCents),
    isUpperOptional: stop.rankDetuneCents !== undefined,
    chiff: stop.chiffDb === undefined ? undefined : createChiff(stop.chiffDb),
    releaseSeconds: stop.releaseMs / 1000,
  };
}
