import { getKeyMidi } from '../keyboard/keyRange';
import type { StopId } from '../music/stopIds';
import type { NoteEvent } from '../recording/noteEvent';
import type { Settings } from '../settings/settings';

/** A few notes that Pip plays. The stop and the octave default to the player's. */
export interface Phrase {
  /** The keys of each beat. An empty beat prolongs the one before it. */
  beats: readonly (readonly number[])[];
  beatMs: number;
  stopId?: StopId;
  octaveOffset?: number;
}

/** The share of a note's last beat that sounds, so that a repeated note is heard twice. */
const ARTICULATION = 0.85;

export function createPhraseEvents(phrase: Phrase, settings: Settings, layer: number): NoteEvent[] {
  const { beats, beatMs, stopId = settings.stopId, octaveOffset = settings.octaveOffset } = phrase;
  return beats.flatMap((keyIndices, beatIndex) => {
    const nextOnsetIndex = beats.findIndex((keys, index) => index > beatIndex && keys.length > 0);
    const endBeat = (nextOnsetIndex < 0 ? beats.length : nextOnsetIndex) - 1 + ARTICULATION;
    const createEvents = (type: 'on' | 'off', beat: number) =>
      keyIndices.map((keyIndex) => ({
        tMs: Math.round(beat * beatMs),
        type,
        midi: getKeyMidi(keyIndex, octaveOffset),
        stopId,
        layer,
      }));
    return [...createEvents('on', beatIndex), ...createEvents('off', endBeat)];
  });
}
