import { randomUUID } from 'node:crypto';
import type { Settings } from '../../src/domain/settings/settings';
import { FakeAudioEngine } from './fakeAudioEngine';
import { FakeDevice } from './fakeDevice';
import { MemoryStorage } from './memoryStorage';

export function createFakeServices(storage = new MemoryStorage()) {
  return {
    audioEngine: new FakeAudioEngine(),
    device: new FakeDevice(),
    storage,
    createId: () => randomUUID(),
  };
}

/** Storage of a player who has finished the guide, unless `settings` says otherwise. */
export function createStorageWithSettings(settings: Partial<Settings> = {}): MemoryStorage {
  return new MemoryStorage({ settings: JSON.stringify({ version: 1, guideCompleted: true, ...settings }) });
}
