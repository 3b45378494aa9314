import { createStore, type StoreApi } from 'zustand/vanilla';
import { getNextClick, takeClicks, type Click } from '../domain/metronome/clicks';
import { addTempoTap } from '../domain/metronome/tempo';
import type { AudioEngine } from '../services/audio/AudioEngine';
import {
  START_DELAY_SECONDS,
  type LookaheadScheduler,
  type SchedulerTask,
} from '../services/scheduling/lookaheadScheduler';
import type { AudioStore } from './audioStore';
import { createAudioWaiter } from './audioWaiter';
import type { SettingsStore } from './settingsStore';

export interface MetronomeState {
  isRunning: boolean;
  /** The last click that has sounded, as opposed to the last one queued. */
  currentClick: Click | null;
  toggleMetronome(): Promise<void>;
  stopMetronome(): void;
  /** If it is running, puts the next accent at `time` on the audio clock. */
  restartBar(time: number): void;
  tapTempo(): void;
}

export type MetronomeStore = StoreApi<MetronomeState>;

interface Dependencies {
  engine: AudioEngine;
  scheduler: LookaheadScheduler;
  settings: SettingsStore;
  audio: AudioStore;
}

export function createMetronomeStore({ engine, scheduler, settings, audio }: Dependencies): MetronomeStore {
  let nextClick: Click = { time: 0, beatIndex: 0 };
  /** Passed to the engine and not yet heard. */
  let queuedClicks: Click[] = [];
  let previousClick: Click | undefined;
  let tapTimesMs: number[] = [];
  const { runWithAudio, cancelWait } = createAudioWaiter(audio);

  const scheduleClicks: SchedulerTask = (now, horizon) => {
    const result = takeClicks(nextClick, settings.getState().settings, horizon);
    nextClick = result.nextClick;
    previousClick = result.dueClicks.at(-1) ?? previousClick;
    // Clicks that a stall has missed are skipped.
    const timelyClicks = result.dueClicks.filter(({ time }) => time >= now);
    timelyClicks.forEach(({ time, beatIndex }) => engine.clickAt(time, beatIndex === 0));

    const currentClick = queuedClicks.findLast(({ time }) => time <= now);
    queuedClicks = [...queuedClicks.filter(({ time }) => time > now), ...timelyClicks];
    if (currentClick) store.setState({ currentClick });
  };

  const store: MetronomeStore = createStore<MetronomeState>((set, get) => ({
    isRunning: false,
    currentClick: null,

    async toggleMetronome() {
      if (get().isRunning) return get().stopMetronome();
      await runWithAudio(() => {
        set({ isRunning: true });
        get().restartBar(engine.now() + START_DELAY_SECONDS);
      });
    },

    stopMetronome() {
      cancelWait();
      if (!get().isRunning) return;
      scheduler.removeTask(scheduleClicks);
      engine.cancelClicks();
      set({ isRunning: false, currentClick: null });
    },

    restartBar(time) {
      if (!get().isRunning) return;
      engine.cancelClicks();
      nextClick = { time, beatIndex: 0 };
      queuedClicks = [];
      previousClick = undefined;
      scheduler.addTask(scheduleClicks);
    },

    tapTempo() {
      const result = addTempoTap(tapTimesMs, performance.now());
      tapTimesMs = result.tapTimesMs;
      if (result.bpm !== null) settings.getState().updateSettings({ bpm: result.bpm });
    },
  }));

  // Queued clicks stand and only the next one moves, so a change neither doubles nor drops a click.
  settings.subscribe(({ settings: { bpm, beatsPerBar } }, { settings: previous }) => {
    const hasChanged = bpm !== previous.bpm || beatsPerBar !== previous.beatsPerBar;
    if (!hasChanged || !previousClick || !store.getState().isRunning) return;
    const { time, beatIndex } = getNextClick(previousClick, { bpm, beatsPerBar });
    nextClick = { time: Math.max(time, engine.now() + START_DELAY_SECONDS), beatIndex };
    scheduler.addTask(scheduleClicks);
  });

  return store;
}
