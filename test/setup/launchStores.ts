import { createStores } from '../../src/store/createStores';
import { createFakeServices } from '../fakes/fakeServices';

/** Starts the app's stores on fakes, without any view. The caller enables Jest's fake timers. */
export async function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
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
  return { ...services, stores, pressKey, liftPointer, playKey };
}

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
