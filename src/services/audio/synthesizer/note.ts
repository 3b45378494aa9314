import type { Voicing } from '../voicing/getVoicing';
import type { EnvelopeTiming } from './envelopeGate';
import type { Voice } from './voice';

/** A key that goes down and up within one touch frame of a glissando still sounds. */
const MIN_NOTE_SECONDS = 0.02;

/** A scheduled, held or releasing note. A time that is not known yet is `Infinity`. */
export interface Note {
  readonly midi: number;
  readonly layer: number;
  readonly voicing: Voicing;
  readonly onTime: number;
  offTime: number;
  /** When a newer note takes this one's share of the polyphony. */
  stealTime: number;
  /** When the release is cut short because another note waits for the voice. */
  reclaimTime: number;
  /** Later than `onTime` if the note had to wait for a voice. */
  onsetTime: number;
  voice?: Voice;
}

export function getTiming({ onsetTime, offTime, stealTime, reclaimTime, voicing }: Note): EnvelopeTiming {
  return {
    onsetTime,
    releaseTime: Math.max(offTime, onsetTime + MIN_NOTE_SECONDS),
    releaseSeconds: voicing.releaseSeconds,
    fadeTime: Math.min(stealTime, reclaimTime),
  };
}

/** `fromTime` is the first time that changed: the native library drops calls beyond 1,024 per audio callback. */
export function scheduleEnvelopes(note: Note, fromTime: number): void {
  note.voice?.schedule(getTiming(note), fromTime);
}
