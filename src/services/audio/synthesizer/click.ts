import type { AudioNode } from 'react-native-audio-api';

import { approachValue, holdValue } from './automation';
import type { NodeFactory } from './nodeFactory';

const BEAT = { frequencyHz: 1200, peakGain: 0.3 };
const ACCENT = { frequencyHz: 1800, peakGain: 0.45 };
const ATTACK_TIME_CONSTANT_SECONDS = 0.0003;
const DECAY_DELAY_SECONDS = 0.003;
const DECAY_TIME_CONSTANT_SECONDS = 0.012;

/** The metronome's sound: one persistent oscillator behind a gate. Clicks are scheduled in time order. */
export function createClick(factory: NodeFactory, output: AudioNode) {
  const oscillator = factory.createOscillator();
  const gate = factory.createMonoGain(0);
  oscillator.connect(gate);
  gate.connect(output);
  oscillator.start();

  return {
    schedule(time: number, accent: boolean): void {
      const { frequencyHz, peakGain } = accent ? ACCENT : BEAT;
      holdValue(oscillator.frequency, frequencyHz, time);
      approachValue(gate.gain, peakGain, time, ATTACK_TIME_CONSTANT_SECONDS);
      gate.gain.setTargetAtTime(0, time + DECAY_DELAY_SECONDS, DECAY_TIME_CONSTANT_SECONDS);
    },
    cancelScheduled(): void {
      const { currentTime } = factory.context;
      oscillator.frequency.cancelScheduledValues(currentTime);
      // The cancellation can remove the decay of a click that has just begun.
      approachValue(gate.gain, 0, currentTime, DECAY_TIME_CONSTANT_SECONDS);
    },
    silence(): void {
      holdValue(gate.gain, 0, factory.context.currentTime);
    },
  };
}
