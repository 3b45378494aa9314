import type { AudioNode } from 'react-native-audio-api';

import { createRange } from '../../../domain/math';
import { convertDbToGain } from '../decibels';
import type { NodeFactory } from './nodeFactory';

/** The sum of all delays: the output is silent this long after the input. */
export const REVERB_TAIL_SECONDS = 2;

const STAGE_COUNT = 13;
const DELAY_RATIO = 1.71;
const DECAY_DB_PER_SECOND = 35;
const DAMPED_STAGE_COUNT = 4;
const DAMPING_HZ = 4500;
const DAMPING_DB_PER_SECOND = 24;
/** A native delay truncates to whole frames in single precision; without a margin its length jitters. */
const DELAY_MARGIN_FRAMES = 0.05;
const RENDER_QUANTUM_FRAMES = 128;

/** Longest first; the reverse order makes left equal minus right, which cancels on a mono speaker. */
function getStageDelays(): number[] {
  const weights = createRange(STAGE_COUNT).map((index) => DELAY_RATIO ** -index);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => (REVERB_TAIL_SECONDS * weight) / totalWeight);
}

function connectSources(sources: readonly AudioNode[], destination: AudioNode): AudioNode {
  for (const source of sources) source.connect(destination);
  return destination;
}

function createWholeFrameDelay(factory: NodeFactory, delaySeconds: number): AudioNode {
  const { sampleRate } = factory.context;
  const frameCount = Math.round(delaySeconds * sampleRate);
  return factory.createDelay({
    delayTime: (frameCount + DELAY_MARGIN_FRAMES) / sampleRate,
    // The native buffer must exceed the delay by a render quantum.
    maxDelayTime: (frameCount + 2 * RENDER_QUANTUM_FRAMES) / sampleRate,
  });
}

function createDamping(factory: NodeFactory, delaySeconds: number): AudioNode {
  const gain = -DAMPING_DB_PER_SECOND * delaySeconds;
  return factory.createFilter({ type: 'highshelf', frequency: DAMPING_HZ, gain });
}

/**
 * Connects mono `input` to stereo `output` through a reverb of unit power gain per channel.
 * Each stage forms the sum and the difference of one signal and a delayed copy of the other, which doubles
 * the echo count. It is feed-forward because native delay feedback yields one echo, and the native
 * convolver blocks the audio thread.
 */
export function connectReverb(factory: NodeFactory, input: AudioNode, output: AudioNode): void {
  let sumTerms = [input];
  let differenceTerms = [input];
  let powerGain = 1;

  for (const [index, delaySeconds] of getStageDelays().entries()) {
    // Amplifying the direct branch equals attenuating the delayed one, and saves a node per stage.
    const directGain = convertDbToGain(DECAY_DB_PER_SECOND * delaySeconds);
    const direct = connectSources(sumTerms, factory.createMonoGain(directGain));
    const delay = connectSources(differenceTerms, createWholeFrameDelay(factory, delaySeconds));
    const delayed =
      index < DAMPED_STAGE_COUNT ? connectSources([delay], createDamping(factory, delaySeconds)) : delay;
    sumTerms = [direct, delayed];
    differenceTerms = [direct, connectSources([delayed], factory.createMonoGain(-1))];
    powerGain *= 1 + directGain ** 2;
  }

  const connectChannel = (terms: readonly AudioNode[], pan: number) => {
    const normalized = connectSources(terms, factory.createMonoGain(1 / Math.sqrt(powerGain)));
    connectSources([normalized], factory.createPanner(pan)).connect(output);
  };
  connectChannel(sumTerms, -1);
  connectChannel(differenceTerms, 1);
}
