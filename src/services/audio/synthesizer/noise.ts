import type { AudioNode } from 'react-native-audio-api';

import type { NodeFactory } from './nodeFactory';

const LOOP_SECONDS = 0.5;
/** The native createBuffer() throws above this rate, but a context takes any rate of the output device. */
const MAX_BUFFER_SAMPLE_RATE = 96_000;
const CENTER_HZ = 1400;
const QUALITY_FACTOR = 0.9;
// The Lehmer generator: a fixed sequence makes renders repeatable.
const LEHMER_MULTIPLIER = 48_271;
const LEHMER_MODULUS = 2 ** 31 - 1;
const UNIFORM_NOISE_POWER = 1 / 3;

function createWhiteNoise(frameCount: number): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(frameCount);
  let state = 1;
  for (let index = 0; index < frameCount; index++) {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    samples[index] = (2 * state) / LEHMER_MODULUS - 1;
  }
  return samples;
}

/** Band-limited noise at an RMS level near 1, shared by the chiff of every voice. */
export function createNoise(factory: NodeFactory): AudioNode {
  const { sampleRate } = factory.context;
  const frameCount = Math.round(LOOP_SECONDS * sampleRate);
  const buffer = factory.context.createBuffer(1, frameCount, Math.min(sampleRate, MAX_BUFFER_SAMPLE_RATE));
  buffer.copyToChannel(createWhiteNoise(frameCount), 0);

  const source = factory.createBufferSource();
  source.buffer = buffer;
  // The native constructor ignores its `loop` option.
  source.loop = true;

  const passedPowerShare = (Math.PI * CENTER_HZ) / QUALITY_FACTOR / sampleRate;
  const level = factory.createMonoGain(1 / Math.sqrt(UNIFORM_NOISE_POWER * passedPowerShare));
  const filter = factory.createFilter({ type: 'bandpass', frequency: CENTER_HZ, Q: QUALITY_FACTOR });
  source.connect(level);
  level.connect(filter);
  source.start();
  return filter;
}
