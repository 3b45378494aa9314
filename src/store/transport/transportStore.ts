import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getDurationMs,
  MAX_LAYER_COUNT,
  MAX_RECORDING_COUNT,
  type Recording,
} from '../../domain/recording/recording';
import type { RecState, TransportEvent } from '../../domain/recording/transportEvent';
import { START_DELAY_SECONDS, type SchedulerTask } from '../../services/scheduling/lookaheadScheduler';
import { createEmitter, type Emitter } from '../createEmitter';
import { startRecordingSession, type RecordingSession } from './recordingSession';
import type { TransportDependencies } from './TransportDependencies';

/** The published position changes no more often than the timer and the progress bar need. */
const POSITION_RESOLUTION_MS = 100;

export interface TransportState {
  recState: RecState;
  loadedRecording: Recording | null;
  /** While idle, the position from which Play resumes. */
  positionMs: number;
  /** The player asked for a layer that the loaded recording has no room for. */
  isLayerLimitShown: boolean;
  toggleRecording(): Promise<void>;
  togglePlayback(): Promise<void>;
  /** Resolves to whether the recording is now loaded. */
  loadRecording(id: string): Promise<boolean>;
  unloadRecording(): void;
  /** Unloads the loaded recording and records a new one. */
  startNewRecording(): Promise<void>;
  dismissLayerLimit(): void;
  /** Saves a recording in progress and returns to the start. */
  stopTransport(): void;
  /** Like `stopTransport`, but playback keeps its position. */
  pauseTransport(): void;
  subscribeToEvents: Emitter<TransportEvent>['subscribe'];
}

export type TransportStore = StoreApi<TransportState>;

export function createTransportStore(dependencies: TransportDependencies): TransportStore {
  const { engine, scheduler, audio, sequencer, metronome, library, notify } = dependencies;
  const emitter = createEmitter<TransportEvent>();
  /** The audio-clock time of position 0. */
  let originTime = 0;
  let session: RecordingSession | undefined;
  /** Each request supersedes the ones still waiting for the audio clock or for storage. */
  let requestCount = 0;

  const getPositionMs = () => Math.max(0, Math.round((engine.now() - originTime) * 1000));

  async function waitForAudio(): Promise<boolean> {
    const requestId = ++requestCount;
    return (await audio.getState().startAudio()) && requestId === requestCount;
  }

  const store = createStore<TransportState>((set, get) => {
    const followClock: SchedulerTask = () => {
      const { recState, loadedRecording } = get();
      const positionMs = getPositionMs();
      if (recState === 'playing' && loadedRecording && positionMs >= getDurationMs(loadedRecording)) {
        emitter.emit({ type: 'playbackEnded' });
        return get().stopTransport();
      }
      if (session?.getReachedLimit()) return get().stopTransport();
      session?.autosaveIfDue();
      const shownPositionMs = positionMs - (positionMs % POSITION_RESOLUTION_MS);
      if (shownPositionMs > get().positionMs) set({ positionMs: shownPositionMs });
    };

    function startClock(startMs: number) {
      const { loadedRecording } = get();
      // A recording that starts in silence needs no delay, so its duration is exactly tap to tap.
      const delaySeconds = loadedRecording || metronome.getState().isRunning ? START_DELAY_SECONDS : 0;
      originTime = engine.now() + delaySeconds - startMs / 1000;
      if (startMs === 0) metronome.getState().restartBar(originTime);
      set({ positionMs: startMs });
      sequencer.getState().stopSequence();
      if (!loadedRecording) return;
      const tracks = loadedRecording.layers.map(({ events }) => events);
      sequencer
        .getState()
        .playSequence({ tracks, originTime, startMs, endMs: getDurationMs(loadedRecording) });
    }

    function enterState(recState: RecState) {
      set({ recState });
      emitter.emit({ type: 'recStateChanged', recState });
      if (recState === 'idle') scheduler.removeTask(followClock);
      else scheduler.addTask(followClock);
    }

    function haltTransport(positionMs: number) {
      requestCount += 1;
      const { recState } = get();
      set({ positionMs });
      if (recState === 'idle') return;
      sequencer.getState().stopSequence();
      const finishedSession = session;
      session = undefined;
      const recording = finishedSession?.finishSession();
      if (recording && recState === 'overdubbing') set({ loadedRecording: recording });
      if (finishedSession) emitter.emit({ type: 'recordingFinished', recordingId: recording?.id ?? null });
      enterState('idle');
    }

    return {
      recState: 'idle',
      loadedRecording: null,
      positionMs: 0,
      isLayerLimitShown: false,
      subscribeToEvents: emitter.subscribe,

      async toggleRecording() {
        if (session) return get().stopTransport();
        const layerCount = get().loadedRecording?.layers.length ?? 0;
        if (layerCount >= MAX_LAYER_COUNT) return set({ isLayerLimitShown: true });
        if (layerCount === 0 && library.getState().recordings.length >= MAX_RECORDING_COUNT)
          return notify({ type: 'libraryFull' });
        if (!(await waitForAudio())) return;

        const { recState, loadedRecording } = get();
        if (recState === 'idle') startClock(0);
        session = startRecordingSession(dependencies, loadedRecording, getPositionMs);
        enterState(loadedRecording ? 'overdubbing' : 'recording');
      },

      async togglePlayback() {
        if (get().recState !== 'idle') return get().stopTransport();
        if (!get().loadedRecording || !(await waitForAudio())) return;
        startClock(get().positionMs);
        enterState('playing');
      },

      async loadRecording(id) {
        get().stopTransport();
        const requestId = requestCount;
        const recording = await library.getState().readRecording(id);
        if (!recording || requestId !== requestCount) return false;
        set({ loadedRecording: recording });
        return true;
      },

      unloadRecording() {
        get().stopTransport();
        set({ loadedRecording: null, isLayerLimitShown: false });
      },

      startNewRecording() {
        get().unloadRecording();
        return get().toggleRecording();
      },

      dismissLayerLimit: () => set({ isLayerLimitShown: false }),
      stopTransport: () => haltTransport(0),

      pauseTransport() {
        const { recState, positionMs } = get();
        haltTransport(recState === 'playing' ? getPositionMs() : recState === 'idle' ? positionMs : 0);
      },
    };
  });

  // The loaded recording follows a rename, a removed layer and a delete.
  library.subscribe(({ recordings }, { recordings: previousRecordings }) => {
    const { loadedRecording, unloadRecording, stopTransport } = store.getState();
    if (!loadedRecording) return;
    const [summary, previousSummary] = [recordings, previousRecordings].map((list) =>
      list.find(({ id }) => id === loadedRecording.id),
    );
    if (!previousSummary) return;
    if (!summary) return unloadRecording();
    const hasLostLayer = summary.layers.length < previousSummary.layers.length;
    if (!hasLostLayer && summary.name === loadedRecording.name) return;
    if (hasLostLayer) stopTransport();
    const layers = hasLostLayer
      ? loadedRecording.layers.slice(0, summary.layers.length)
      : loadedRecording.layers;
    store.setState({ loadedRecording: { ...loadedRecording, name: summary.name, layers } });
  });

  return store;
}
