import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyboardEvent } from '../domain/keyboard/keyboardEvent';
import { getKeyMidi } from '../domain/keyboard/keyRange';
import { assignPointer, getHeldNotes, type HeldKeysByPointer } from '../domain/keyboard/pointerTracker';
import { LIVE_LAYER, type AudioEngine } from '../services/audio/AudioEngine';
import type { AudioStore } from './audioStore';
import { createEmitter, type Emitter } from './createEmitter';
import type { SettingsStore } from './settingsStore';

/** Long enough for the guide's step that asks for a held key. */
const TAP_DURATION_MS = 1600;

/** A pointer arrives on a key, or on none (null) when it lifts or leaves the keyboard. */
interface PointerMove {
  pointerId: number;
  keyIndex: number | null;
}

export interface KeyboardState {
  heldNotes: ReadonlySet<number>;
  heldKeyIndices: ReadonlySet<number>;
  /** Applies the moves of one touch event in order: first the sound, then one state update, then the events. */
  movePointers(moves: readonly PointerMove[]): void;
  /** Presses a key and releases it after a fixed time, for a screen reader. */
  tapKey(keyIndex: number): void;
  releaseAllKeys(): void;
  /** Releases all keys because the system took the touches. */
  cancelTouches(): void;
  subscribeToEvents: Emitter<KeyboardEvent>['subscribe'];
}

export type KeyboardStore = StoreApi<KeyboardState>;

export function createKeyboardStore(
  engine: AudioEngine,
  settingsStore: SettingsStore,
  audioStore: AudioStore,
): KeyboardStore {
  const emitter = createEmitter<KeyboardEvent>();
  const tapTimers = new Map<number, ReturnType<typeof setTimeout>>();
  let heldKeys: HeldKeysByPointer = new Map();

  const store = createStore<KeyboardState>((set, get) => ({
    heldNotes: new Set(),
    heldKeyIndices: new Set(),
    subscribeToEvents: emitter.subscribe,

    movePointers(moves) {
      const { octaveOffset, stopId } = settingsStore.getState().settings;
      const { status, startAudio } = audioStore.getState();
      const previousHeldKeys = heldKeys;
      const events: KeyboardEvent[] = [];
      for (const { pointerId, keyIndex } of moves) {
        const nextKey = keyIndex === null ? null : { keyIndex, midi: getKeyMidi(keyIndex, octaveOffset) };
        const result = assignPointer(heldKeys, pointerId, nextKey);
        heldKeys = result.heldKeys;
        for (const change of result.changes) {
          events.push({ ...change, stopId });
          if (status !== 'running') continue;
          if (change.type === 'noteOn') engine.noteOn(change.midi, stopId, LIVE_LAYER);
          else engine.noteOff(change.midi, LIVE_LAYER);
        }
      }
      if (heldKeys === previousHeldKeys) return;

      // The system may never report the end of an interruption, so a key press restarts the sound.
      if (status === 'suspended' && events.some(({ type }) => type === 'noteOn')) void startAudio();
      set({
        heldNotes: getHeldNotes(heldKeys),
        heldKeyIndices: new Set(Array.from(heldKeys.values(), ({ keyIndex }) => keyIndex)),
      });
      events.forEach(emitter.emit);
    },

    tapKey(keyIndex) {
      // Negative, so that it differs from every touch.
      const pointerId = -100 - keyIndex;
      const lift = { pointerId, keyIndex: null };
      get().movePointers([lift, { pointerId, keyIndex }]);
      clearTimeout(tapTimers.get(keyIndex));
      tapTimers.set(
        keyIndex,
        setTimeout(() => get().movePointers([lift]), TAP_DURATION_MS),
      );
    },

    releaseAllKeys() {
      tapTimers.forEach((timer) => clearTimeout(timer));
      get().movePointers(Array.from(heldKeys.keys(), (pointerId) => ({ pointerId, keyIndex: null })));
    },

    cancelTouches() {
      const pointerCount = heldKeys.size;
      get().releaseAllKeys();
      if (pointerCount > 0) emitter.emit({ type: 'touchesCancelled', pointerCount });
    },
  }));

  audioStore.subscribe(({ status }) => {
    if (status !== 'running') return;
    const { stopId } = settingsStore.getState().settings;
    store.getState().heldNotes.forEach((midi) => engine.noteOn(midi, stopId, LIVE_LAYER));
  });

  return store;
}
