import type { AudioNode } from 'react-native-audio-api';

import { createRange } from '../../../domain/math';
import type { ClockReading } from './clock';
import type { NodeFactory } from './nodeFactory';
import { createNoise } from './noise';
import { getTiming, scheduleEnvelopes, type Note } from './note';
import { createVoice } from './voice';

/** 16 held notes, and as many releasing or scheduled ones. */
const VOICE_COUNT = 32;

export type VoicePool = ReturnType<typeof createVoicePool>;

/** A note that has not begun is silent, so its voice can be reassigned to an earlier or a longer note. */
function findPreemptibleNote(
  notes: readonly Note[],
  waitingNote: Note,
  earliestTime: number,
): Note | undefined {
  return notes.findLast(
    ({ voice, onsetTime, onTime, offTime }) =>
      voice &&
      onsetTime >= earliestTime &&
      (onTime > waitingNote.onTime || (onTime === waitingNote.onTime && offTime < waitingNote.offTime)),
  );
}

/** Cuts the earliest releases short until one voice is being freed for each waiting note. */
function reclaimVoices(notes: readonly Note[], earliestTime: number): void {
  const waitingCount = notes.filter(({ voice }) => !voice).length;
  if (waitingCount === 0) return;
  const releasedNotes = notes
    .filter(({ voice, offTime }) => voice && offTime < Infinity)
    .sort((left, right) => left.offTime - right.offTime);
  for (const note of releasedNotes.slice(0, waitingCount)) {
    if (note.reclaimTime < Infinity) continue;
    note.reclaimTime = Math.max(earliestTime, getTiming(note).releaseTime);
    scheduleEnvelopes(note, note.reclaimTime);
  }
}

/** A fixed set of voices: no node is created after this call. */
export function createVoicePool(factory: NodeFactory, output: AudioNode) {
  const noise = createNoise(factory);
  const freeVoices = createRange(VOICE_COUNT).map(() => createVoice(factory, noise, output));

  function freeVoice(note: Note, currentTime: number): void {
    if (!note.voice) return;
    note.voice.close(currentTime);
    freeVoices.push(note.voice);
    note.voice = undefined;
  }

  function assignVoice(
    notes: readonly Note[],
    note: Note,
    { currentTime, earliestTime }: ClockReading,
  ): void {
    const preemptedNote =
      freeVoices.length === 0 ? findPreemptibleNote(notes, note, earliestTime) : undefined;
    if (preemptedNote) freeVoice(preemptedNote, currentTime);
    note.voice = freeVoices.pop();
    if (!note.voice) return;
    note.onsetTime = Math.max(note.onTime, earliestTime);
    note.reclaimTime = Infinity;
    note.voice.open(note.voicing, currentTime);
    scheduleEnvelopes(note, earliestTime);
  }

  return {
    freeVoice,
    /** Gives a voice to each note without one. A note that finds none waits for a later call. */
    assignVoices(notes: readonly Note[], clock: ClockReading): void {
      for (const note of notes) {
        if (!note.voice) assignVoice(notes, note, clock);
      }
      reclaimVoices(notes, clock.earliestTime);
    },
  };
}
