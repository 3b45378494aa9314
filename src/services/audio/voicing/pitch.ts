import { SEMITONES_PER_OCTAVE } from '../../../domain/music/pitch';
import type { Stop } from '../stops/Stop';

const A4_MIDI = 69;
const A4_HZ = 440;

export function getSoundingMidi(stop: Stop, midi: number): number {
  return stop.footage === "16'" ? midi - SEMITONES_PER_OCTAVE : midi;
}

export function getFundamentalHz(stop: Stop, midi: number): number {
  return A4_HZ * 2 ** ((getSoundingMidi(stop, midi) - A4_MIDI) / SEMITONES_PER_OCTAVE);
}
