import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getDurationMs,
  MAX_LAYER_COUNT,
  MAX_RECORDING_COUNT,
  type Recording,
} from '../../domain/recording/recording';
import type { RecState, TransportEvent } from '../../domain/recording/transportEvent';
import { START_DELAY_SECONDS, type SchedulerTask } from '../../services/scheduling/lookaheadScheduler';
import { createAudioWaiter } from '../audioWaiter';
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
  /** Keeps the recording off the organ during `change`, so that an overdub cannot save an outdated copy. */
  changeStoredRecording(id: string, change: () => Promise<void>): Promise<void>;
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
  const { runWithAudio, cancelWait } = createAudioWaiter(audio);
  /** A load that is still reading is superseded by another load, an unload, or the start of the clock. */
  let loadCount = 0;

  const getPositionMs = () => Math.max(0, Math.round((engine.now() - originTime) * 1000));

  const store = createStore<TransportState>((set, get) => {
    const updatePosition: SchedulerTask = () => {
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
      loadCount += 1;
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
      if (recState === 'idle') scheduler.removeTask(updatePosition);
      else scheduler.addTask(updatePosition);
    }

    function beginRecording() {
      const { recState, loadedRecording } = get();
      if (recState === 'idle') startClock(0);
      session = startRecordingSession(dependencies, loadedRecording, getPositionMs);
      enterState(loadedRecording ? 'overdubbing' : 'recording');
    }

    function beginPlayback() {
      startClock(get().positionMs);
      enterState('playing');
    }

    function stopAtPosition(positionMs: number) {
      cancelWait();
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
        await runWithAudio(beginRecording);
      },

      async togglePlayback() {
        if (get().recState !== 'idle') return get().stopTransport();
        if (get().loadedRecording) await runWithAudio(beginPlayback);
      },

      async loadRecording(id) {
        get().stopTransport();
        const loadId = ++loadCount;
        const recording = await library.getState().readRecording(id);
        if (!recording || loadId !== loadCount) return false;
        set({ loadedRecording: recording });
        return true;
      },

      unloadRecording() {
        get().stopTransport();
        loadCount += 1;
        set({ loadedRecording: null, isLayerLimitShown: false });
      },

      async changeStoredRecording(id, change) {
        const wasLoaded = get().loadedRecording?.id === id;
        if (wasLoaded) get().unloadRecording();
        const loadId = loadCount;
        await change();
        const stillExists = library.getState().recordings.some((recording) => recording.id === id);
        if (wasLoaded && stillExists && loadId === loadCount) await get().loadRecording(id);
      },

      startNewRecording() {
        get().unloadRecording();
        return get().toggleRecording();
      },

      dismissLayerLimit: () => set({ isLayerLimitShown: false }),
      stopTransport: () => stopAtPosition(0),

      pauseTransport() {
        const { recState, positionMs } = get();
        stopAtPosition(recState === 'playing' ? getPositionMs() : recState === 'idle' ? positionMs : 0);
      },
    };
  });

  // The loaded recording follows a rename.
  library.subscribe(({ recordings }) => {
    const { loadedRecording } = store.getState();
    const name = recordings.find(({ id }) => id === loadedRecording?.id)?.name;
    if (loadedRecording && name && name !== loadedRecording.name)
      store.setState({ loadedRecording: { ...loadedRecording, name } });
  });

  return store;
}
