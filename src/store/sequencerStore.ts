import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEventCursor } from '../domain/recording/eventCursor';
import type { NoteEvent } from '../domain/recording/noteEvent';
import type { AudioEngine } from '../services/audio/AudioEngine';
import type { LookaheadScheduler, SchedulerTask } from '../services/scheduling/lookaheadScheduler';

interface Sequence {
  /** One time-ordered list per layer. */
  tracks: readonly (readonly NoteEvent[])[];
  /** The audio-clock time, in seconds, of the sequence's position 0. */
  originTime: number;
  /** Playback begins here, with the notes that sound at this position. */
  startMs: number;
  endMs: number;
}

export interface SequencerState {
  isPlaying: boolean;
  soundingNotes: ReadonlySet<number>;
  /** Replaces the sequence that is playing. */
  playSequence(sequence: Sequence): void;
  stopSequence(): void;
}

export type SequencerStore = StoreApi<SequencerState>;

/** Plays a recording or one of Pip's demonstrations on the audio clock. */
export function createSequencerStore(engine: AudioEngine, scheduler: LookaheadScheduler): SequencerStore {
  let stopCurrentSequence: (() => void) | undefined;

  function scheduleEvent({ type, midi, stopId, layer }: NoteEvent, time: number) {
    if (type === 'on') engine.noteOn(midi, stopId, layer, time);
    else if (type === 'off') engine.noteOff(midi, layer, time);
    else engine.setStop(stopId);
  }

  return createStore<SequencerState>((set, get) => ({
    isPlaying: false,
    soundingNotes: new Set(),

    playSequence({ tracks, originTime, startMs, endMs }) {
      get().stopSequence();
      const getPositionMs = (time: number) => (time - originTime) * 1000;
      const audioCursor = createEventCursor(tracks);
      const displayCursor = createEventCursor(tracks);
      const cancelLayers = () => tracks.forEach(([event]) => event && engine.cancelLayer(event.layer));
      let scheduledUntilMs = -Infinity;

      const task: SchedulerTask = (now, horizon) => {
        const positionMs = getPositionMs(now);
        if (positionMs >= endMs) return get().stopSequence();

        // At the start and after a stall, only the notes that still sound are played.
        if (scheduledUntilMs < positionMs) {
          const resumeMs = Math.max(startMs, positionMs);
          cancelLayers();
          audioCursor.advanceTo(resumeMs);
          audioCursor
            .getSoundingNotes()
            .forEach((event) => scheduleEvent(event, originTime + resumeMs / 1000));
        }
        const dueEvents: NoteEvent[] = [];
        scheduledUntilMs = getPositionMs(horizon);
        audioCursor.advanceTo(scheduledUntilMs, (event) => dueEvents.push(event));
        dueEvents.sort((left, right) => left.tMs - right.tMs);
        dueEvents.forEach((event) => scheduleEvent(event, originTime + event.tMs / 1000));

        displayCursor.advanceTo(positionMs);
        const soundingNotes = new Set(displayCursor.getSoundingNotes().map(({ midi }) => midi));
        if (!shallow<ReadonlySet<number>>(soundingNotes, get().soundingNotes)) set({ soundingNotes });
      };

      stopCurrentSequence = () => {
        scheduler.removeTask(task);
        cancelLayers();
        set({ isPlaying: false, soundingNotes: new Set() });
      };
      set({ isPlaying: true });
      scheduler.addTask(task);
    },

    stopSequence() {
      stopCurrentSequence?.();
      stopCurrentSequence = undefined;
    },
  }));
}
