import type { PeriodicWave } from 'react-native-audio-api';

import type { Register, SinePartial, Stop } from '../stops/Stop';
import type { NodeFactory } from '../synthesizer/nodeFactory';
import { getSpectrum, scalePartials } from './spectrum';

const MIN_DETUNED_RATIO = 3;
/** The detuned share of an upper partial's power; it sets the depth of the beating. */
const DETUNED_POWER_SHARE = 0.15;
/** Phases of `ratio² × step` spread a period's energy, which lowers the peak at an equal RMS level. */
const PHASE_STEP_RADIANS = Math.PI * (Math.sqrt(5) - 2);

export interface Waveform {
  wave: PeriodicWave;
  gain: number;
}

/** Together the waveforms have an RMS level of 1. */
interface RegisterWaveforms {
  /** Holds the fundamental. */
  base: Waveform;
  /** Harmonics that speak earlier than `base` or beat against it. */
  upper?: Waveform;
}

export type WaveCache = ReturnType<typeof createWaveCache>;

function createWave(factory: NodeFactory, partials: readonly SinePartial[], phaseOffset = 0): PeriodicWave {
  const length = Math.max(1, ...partials.map(({ ratio }) => ratio)) + 1;
  const real = new Float32Array(length);
  const imag = new Float32Array(length);
  for (const { ratio, gain } of partials) {
    const phase = ratio ** 2 * PHASE_STEP_RADIANS + phaseOffset;
    real[ratio] = gain * Math.sin(phase);
    imag[ratio] = gain * Math.cos(phase);
  }
  return factory.createWave(real, imag);
}

/** A native wave takes 590 KB and about 1 ms to build, so a register's waves are built once, on first use. */
export function createWaveCache(factory: NodeFactory) {
  const sineWave = createWave(factory, [{ ratio: 1, gain: 1 }]);
  const waveformsByRegister = new Map<Register, RegisterWaveforms>();

  function splitIntoRanks(spectrum: readonly SinePartial[]): RegisterWaveforms {
    const lowerPartials = spectrum.filter(({ ratio }) => ratio < MIN_DETUNED_RATIO);
    const upperPartials = spectrum.filter(({ ratio }) => ratio >= MIN_DETUNED_RATIO);
    const tunedPartials = scalePartials(upperPartials, Math.sqrt(1 - DETUNED_POWER_SHARE));
    return {
      base: { wave: createWave(factory, [...lowerPartials, ...tunedPartials]), gain: 1 },
      upper: { wave: createWave(factory, upperPartials, Math.PI / 2), gain: Math.sqrt(DETUNED_POWER_SHARE) },
    };
  }

  function splitOffFundamental(spectrum: readonly SinePartial[]): RegisterWaveforms {
    const overtones = spectrum.filter(({ ratio }) => ratio > 1);
    return {
      base: { wave: sineWave, gain: spectrum.find(({ ratio }) => ratio === 1)?.gain ?? 0 },
      upper: { wave: createWave(factory, overtones), gain: 1 },
    };
  }

  function createWaveforms(stop: Stop, register: Register): RegisterWaveforms {
    const spectrum = getSpectrum(stop, register);
    if (stop.rankDetuneCents !== undefined) return splitIntoRanks(spectrum);
    if (stop.reedAmount < 1) return splitOffFundamental(spectrum);
    return { base: { wave: createWave(factory, spectrum), gain: 1 } };
  }

  return {
    getWaveforms(stop: Stop, register: Register): RegisterWaveforms {
      const waveforms = waveformsByRegister.get(register) ?? createWaveforms(stop, register);
      waveformsByRegister.set(register, waveforms);
      return waveforms;
    },
  };
}
