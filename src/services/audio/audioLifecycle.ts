import type { AudioContext } from 'react-native-audio-api';

import type { AudioApi } from './audioApi';
import { resumeContext } from './resumeContext';
import { UPDATE_INTERVAL_MS, type Synthesizer } from './synthesizer/createSynthesizer';

/** Owns the audio context and the audio focus, and hands out the synthesizer only while it may be called. */
export function createAudioLifecycle(
  audioApi: AudioApi,
  buildSynthesizer: (context: AudioContext) => Synthesizer,
) {
  const { AudioManager } = audioApi;
  let context: AudioContext | undefined;
  let synthesizer: Synthesizer | undefined;
  /** Set from a completed start until the next suspension. */
  let updateTimer: ReturnType<typeof setInterval> | undefined;
  /** The system stopped the output, so the graph may hold notes whose release it never received. */
  let isGraphStale = false;
  /** The time that discarded contexts ran, which keeps the audio clock from jumping back. */
  let clockOffset = 0;
  let isStartRequested = false;
  let lastTransition = Promise.resolve();

  function getCurrentTime(): number {
    return clockOffset + (context?.currentTime ?? 0);
  }

  // Native graph calls fill a queue that drains only while rendering; a full queue hangs the JS thread.
  function getRunningSynthesizer(): Synthesizer | undefined {
    if (updateTimer === undefined) return undefined;
    if (context?.state !== 'running') {
      isGraphStale = true;
      return undefined;
    }
    if (isGraphStale) synthesizer?.silence();
    isGraphStale = false;
    return synthesizer;
  }

  function deactivate(): void {
    getRunningSynthesizer()?.silence();
    clearInterval(updateTimer);
    updateTimer = undefined;
  }

  async function discardContext(): Promise<void> {
    const discardedContext = context;
    clockOffset = getCurrentTime();
    context = undefined;
    synthesizer = undefined;
    isGraphStale = false;
    // A context that cannot close is unusable either way, and must not block its replacement.
    await Promise.allSettled([discardedContext?.close()]);
  }

  async function startOutput(): Promise<void> {
    if (!isStartRequested || getRunningSynthesizer()) return;
    deactivate();
    // A stopped graph cannot be silenced before it runs again, so its frozen notes would sound.
    if (isGraphStale) await discardContext();
    try {
      // Both options are required for output with the iOS silent switch on.
      AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
      // On Android this is the audio focus request, so each start repeats it.
      AudioManager.observeAudioInterruptions(true);
      context ??= new audioApi.AudioContext();
      await resumeContext(context);
      synthesizer ??= buildSynthesizer(context);
    } catch (error) {
      await discardContext();
      AudioManager.observeAudioInterruptions(false);
      throw error;
    }
    updateTimer = setInterval(() => getRunningSynthesizer()?.update(), UPDATE_INTERVAL_MS);
  }

  async function suspendOutput(): Promise<void> {
    deactivate();
    try {
      AudioManager.observeAudioInterruptions(false);
      await context?.suspend();
    } catch {
      await discardContext();
    }
  }

  // Native resume() and suspend() calls are unordered, so each waits for the previous one.
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  return {
    getRunningSynthesizer,
    getCurrentTime,
    convertToContextTime: (time = 0) => time - clockOffset,
    start(): Promise<void> {
      isStartRequested = true;
      return enqueueTransition(startOutput);
    },
    suspend(): Promise<void> {
      isStartRequested = false;
      deactivate();
      return enqueueTransition(suspendOutput);
    },
  };
}
