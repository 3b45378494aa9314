import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioEngine } from '../services/audio/AudioEngine';
import type { SettingsStore } from './settingsStore';

export interface AudioState {
  status: 'suspended' | 'starting' | 'running' | 'failed';
  /** Stays set during a retry, until the sound runs. */
  hasFailed: boolean;
  /** Resolves to whether the audio clock runs. Never rejects. */
  startAudio(): Promise<boolean>;
  suspendAudio(): void;
}

export type AudioStore = StoreApi<AudioState>;

export function createAudioStore(engine: AudioEngine, settingsStore: SettingsStore): AudioStore {
  let currentStart: Promise<boolean> | undefined;

  const store = createStore<AudioState>((set) => ({
    status: 'suspended',
    hasFailed: false,

    startAudio() {
      if (currentStart) return currentStart;
      const finishStart = (isRunning: boolean) => {
        // suspendAudio() has superseded this start.
        if (currentStart !== start) return false;
        if (isRunning) engine.setStop(settingsStore.getState().settings.stopId);
        else currentStart = undefined;
        set({ status: isRunning ? 'running' : 'failed', hasFailed: !isRunning });
        return isRunning;
      };
      engine.setVolume(settingsStore.getState().settings.volume);
      const start: Promise<boolean> = engine.start().then(
        () => finishStart(true),
        () => finishStart(false),
      );
      currentStart = start;
      set({ status: 'starting' });
      return start;
    },

    suspendAudio() {
      currentStart = undefined;
      set({ status: 'suspended' });
      void engine.suspend();
    },
  }));

  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    if (settings.volume !== previousSettings.volume) engine.setVolume(settings.volume);
    if (settings.stopId !== previousSettings.stopId) engine.setStop(settings.stopId);
  });

  return store;
}
