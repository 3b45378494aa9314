import type { AudioNode } from 'react-native-audio-api';

import type { Tone, Voicing } from '../voicing/getVoicing';
import { holdValue } from './automation';
import { createEnvelopeGate, type EnvelopeTiming } from './envelopeGate';
import type { NodeFactory } from './nodeFactory';

export type Voice = ReturnType<typeof createVoice>;

function createToneGenerator(factory: NodeFactory, output: AudioNode) {
  const oscillator = factory.createOscillator();
  const gate = createEnvelopeGate(factory, oscillator, output);
  let isStarted = false;

  return {
    gate,
    open({ wave, frequencyHz, envelope }: Tone, currentTime: number): void {
      oscillator.setPeriodicWave(wave);
      holdValue(oscillator.frequency, frequencyHz, currentTime);
      // Never stopped: a finished native source holds memory and audio-thread time until garbage collection.
      if (!isStarted) oscillator.start();
      isStarted = true;
      gate.open(envelope);
    },
  };
}

/** The reusable nodes of one note: two oscillators and a share of `noise`, each behind its own envelope. */
export function createVoice(factory: NodeFactory, noise: AudioNode, output: AudioNode) {
  const base = createToneGenerator(factory, output);
  const upper = createToneGenerator(factory, output);
  const chiffGate = createEnvelopeGate(factory, noise, output);
  const gates = [base.gate, upper.gate, chiffGate];

  return {
    /** The voice must be silent, because a change of wave cannot be scheduled. */
    open(voicing: Voicing, currentTime: number): void {
      base.open(voicing.base, currentTime);
      if (voicing.upper) upper.open(voicing.upper, currentTime);
      if (voicing.chiff) chiffGate.open(voicing.chiff);
    },
    schedule(timing: EnvelopeTiming, fromTime: number): void {
      for (const gate of gates) gate.schedule(timing, fromTime);
    },
    closeDecayedChiff: chiffGate.closeIfDecayed,
    close(currentTime: number): void {
      for (const gate of gates) gate.close(currentTime);
    },
  };
}
