import { approachValue } from './automation';
import type { NodeFactory } from './nodeFactory';

/** The soft clip leaves samples up to this magnitude unchanged. */
export const SOFT_CLIP_THRESHOLD = 0.75;

const SOFT_CLIP_CEILING = 0.98;
/** A curve spans inputs of -1..1, so the signal is divided by this and the curve multiplies it back. */
const SOFT_CLIP_INPUT_RANGE = 2;
/** Odd, so that one point maps silence to exactly 0. */
const CURVE_LENGTH = 1025;
/** Makes loudness roughly proportional to the slider's position. */
const VOLUME_EXPONENT = 1.5;
const VOLUME_TIME_CONSTANT_SECONDS = 0.02;

function applySoftClip(sample: number): number {
  const excess = Math.abs(sample) - SOFT_CLIP_THRESHOLD;
  if (excess <= 0) return sample;
  const kneeHeight = SOFT_CLIP_CEILING - SOFT_CLIP_THRESHOLD;
  return Math.sign(sample) * (SOFT_CLIP_THRESHOLD + kneeHeight * Math.tanh(excess / kneeHeight));
}

function getVolumeGain(volume: number): number {
  return volume ** VOLUME_EXPONENT / SOFT_CLIP_INPUT_RANGE;
}

/** Volume, then a soft clip: the native destination rescales blocks above 1.0, which crackles. */
export function createOutput(factory: NodeFactory, initialVolume: number) {
  const input = factory.createStereoGain(getVolumeGain(initialVolume));
  const softClip = factory.createWaveShaper();
  softClip.curve = Float32Array.from({ length: CURVE_LENGTH }, (_, index) =>
    applySoftClip(SOFT_CLIP_INPUT_RANGE * ((2 * index) / (CURVE_LENGTH - 1) - 1)),
  );
  input.connect(softClip);
  softClip.connect(factory.context.destination);

  return {
    input,
    setVolume(volume: number, time: number): void {
      approachValue(input.gain, getVolumeGain(volume), time, VOLUME_TIME_CONSTANT_SECONDS);
    },
  };
}
