import { createRange } from '../src/domain/math';
import { MAX_DURATION_MS, type Recording } from '../src/domain/recording/recording';
import type { Services } from '../src/services/Services';
import { getLayerKey, LIST_KEY } from '../src/services/storage/listFormat';
import { createRecordingRepository } from '../src/services/storage/recordingRepository';
import { MemoryStorage } from '../test/fakes/memoryStorage';
import { createSampleLibrary, createSampleRecording } from './sampleRecordings';

type Scenario = (services: Services) => Promise<Partial<Services>>;

/** Stand-in storage is in memory, so a scenario never touches what the browser has stored. */
async function createStorage(recordings: Recording[], alter?: (storage: MemoryStorage) => void) {
  const storage = new MemoryStorage({ settings: JSON.stringify({ version: 1, guideCompleted: true }) });
  const repository = createRecordingRepository(storage);
  for (const recording of recordings) await repository.saveRecording(recording);
  alter?.(storage);
  return { storage };
}

function createLibraryOfSize(recordingCount: number) {
  const options = { name: 'Evening hymn', layerCount: 2, durationMs: 30_000 };
  return createStorage(
    createRange(recordingCount).map((index) =>
      createSampleRecording(`sample-${index}`, { ...options, ageHours: index }),
    ),
  );
}

const SCENARIOS: Record<string, Scenario> = {
  'sample-recordings': () => createStorage(createSampleLibrary()),
  '20-recordings': () => createLibraryOfSize(20),
  '200-recordings': () => createLibraryOfSize(200),
  'dense-recording': () =>
    createStorage([
      createSampleRecording('dense', {
        name: 'Toccata',
        layerCount: 3,
        durationMs: MAX_DURATION_MS,
        noteIntervalMs: 100,
      }),
    ]),
  'full-storage': () => createStorage(createSampleLibrary(), (storage) => (storage.isFull = true)),
  'unreadable-storage': () => createStorage([], ({ unreadableKeys }) => unreadableKeys.add(LIST_KEY)),
  'unreadable-settings': () => createStorage([], ({ unreadableKeys }) => unreadableKeys.add('settings')),
  'damaged-recordings': () =>
    createStorage(createSampleLibrary(), ({ values }) => {
      values.delete(getLayerKey('sample-0', 1, 'a'));
      values.set(LIST_KEY, values.get(LIST_KEY)?.replace('"durationMs":7000', '"durationMs":"x"') ?? '');
    }),

  /** The first start fails and the retry succeeds. */
  async 'failing-audio'({ audioEngine }) {
    let hasFailed = false;
    const start = async () => {
      if (hasFailed) return audioEngine.start();
      hasFailed = true;
      throw new Error('scenario "failing-audio" rejects the first start');
    };
    return { audioEngine: { ...audioEngine, start } };
  },

  /** The audio clock runs 200 times too fast, so a recording reaches its limit in 3 s. */
  'fast-clock': async ({ audioEngine }) => ({
    audioEngine: { ...audioEngine, now: () => audioEngine.now() * 200 },
  }),

  /** The first screen throws once, in an effect. */
  async 'screen-error'({ device }) {
    let hasThrown = false;
    const setKeepAwake = (isEnabled: boolean) => {
      if (hasThrown) return device.setKeepAwake(isEnabled);
      hasThrown = true;
      throw new Error('scenario "screen-error" throws on the first keep-awake request');
    };
    return { device: { ...device, setKeepAwake } };
  },
};

/** Replaces some of `services` with the stand-ins that `?scenario=<name>` asks for. */
export async function applyScenario(name: string | null, services: Services): Promise<Services> {
  if (name === null) return services;
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`);
  return { ...services, ...(await scenario(services)) };
}
