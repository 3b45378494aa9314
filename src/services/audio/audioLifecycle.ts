import type { AudioContext } from 'react-native-audio-api';

import type { AudioApi } from './audioApi';
import { resumeContext } from './resumeContext';
import { UPDATE_INTERVAL_MS, type Synthesizer } from './synthesizer/createSynthesizer';

/** After a route change the library restarts the output by itself; `state` is 'suspended' until then. */
const RECOVERY_TIMEOUT_MS = 1000;

interface LifecycleCallbacks {
  buildSynthesizer(context: AudioContext): Synthesizer;
  /** Called after each start, and after the library has restarted the output. */
  onRunning(synthesizer: Synthesizer): void;
  /** Called from a timer when the output has not recovered within `RECOVERY_TIMEOUT_MS`. */
  onOutputLost(): void;
}

/** Owns the audio context and the audio focus, and returns the synthesizer only while it may be called. */
export function createAudioLifecycle(
  audioApi: AudioApi,
  { buildSynthesizer, onRunning, onOutputLost }: LifecycleCallbacks,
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
    if (updateTimer === undefined || !synthesizer) return undefined;
    if (context?.state !== 'running') {
      isGraphStale = true;
      return undefined;
    }
    if (isGraphStale) {
      isGraphStale = false;
      synthesizer.silence();
      onRunning(synthesizer);
    }
    return synthesizer;
  }

  function startUpdates(): void {
    // Counted in timer ticks, so a stall of the JS thread does not cause the timeout.
    let stoppedMs = 0;
    updateTimer = setInterval(() => {
      const runningSynthesizer = getRunningSynthesizer();
      runningSynthesizer?.update();
      stoppedMs = runningSynthesizer ? 0 : stoppedMs + UPDATE_INTERVAL_MS;
      if (stoppedMs < RECOVERY_TIMEOUT_MS) return;
      void suspend();
      onOutputLost();
    }, UPDATE_INTERVAL_MS);
  }

  /** Also silences the graph, if it is still running. */
  function stopUpdates(): void {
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
    stopUpdates();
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
      onRunning(synthesizer);
    } catch (error) {
      await discardContext();
      AudioManager.observeAudioInterruptions(false);
      throw error;
    }
    startUpdates();
  }

  async function suspendOutput(): Promise<void> {
    stopUpdates();
    try {
      AudioManager.observeAudioInterruptions(false);
      // Native suspend() ignores a context that the system stopped, and the library restarts it when an iOS
      // interruption ends or an Android stream reopens. Its frozen notes would then sound indefinitely.
      await (isGraphStale ? discardContext() : context?.suspend());
    } catch {
      await discardContext();
    }
  }

  // Native resume() and suspend() calls are unordered, so each waits for the previous one.
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  function start(): Promise<void> {
    isStartRequested = true;
    return enqueueTransition(startOutput);
  }

  function suspend(): Promise<void> {
    isStartRequested = false;
    stopUpdates();
    return enqueueTransition(suspendOutput);
  }

  return {
    getRunningSynthesizer,
    getCurrentTime,
    convertToContextTime: (time = 0) => time - clockOffset,
    start,
    suspend,
  };
}
