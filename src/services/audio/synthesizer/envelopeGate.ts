import type { AudioNode } from 'react-native-audio-api';

import type { Envelope } from '../voicing/getVoicing';
import { holdValue } from './automation';
import type { NodeFactory } from './nodeFactory';

/** A stolen voice falls by 35 dB in 10 ms. */
const FADE_TIME_CONSTANT_SECONDS = 0.0025;
/** An exponential fall reaches -70 dB after this many time constants. */
const TIME_CONSTANTS_TO_SILENCE = 8;

/** Audio-clock times; one that is not known yet is `Infinity`. */
export interface EnvelopeTiming {
  onsetTime: number;
  releaseTime: number;
  /** Time constant of the release. */
  releaseSeconds: number;
  fadeTime: number;
}

export function getSilenceTime({ releaseTime, releaseSeconds, fadeTime }: EnvelopeTiming): number {
  return Math.min(
    releaseTime + TIME_CONSTANTS_TO_SILENCE * releaseSeconds,
    fadeTime + TIME_CONSTANTS_TO_SILENCE * FADE_TIME_CONSTANT_SECONDS,
  );
}

/** Applies an envelope to `source`. It is connected to `output` only while open, so a closed gate costs no CPU. */
export function createEnvelopeGate(factory: NodeFactory, source: AudioNode, output: AudioNode) {
  const node = factory.createMonoGain(0);
  source.connect(node);
  let envelope: Envelope | undefined;

  function close(currentTime: number): void {
    if (!envelope) return;
    envelope = undefined;
    holdValue(node.gain, 0, currentTime);
    node.disconnect();
  }

  return {
    open(nextEnvelope: Envelope): void {
      envelope = nextEnvelope;
      node.connect(output);
    },

    /** Rewrites the automation from `fromTime` on: a native event fixes its start value when it is added. */
    schedule({ onsetTime, releaseTime, releaseSeconds, fadeTime }: EnvelopeTiming, fromTime: number): void {
      if (!envelope) return;
      const { peakGain, attackSeconds, decay } = envelope;
      const sustainEndTime = Math.min(releaseTime, fadeTime);
      const addSegment = (target: number, time: number, timeConstant: number, endTime: number) => {
        if (time >= fromTime && time < endTime) node.gain.setTargetAtTime(target, time, timeConstant);
      };
      node.gain.cancelScheduledValues(fromTime);
      addSegment(peakGain, onsetTime, attackSeconds, sustainEndTime);
      if (decay) addSegment(0, onsetTime + decay.delaySeconds, decay.timeConstantSeconds, sustainEndTime);
      addSegment(0, releaseTime, releaseSeconds, fadeTime);
      addSegment(0, fadeTime, FADE_TIME_CONSTANT_SECONDS, Infinity);
    },

    closeIfDecayed(onsetTime: number, currentTime: number): void {
      if (!envelope?.decay) return;
      const { delaySeconds, timeConstantSeconds } = envelope.decay;
      const silenceTime = onsetTime + delaySeconds + TIME_CONSTANTS_TO_SILENCE * timeConstantSeconds;
      if (silenceTime <= currentTime) close(currentTime);
    },

    close,
  };
}
