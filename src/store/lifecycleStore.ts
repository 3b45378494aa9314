import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppStatus, Device } from '../services/device/Device';
import type { Services } from '../services/Services';
import type { Notify } from './notices';
import type { OrganStores } from './OrganStores';
import type { TransportStore } from './transport/transportStore';

interface LifecycleState {
  isInForeground: boolean;
  /** Whether a screen with keys has the focus. */
  isInstrumentFocused: boolean;
  /** Loads the stored data, starts the sound and follows the system. Returns the teardown function. */
  launchApp(): () => void;
  /** Reads the stored settings, and reports it if they cannot be read. */
  loadSettings(): Promise<void>;
  focusInstrument(): void;
  /** Stops what the next screen has no control for, and saves a recording in progress. */
  blurInstrument(): void;
  /** Ends everything that sounds and saves what is unsaved. Nothing resumes unasked. */
  suspendSession(): void;
  subscribeToBackPress: Device['subscribeToBackPress'];
}

interface Dependencies extends OrganStores {
  transport: TransportStore;
  notify: Notify;
}

export function createLifecycleStore(
  { audioEngine, device }: Services,
  { settings, audio, keyboard, sequencer, metronome, library, transport, notify }: Dependencies,
): StoreApi<LifecycleState> {
  const store = createStore<LifecycleState>((set, get) => {
    function handleAppStatus(status: AppStatus) {
      set({ isInForeground: status !== 'background' });
      if (status === 'active') void audio.getState().startAudio();
      else if (status === 'inactive') keyboard.getState().releaseAllKeys();
      else get().suspendSession();
    }

    return {
      isInForeground: true,
      isInstrumentFocused: false,
      subscribeToBackPress: (listener) => device.subscribeToBackPress(listener),

      launchApp() {
        const unsubscribeFromStatus = device.subscribeToAppStatus(handleAppStatus);
        const unsubscribeFromInterruptions = audioEngine.subscribeToInterruptions(get().suspendSession);
        void get().loadSettings();
        void library.getState().loadLibrary();
        void audio.getState().startAudio();
        return () => {
          unsubscribeFromStatus();
          unsubscribeFromInterruptions();
          get().suspendSession();
        };
      },

      async loadSettings() {
        await settings.getState().loadSettings();
        const { status } = settings.getState();
        if (status !== 'loaded' && status !== 'loading')
          notify({ type: 'settingsUnreadable', failure: status });
      },

      focusInstrument: () => set({ isInstrumentFocused: true }),

      blurInstrument() {
        keyboard.getState().releaseAllKeys();
        transport.getState().stopTransport();
        metronome.getState().stopMetronome();
        set({ isInstrumentFocused: false });
      },

      suspendSession() {
        keyboard.getState().releaseAllKeys();
        transport.getState().pauseTransport();
        metronome.getState().stopMetronome();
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
