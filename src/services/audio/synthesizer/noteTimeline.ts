import type { Voicing } from '../voicing/getVoicing';
import type { ClockReading } from './clock';
import { getSilenceTime } from './envelopeGate';
import { getTiming, scheduleEnvelopes, type Note } from './note';
import { limitOscillators, limitPolyphony } from './polyphony';
import type { VoicePool } from './voicePool';

function isFinished(note: Note, { currentTime, earliestTime }: ClockReading): boolean {
  return note.voice
    ? getSilenceTime(getTiming(note)) <= currentTime
    : Math.min(note.offTime, note.stealTime) < earliestTime;
}

function releaseNote(note: Note, offTime: number): void {
  note.offTime = offTime;
  scheduleEnvelopes(note, offTime);
}

/** Tracks every note from its scheduling to the end of its release. `commit` must follow each change. */
export function createNoteTimeline(voicePool: VoicePool) {
  /** Ordered by `onTime`, then by arrival. */
  let notes: Note[] = [];
  let lastSoundTime = -Infinity;

  function removeNotes(shouldRemove: (note: Note) => boolean, currentTime: number): void {
    if (notes.length > 0) lastSoundTime = currentTime;
    const removedNotes = notes.filter(shouldRemove);
    if (removedNotes.length === 0) return;
    for (const note of removedNotes) voicePool.freeVoice(note, currentTime);
    notes = notes.filter((note) => !removedNotes.includes(note));
  }

  function endNote(midi: number, layer: number, offTime: number): void {
    const heldNote = notes.find(
      (note) => note.midi === midi && note.layer === layer && note.offTime === Infinity,
    );
    if (heldNote) releaseNote(heldNote, offTime);
  }

  return {
    endNote,

    addNote(midi: number, layer: number, voicing: Voicing, onTime: number): void {
      endNote(midi, layer, onTime);
      const index = notes.findLastIndex((note) => note.onTime <= onTime) + 1;
      notes.splice(index, 0, {
        midi,
        layer,
        voicing: limitOscillators(voicing, notes, onTime),
        onTime,
        onsetTime: onTime,
        offTime: Infinity,
        stealTime: Infinity,
        reclaimTime: Infinity,
      });
    },

    cancelLayer(layer: number, { currentTime, earliestTime }: ClockReading): void {
      removeNotes(
        (note) => note.layer === layer && (!note.voice || note.onsetTime >= earliestTime),
        currentTime,
      );
      for (const note of notes) {
        if (note.layer === layer && note.offTime > earliestTime) releaseNote(note, earliestTime);
      }
    },

    /** Cuts every note without a fade. */
    clear(currentTime: number): void {
      removeNotes(() => true, currentTime);
    },

    /** Frees the voices that have fallen silent, applies the polyphony limit and starts the waiting notes. */
    commit(clock: ClockReading): void {
      removeNotes((note) => isFinished(note, clock), clock.currentTime);
      for (const note of notes) note.voice?.closeDecayedChiff(note.onsetTime, clock.currentTime);
      limitPolyphony(notes, clock.earliestTime);
      voicePool.assignVoices(notes, clock);
    },

    getLastSoundTime: () => lastSoundTime,
  };
}
