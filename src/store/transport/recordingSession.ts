import { MIN_MIDI } from '../../domain/music/pitch';
import type { StopId } from '../../domain/music/stopIds';
import { createLayerRecorder } from '../../domain/recording/layerRecorder';
import type { NoteEvent } from '../../domain/recording/noteEvent';
import { MAX_DURATION_MS, type Recording } from '../../domain/recording/recording';
import { formatDefaultName, getNextRecordingNumber } from '../../domain/recording/recordingName';
import { createSaveNotice, type RecordingLimit } from '../notices';
import type { TransportDependencies } from './TransportDependencies';

/** The most that a killed app loses. */
const AUTOSAVE_INTERVAL_MS = 5000;

export type RecordingSession = ReturnType<typeof startRecordingSession>;

/** Records the keyboard as a new layer of `overdubbedRecording`, or as a new recording when that is null. */
export function startRecordingSession(
  { settings, keyboard, library, createId, notify }: TransportDependencies,
  overdubbedRecording: Recording | null,
  getPositionMs: () => number,
) {
  const recorder = createLayerRecorder();
  const layer = overdubbedRecording?.layers.length ?? 0;
  let baseRecording = overdubbedRecording;
  let lastSaveMs = getPositionMs();

  function recordEvent(type: NoteEvent['type'], midi: number, stopId: StopId) {
    recorder.addEvent({ tMs: getPositionMs(), type, midi, stopId, layer });
  }

  keyboard
    .getState()
    .heldNotes.forEach((midi) => recordEvent('on', midi, settings.getState().settings.stopId));
  const unsubscribeFromKeys = keyboard.getState().subscribeToEvents((event) => {
    if (event.type !== 'touchesCancelled')
      recordEvent(event.type === 'noteOn' ? 'on' : 'off', event.midi, event.stopId);
  });
  const unsubscribeFromStop = settings.subscribe(({ settings: { stopId } }, previousState) => {
    if (stopId !== previousState.settings.stopId) recordEvent('stop', MIN_MIDI, stopId);
  });

  /** Called only once there is a note to save, so a discarded recording uses no number. */
  function createEmptyRecording(timestamp: string): Recording {
    const names = library.getState().recordings.map(({ name }) => name);
    const recordingNumber = getNextRecordingNumber(settings.getState().settings.recordingCounter, names);
    settings.getState().updateSettings({ recordingCounter: recordingNumber });
    return {
      id: createId(),
      name: formatDefaultName(recordingNumber),
      createdAt: timestamp,
      updatedAt: timestamp,
      layers: [],
    };
  }

  function createSnapshot(): Recording | null {
    const newLayer = recorder.createSnapshot(getPositionMs());
    if (!newLayer) return null;
    const updatedAt = new Date().toISOString();
    baseRecording ??= createEmptyRecording(updatedAt);
    const { id, layers } = baseRecording;
    // A rename may have been stored since the session began.
    const { name } = library.getState().recordings.find((recording) => recording.id === id) ?? baseRecording;
    return { ...baseRecording, name, updatedAt, layers: [...layers, newLayer] };
  }

  function getReachedLimit(): RecordingLimit | undefined {
    if (getPositionMs() >= MAX_DURATION_MS) return 'duration';
    return recorder.isFull() ? 'eventCount' : undefined;
  }

  return {
    getReachedLimit,

    /** Saves as if stopped here, so a killed app needs no recovery path. */
    autosaveIfDue(): void {
      if (getPositionMs() - lastSaveMs < AUTOSAVE_INTERVAL_MS) return;
      lastSaveMs = getPositionMs();
      const recording = createSnapshot();
      if (recording) void library.getState().saveRecording(recording);
    },

    /** Saves and returns the recording, or returns null when nothing was played. */
    finishSession(): Recording | null {
      unsubscribeFromKeys();
      unsubscribeFromStop();
      const recording = createSnapshot();
      const limit = getReachedLimit();
      if (recording)
        void library
          .getState()
          .saveRecording(recording)
          .then((isStored) => notify(createSaveNotice(recording, isStored, limit)));
      else notify({ type: 'nothingPlayed' });
      return recording;
    },
  };
}
