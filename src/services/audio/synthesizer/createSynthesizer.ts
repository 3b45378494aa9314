import type { BaseAudioContext } from 'react-native-audio-api';

import type { GraphConstructors } from '../audioApi';
import type { Register, Stop } from '../stops/Stop';
import { getVoicing } from '../voicing/getVoicing';
import { createWaveCache } from '../voicing/waveCache';
import { createClick } from './click';
import { getEventTime, readClock } from './clock';
import { createNodeFactory } from './nodeFactory';
import { createNoteTimeline } from './noteTimeline';
import { createOutput } from './output';
import { createRoom } from './room';
import { createVoicePool } from './voicePool';

export const UPDATE_INTERVAL_MS = 25;

/** The middle key of the keyboard at its default octave. */
const CENTER_MIDI = 60;

export interface SynthesizerOptions {
  volume: number;
  hasReverb: boolean;
}

export type Synthesizer = ReturnType<typeof createSynthesizer>;

function getDistanceFromCenter({ minMidi, maxMidi }: Register): number {
  return Math.abs((minMidi + maxMidi) / 2 - CENTER_MIDI);
}

/** Builds the whole audio graph on `context`. It ignores the context's state, so it also renders offline. */
export function createSynthesizer(
  constructors: GraphConstructors,
  context: BaseAudioContext,
  { volume, hasReverb }: SynthesizerOptions,
) {
  const factory = createNodeFactory(constructors, context);
  const output = createOutput(factory, volume);
  const room = createRoom(factory, output.input, hasReverb);
  const click = createClick(factory, output.input);
  const timeline = createNoteTimeline(createVoicePool(factory, room.bus));
  const waveCache = createWaveCache(factory);
  let preparationQueue: { stop: Stop; register: Register }[] = [];

  return {
    noteOn(midi: number, stop: Stop, layer: number, time?: number): void {
      // Before the clock is read, since the first note of a register builds its waves.
      const voicing = getVoicing(stop, midi, waveCache);
      const clock = readClock(context);
      timeline.addNote(midi, layer, voicing, getEventTime(clock, time));
      timeline.commit(clock);
    },

    noteOff(midi: number, layer: number, time?: number): void {
      const clock = readClock(context);
      timeline.endNote(midi, layer, getEventTime(clock, time));
      timeline.commit(clock);
    },

    cancelLayer(layer: number): void {
      const clock = readClock(context);
      timeline.cancelLayer(layer, clock);
      timeline.commit(clock);
    },

    /** Queues the registers of `stop`; each `update` builds the waves of one. */
    prepareStop(stop: Stop): void {
      preparationQueue = [...stop.registers]
        .sort((left, right) => getDistanceFromCenter(left) - getDistanceFromCenter(right))
        .map((register) => ({ stop, register }));
    },

    setVolume(nextVolume: number): void {
      output.setVolume(nextVolume, getEventTime(readClock(context)));
    },

    clickAt(time: number, accent: boolean): void {
      click.schedule(getEventTime(readClock(context), time), accent);
    },

    cancelClicks: click.cancelScheduled,

    /** Cuts notes, clicks and the reverb tail at once, so that nothing is left to sound after a suspension. */
    silence(): void {
      timeline.clear(context.currentTime);
      click.silence();
      room.muteTail(timeline.getLastSoundTime());
    },

    /** To be called every `UPDATE_INTERVAL_MS`. */
    update(): void {
      timeline.commit(readClock(context));
      const preparation = preparationQueue.shift();
      if (preparation) waveCache.getWaveforms(preparation.stop, preparation.register);
    },
  };
}
