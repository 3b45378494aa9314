import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Recording, RecordingSummary } from '../domain/recording/recording';
import { normalizeName } from '../domain/recording/recordingName';
import { createRecordingRepository } from '../services/storage/recordingRepository';
import type { Storage } from '../services/storage/Storage';
import type { ReadFailure } from '../services/storage/versionedValue';
import { createSaveNotice, type Notice, type Notify } from './notices';

export type RecordingProblem = 'unsaved' | ReadFailure;

export interface LibraryState {
  status: 'loading' | 'loaded' | ReadFailure;
  /** Newest first, unsaved ones included. An entry that is damaged in the list itself has no layers. */
  recordings: readonly RecordingSummary[];
  problemsById: Readonly<Record<string, RecordingProblem | undefined>>;
  loadLibrary(): Promise<void>;
  /** Resolves to null, with a notice, when the recording cannot be read. */
  readRecording(id: string): Promise<Recording | null>;
  /** Resolves to whether it was stored. If not, it stays in memory, listed and playable. */
  saveRecording(recording: Recording): Promise<boolean>;
  retrySave(id: string): Promise<void>;
  renameRecording(id: string, text: string): Promise<void>;
  /** `layerCount` is the count that the player confirmed, so a repeated call removes nothing more. */
  removeLastLayer(id: string, layerCount: number): Promise<void>;
  deleteRecording(id: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

type Edit = <Value extends { name: string; layers: readonly unknown[] }>(value: Value) => Value;

export function createLibraryStore(storage: Storage, notify: Notify): LibraryStore {
  const repository = createRecordingRepository(storage);
  /** Recordings whose newest version is not stored, because its save is under way or has failed. */
  const unstoredRecordings = new Map<string, Recording>();

  function listRecordings(): RecordingSummary[] {
    const { entries, damagedEntries } = repository.getList();
    return [
      ...unstoredRecordings.values(),
      ...entries.filter(({ id }) => !unstoredRecordings.has(id)),
      ...damagedEntries.map(({ id, name = '' }) => ({ id, name, createdAt: '', updatedAt: '', layers: [] })),
    ].sort(
      (left, right) => Number(left.createdAt < right.createdAt) - Number(left.createdAt > right.createdAt),
    );
  }

  return createStore<LibraryState>((set, get) => {
    function publishRecording(id: string, problem: RecordingProblem | undefined) {
      set({ recordings: listRecordings(), problemsById: { ...get().problemsById, [id]: problem } });
    }

    /** The list changes only once storage has, so a failure leaves nothing to roll back. */
    async function editRecording(id: string, edit: Edit, failureNotice: Notice) {
      const updatedAt = new Date().toISOString();
      const unstoredRecording = unstoredRecordings.get(id);
      if (unstoredRecording) {
        await get().saveRecording({ ...edit(unstoredRecording), updatedAt });
        return;
      }
      try {
        await repository.editEntry(id, (entry) => ({ ...edit(entry), updatedAt }));
        set({ recordings: listRecordings() });
      } catch {
        notify(failureNotice);
      }
    }

    return {
      status: 'loading',
      recordings: [],
      problemsById: {},

      async loadLibrary() {
        const failure = await repository.loadList();
        const damagedIds = repository.getList().damagedEntries.map(({ id }) => [id, 'damaged'] as const);
        set({
          status: failure ?? 'loaded',
          recordings: listRecordings(),
          problemsById: { ...get().problemsById, ...Object.fromEntries(damagedIds) },
        });
      },

      async readRecording(id) {
        const unstoredRecording = unstoredRecordings.get(id);
        if (unstoredRecording) return unstoredRecording;
        const result = await repository.readRecording(id);
        const failure = typeof result === 'string' ? result : undefined;
        if (failure !== get().problemsById[id]) publishRecording(id, failure);
        if (typeof result !== 'string') return result;
        notify({ type: 'loadFailed', failure: result });
        return null;
      },

      async saveRecording(recording) {
        const { id } = recording;
        unstoredRecordings.set(id, recording);
        set({ recordings: listRecordings() });
        const isStored = await repository.saveRecording(recording).then(
          () => true,
          () => false,
        );
        // A newer version, or a delete, has taken over.
        if (unstoredRecordings.get(id) !== recording) return isStored;
        if (isStored) unstoredRecordings.delete(id);
        publishRecording(id, isStored ? undefined : 'unsaved');
        // The save may have read a list that could not be read before.
        if (get().status !== 'loaded') await get().loadLibrary();
        return isStored;
      },

      async retrySave(id) {
        const recording = unstoredRecordings.get(id);
        if (recording) notify(createSaveNotice(recording, await get().saveRecording(recording)));
      },

      async renameRecording(id, text) {
        const previousName = get().recordings.find((recording) => recording.id === id)?.name ?? '';
        const name = normalizeName(text, previousName);
        if (name !== previousName)
          await editRecording(id, (value) => ({ ...value, name }), { type: 'renameFailed' });
      },

      removeLastLayer: (id, layerCount) =>
        editRecording(
          id,
          (value) => ({ ...value, layers: value.layers.slice(0, Math.max(1, layerCount - 1)) }),
          { type: 'removeLayerFailed' },
        ),

      async deleteRecording(id) {
        try {
          // While the list is unreadable, only recordings that never reached storage are shown.
          if (get().status === 'loaded') await repository.deleteRecording(id);
          unstoredRecordings.delete(id);
          publishRecording(id, undefined);
        } catch {
          notify({ type: 'deleteFailed' });
        }
      },
    };
  });
}
