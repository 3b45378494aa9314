import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings/settings';
import type { Storage } from '../services/storage/Storage';
import {
  readVersionedValue,
  writeVersionedValue,
  type ReadFailure,
} from '../services/storage/versionedValue';

const STORAGE_KEY = 'settings';
const WRITE_DELAY_MS = 250;
/** A slider or the knob changes these on each move, so their write waits until the finger rests. */
const CONTINUOUS_SETTINGS: readonly string[] = ['volume', 'bpm', 'stopId'] satisfies (keyof Settings)[];

export interface SettingsState {
  settings: Settings;
  /** Nothing is written unless this is `loaded`, so a value that could not be read is never replaced. */
  status: 'loading' | 'loaded' | ReadFailure;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  /** Writes unsaved changes now. After a failed write they stay unsaved, and the next call repeats it. */
  flushSettings(): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: Storage): SettingsStore {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let hasUnsavedChanges = false;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    status: 'loading',

    async loadSettings() {
      const result = await readVersionedValue(storage, STORAGE_KEY, settingsSchema);
      if (result.status === 'ok') set({ settings: result.value, status: 'loaded' });
      else set({ status: result.status === 'missing' ? 'loaded' : result.status });
    },

    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      hasUnsavedChanges = true;
      if (Object.keys(changes).every((name) => CONTINUOUS_SETTINGS.includes(name))) {
        clearTimeout(writeTimer);
        writeTimer = setTimeout(get().flushSettings, WRITE_DELAY_MS);
      } else {
        void get().flushSettings();
      }
    },

    async flushSettings() {
      clearTimeout(writeTimer);
      if (!hasUnsavedChanges || get().status !== 'loaded') return;
      hasUnsavedChanges = false;
      try {
        await writeVersionedValue(storage, STORAGE_KEY, get().settings);
      } catch {
        hasUnsavedChanges = true;
      }
    },
  }));
}
