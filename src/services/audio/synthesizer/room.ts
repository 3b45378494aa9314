import type { AudioNode } from 'react-native-audio-api';

import { holdValue } from './automation';
import type { NodeFactory } from './nodeFactory';
import { connectReverb, REVERB_TAIL_SECONDS } from './reverb';

const DRY_GAIN = 0.75;
const WET_GAIN = 0.25;
const UNMUTE_TIME_CONSTANT_SECONDS = 0.05;

/** Mixes the voice bus with its reverb into `output`. */
export function createRoom(factory: NodeFactory, output: AudioNode, hasReverb: boolean) {
  const bus = factory.createMonoGain(1);
  const dry = factory.createMonoGain(DRY_GAIN);
  const wet = factory.createStereoGain(WET_GAIN);
  bus.connect(dry);
  dry.connect(output);
  wet.connect(output);
  if (hasReverb) connectReverb(factory, bus, wet);

  // Native nodes without an active input are not processed, which would cut the reverb tail.
  const silentSource = factory.createConstantSource();
  silentSource.offset.value = 0;
  silentSource.connect(bus);
  silentSource.start();

  return {
    bus,
    /** Mutes the reverb until the sound that entered it by `lastInputTime` has left the delay lines. */
    muteTail(lastInputTime: number): void {
      const { currentTime } = factory.context;
      const tailEndTime = lastInputTime + REVERB_TAIL_SECONDS;
      if (tailEndTime <= currentTime) return;
      holdValue(wet.gain, 0, currentTime);
      wet.gain.setTargetAtTime(WET_GAIN, tailEndTime, UNMUTE_TIME_CONSTANT_SECONDS);
    },
  };
}
