import { createFakeServices, createStorageWithSettings } from '../../../test/fakes/fakeServices';
import { MemoryStorage } from '../../../test/fakes/memoryStorage';
import { advanceTime, launchStores } from '../../../test/setup/launchStores';

jest.useFakeTimers();

async function launchSettings(storage = new MemoryStorage()) {
  const app = await launchStores(createFakeServices(storage));
  return {
    ...app,
    getState: app.stores.settings.getState,
    readStored: () => JSON.parse(storage.values.get('settings')),
  };
}

it.each([
  ['volume', 7, 0.8],
  ['stopId', 'kazoo', 'principal8'],
  ['octaveOffset', 1.5, 0],
  ['bpm', '120', 90],
  ['noteNaming', null, 'letter'],
])('falls back to the default of an invalid %s alone', async (name, invalidValue, expectedValue) => {
  const { getState } = await launchSettings(
    createStorageWithSettings({ beatsPerBar: 3, [name]: invalidValue }),
  );
  expect(getState().settings).toMatchObject({ beatsPerBar: 3, [name]: expectedValue });
});

it('writes once for a slider drag', async () => {
  const { getState, storage, readStored } = await launchSettings();
  for (const volume of [0.7, 0.6, 0.5]) {
    getState().updateSettings({ volume });
    await advanceTime(20);
  }
  await advanceTime(1000);
  expect(storage.writtenKeys).toEqual(['settings']);
  expect(readStored()).toMatchObject({ version: 1, volume: 0.5 });
});

it('keeps playing with the new value when a write fails', async () => {
  const { getState, storage, pressKey, audioEngine } = await launchSettings();
  storage.isFull = true;
  getState().updateSettings({ octaveOffset: 1 });
  await advanceTime(1000);
  pressKey(0);
  expect(audioEngine.getSoundingNotes()).toEqual([60]);
});

it('repeats a failed write when the app goes to the background', async () => {
  const { getState, storage, device, readStored } = await launchSettings();
  storage.isFull = true;
  getState().updateSettings({ octaveOffset: 1 });
  await advanceTime(1000);
  storage.isFull = false;
  device.emitAppStatus('background');
  await advanceTime(0);
  expect(readStored().octaveOffset).toBe(1);
});

it.each([
  ['damaged', '{"version":1,"vol'],
  ['newerVersion', '{"version":2,"volume":0.1}'],
])('never overwrites a stored value that is %s', async (expectedStatus, storedText) => {
  const { getState, storage } = await launchSettings(new MemoryStorage({ settings: storedText }));
  getState().updateSettings({ octaveOffset: 1 });
  await advanceTime(1000);
  expect(getState().status).toBe(expectedStatus);
  expect(storage.values.get('settings')).toBe(storedText);
});
