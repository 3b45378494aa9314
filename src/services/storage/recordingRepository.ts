import { createRange } from '../../domain/math';
import { MAX_LAYER_COUNT, type Layer, type Recording } from '../../domain/recording/recording';
import { decodeEvents, encodeEvents, storedLayerSchema } from './layerFormat';
import {
  encodeList,
  getLayerKey,
  LAYER_SLOTS,
  LIST_KEY,
  listSchema,
  type ListEntry,
  type RecordingList,
} from './listFormat';
import type { Storage } from './Storage';
import { readVersionedValue, writeVersionedValue, type ReadFailure } from './versionedValue';

const EMPTY_LIST: RecordingList = { entries: [], damagedEntries: [] };

function listLayerKeys(entry: ListEntry | undefined): string[] {
  return entry?.layers.map(({ slot }, index) => getLayerKey(entry.id, index, slot)) ?? [];
}

/**
 * Stores recordings so that writing the list is the only step that changes what a restart finds: events
 * are written before it and removed after it. Operations run one at a time; a failed change rejects.
 */
export function createRecordingRepository(storage: Storage) {
  /** The list as it is stored. It stays null until a read succeeds, and nothing is written before that. */
  let list: RecordingList | null = null;
  const storedLayers = new WeakSet<Layer>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readList(): Promise<RecordingList | ReadFailure> {
    if (list) return list;
    const result = await readVersionedValue(storage, LIST_KEY, listSchema);
    if (result.status !== 'ok' && result.status !== 'missing') return result.status;
    list = result.status === 'ok' ? result.value : EMPTY_LIST;
    return list;
  }

  /** Replaces the entry of `id` with the result of `createEntry`, or deletes it when that is null. */
  function changeEntry(
    id: string,
    createEntry: (entry: ListEntry | undefined) => Promise<ListEntry | null>,
  ): Promise<void> {
    return enqueueOperation(async () => {
      const currentList = await readList();
      if (typeof currentList === 'string')
        throw new Error(`cannot write "${LIST_KEY}": its read status is ${currentList}`);
      const entry = currentList.entries.find((candidate) => candidate.id === id);
      const nextEntry = await createEntry(entry);

      const isDamaged = currentList.damagedEntries.some((candidate) => candidate.id === id);
      if (entry || nextEntry || isDamaged) {
        const otherEntries = currentList.entries.filter((candidate) => candidate !== entry);
        const nextList = {
          entries: nextEntry ? [nextEntry, ...otherEntries] : otherEntries,
          damagedEntries: currentList.damagedEntries.filter((candidate) => candidate.id !== id),
        };
        await writeVersionedValue(storage, LIST_KEY, encodeList(nextList));
        list = nextList;
      }

      const obsoleteKeys = nextEntry
        ? listLayerKeys(entry).filter((key) => !listLayerKeys(nextEntry).includes(key))
        : createRange(MAX_LAYER_COUNT).flatMap((index) =>
            LAYER_SLOTS.map((slot) => getLayerKey(id, index, slot)),
          );
      // The change is complete; a key that cannot be removed only takes space.
      await Promise.allSettled(obsoleteKeys.map((key) => storage.remove(key)));
    });
  }

  return {
    getList: () => list ?? EMPTY_LIST,

    /** Resolves to the reason why the list could not be read, or to null. */
    async loadList(): Promise<ReadFailure | null> {
      const result = await enqueueOperation(readList);
      return typeof result === 'string' ? result : null;
    },

    readRecording: (id: string): Promise<Recording | ReadFailure> =>
      enqueueOperation(async () => {
        const entry = list?.entries.find((candidate) => candidate.id === id);
        if (!entry) return 'damaged';
        const layers: Layer[] = [];
        for (const [index, { slot, ...summary }] of entry.layers.entries()) {
          const result = await readVersionedValue(storage, getLayerKey(id, index, slot), storedLayerSchema);
          if (result.status !== 'ok') return result.status === 'missing' ? 'damaged' : result.status;
          const events = decodeEvents(result.value, index);
          if (!events) return 'damaged';
          layers.push({ ...summary, events });
        }
        layers.forEach((layer) => storedLayers.add(layer));
        return { ...entry, layers };
      }),

    /** Writes only the layers that are not stored yet. */
    async saveRecording(recording: Recording): Promise<void> {
      await changeEntry(recording.id, async (entry) => {
        const layers: ListEntry['layers'] = [];
        for (const [index, layer] of recording.layers.entries()) {
          const layerEntry = entry?.layers[index];
          if (layerEntry && storedLayers.has(layer)) {
            layers.push(layerEntry);
            continue;
          }
          const slot = layerEntry?.slot === 'a' ? 'b' : 'a';
          await writeVersionedValue(
            storage,
            getLayerKey(recording.id, index, slot),
            encodeEvents(layer.events),
          );
          layers.push({ slot, durationMs: layer.durationMs, preview: [...layer.preview] });
        }
        return { ...recording, layers };
      });
      recording.layers.forEach((layer) => storedLayers.add(layer));
    },

    /** Changes a stored recording's name or drops layers, without reading its events. */
    editEntry: (id: string, edit: (entry: ListEntry) => ListEntry): Promise<void> =>
      changeEntry(id, async (entry) => {
        if (!entry) throw new Error(`recording "${id}" is not stored`);
        return edit(entry);
      }),

    deleteRecording: (id: string): Promise<void> => changeEntry(id, async () => null),
  };
}
