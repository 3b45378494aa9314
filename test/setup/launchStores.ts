import { createStores } from '../../src/store/createStores';
import { createFakeServices } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';

/** Starts the app's stores on fakes, without any view. The caller enables Jest's fake timers. */
export async function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
  const notices = [];
  stores.notices.subscribe((notice) => notices.push(notice));
  stores.lifecycle.getState().launchApp();
  await advanceTime(0);
  /** The pointer id defaults to the key index. */
  const pressKey = (keyIndex, pointerId = keyIndex) =>
    stores.keyboard.getState().movePointers([{ pointerId, keyIndex }]);
  const liftPointer = (pointerId) => stores.keyboard.getState().movePointers([{ pointerId, keyIndex: null }]);
  const playKey = async (keyIndex, durationMs = 100) => {
    pressKey(keyIndex);
    await advanceTime(durationMs);
    liftPointer(keyIndex);
  };
  const getTransport = stores.transport.getState;
  /** Records a new recording, or a layer of the loaded one. */
  const recordKeys = async (keyIndices, noteDurationMs = 100) => {
    await getTransport().toggleRecording();
    for (const keyIndex of keyIndices) await playKey(keyIndex, noteDurationMs);
    await getTransport().toggleRecording();
    await advanceTime(0);
  };
  const getLibrary = stores.library.getState;
  const getRecordings = () => getLibrary().recordings;
  return {
    ...services,
    stores,
    notices,
    pressKey,
    liftPointer,
    playKey,
    recordKeys,
    getTransport,
    getLibrary,
    getRecordings,
  };
}

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Launches a second app on a copy of what is stored now, as after a kill. */
export function relaunchStores({ storage }) {
  return launchStores(createFakeServices(new MemoryStorage(Object.fromEntries(storage.values))));
}

/** Every stored recording with its events, newest first. */
export function readAllRecordings(app) {
  return Promise.all(app.getRecordings().map(({ id }) => app.getLibrary().readRecording(id)));
}
