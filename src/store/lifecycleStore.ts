import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppStatus, Device } from '../services/device/Device';
import type { Services } from '../services/Services';
import type { AudioStore } from './audioStore';
import type { KeyboardStore } from './keyboardStore';
import type { SequencerStore } from './sequencerStore';
import type { SettingsStore } from './settingsStore';

export interface LifecycleState {
  isInForeground: boolean;
  /** Whether a screen with keys has the focus. */
  isInstrumentFocused: boolean;
  /** Loads the stored data, starts the sound and follows the system. Returns the teardown function. */
  launchApp(): () => void;
  focusInstrument(): void;
  blurInstrument(): void;
  /** Ends everything that sounds and saves what is unsaved. Nothing resumes unasked. */
  silenceOrgan(): void;
  subscribeToBackPress: Device['subscribeToBackPress'];
}

interface Dependencies {
  settings: SettingsStore;
  audio: AudioStore;
  keyboard: KeyboardStore;
  sequencer: SequencerStore;
}

export function createLifecycleStore(
  { audioEngine, device }: Services,
  { settings, audio, keyboard, sequencer }: Dependencies,
): StoreApi<LifecycleState> {
  const store = createStore<LifecycleState>((set, get) => {
    function handleAppStatus(status: AppStatus) {
      set({ isInForeground: status !== 'background' });
      if (status === 'active') void audio.getState().startAudio();
      else if (status === 'inactive') keyboard.getState().releaseAllKeys();
      else get().silenceOrgan();
    }

    return {
      isInForeground: true,
      isInstrumentFocused: false,
      subscribeToBackPress: (listener) => device.subscribeToBackPress(listener),

      launchApp() {
        const unsubscribeFromStatus = device.subscribeToAppStatus(handleAppStatus);
        const unsubscribeFromInterruptions = audioEngine.subscribeToInterruptions(get().silenceOrgan);
        void settings.getState().loadSettings();
        void audio.getState().startAudio();
        return () => {
          unsubscribeFromStatus();
          unsubscribeFromInterruptions();
          get().silenceOrgan();
        };
      },

      focusInstrument: () => set({ isInstrumentFocused: true }),

      blurInstrument() {
        keyboard.getState().releaseAllKeys();
        set({ isInstrumentFocused: false });
      },

      silenceOrgan() {
        keyboard.getState().releaseAllKeys();
        sequencer.getState().stopSequence();
        audio.getState().suspendAudio();
        void settings.getState().flushSettings();
      },
    };
  });

  const shouldKeepAwake = (state: LifecycleState) => state.isInForeground && state.isInstrumentFocused;
  store.subscribe((state, previousState) => {
    if (shouldKeepAwake(state) !== shouldKeepAwake(previousState))
      device.setKeepAwake(shouldKeepAwake(state));
  });

  return store;
}
