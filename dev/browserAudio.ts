import type { AudioEngine } from '../src/services/audio/AudioEngine';

const ACTIVATION_EVENTS = ['mousedown', 'pointerup', 'keydown'];

/** A browser lets audio start only after the user's first gesture, so `start()` waits for one. */
export function startAfterUserGesture(engine: AudioEngine): AudioEngine {
  const firstGesture = new Promise<void>((resolve) => {
    for (const type of ACTIVATION_EVENTS) {
      window.addEventListener(type, () => resolve(), { capture: true, once: true });
    }
  });
  return { ...engine, start: () => firstGesture.then(() => engine.start()) };
}
