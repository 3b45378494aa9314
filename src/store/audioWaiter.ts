import type { AudioStore } from './audioStore';

/** Defers an action until the audio clock runs. A later action, `cancelWait` or a failed start drops it. */
export function createAudioWaiter(audio: AudioStore) {
  let waitCount = 0;
  return {
    async runWithAudio(action: () => void): Promise<void> {
      const waitId = ++waitCount;
      if ((await audio.getState().startAudio()) && waitId === waitCount) action();
    },
    cancelWait(): void {
      waitCount += 1;
    },
  };
}
