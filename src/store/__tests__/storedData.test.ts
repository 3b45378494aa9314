import { createSampleRecording } from '../../../dev/sampleRecordings';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { MemoryStorage } from '../../../test/fakes/memoryStorage';
import version1 from '../../../test/fixtures/storageVersion1.json';
import { launchStores, readAllRecordings, relaunchStores } from '../../../test/setup/launchStores';
import { MAX_LAYER_EVENT_COUNT, MAX_RECORDING_COUNT } from '../../domain/recording/recording';

jest.useFakeTimers();

const ID = '0b9f6c1e-5d0a-4f57-9c43-2f1de7a8b611';
const LAYER_KEY = `layer:${ID}:1:a`;

function launchOnFixture(alterStorage = () => {}) {
  const storage = new MemoryStorage(version1);
  alterStorage(storage);
  return launchStores(createFakeServices(storage));
}

const replaceText = (key, oldText, newText) => (storage) =>
  storage.values.set(key, storage.values.get(key).replace(oldText, newText));

describe('format version 1', () => {
  it('opens its settings whole', async () => {
    const { stores } = await launchOnFixture();
    expect({ version: 1, ...stores.settings.getState().settings }).toEqual(JSON.parse(version1.settings));
  });

  it('opens its recording whole', async () => {
    const [{ name, createdAt, layers }] = await readAllRecordings(await launchOnFixture());
    expect([name, createdAt]).toEqual(['Noël "duet" 🎹', '2027-01-10T09:15:00.000Z']);
    expect(
      layers.map(({ durationMs, events }) => [
        durationMs,
        events.map((event) => Object.values(event).join(' ')),
      ]),
    ).toEqual([
      [
        1600,
        [
          '0 on 60 principal8 0',
          '500 off 60 principal8 0',
          '700 stop 24 trumpet8 0',
          '800 on 64 trumpet8 0',
          '1600 off 64 trumpet8 0',
        ],
      ],
      [2000, ['250 on 48 subBass16 1', '1750 off 48 subBass16 1']],
    ]);
  });
});

describe.each([
  ['damaged JSON', 'damaged', replaceText('recordings', ']}]}', '')],
  ['a newer version', 'newerVersion', replaceText('recordings', '"version":1', '"version":2')],
  ['a rejected read', 'unreadable', (storage) => storage.unreadableKeys.add('recordings')],
])('a list with %s', (_description, expectedStatus, alterStorage) => {
  it('reports the cause', async () => {
    expect((await launchOnFixture(alterStorage)).getLibrary().status).toBe(expectedStatus);
  });

  it('is not overwritten by a new recording, which stays in memory', async () => {
    const app = await launchOnFixture(alterStorage);
    await app.recordKeys([0], 6000);
    expect(app.storage.writtenKeys).toEqual(['settings']);
    expect([app.notices.at(-1).type, app.getRecordings().length]).toEqual(['saveFailed', 1]);
  });
});

it('keeps the earlier recordings when a save succeeds after the list was unreadable', async () => {
  const app = await launchOnFixture((storage) => storage.unreadableKeys.add('recordings'));
  app.storage.unreadableKeys.clear();
  await app.recordKeys([0]);
  expect([app.getLibrary().status, (await relaunchStores(app)).getRecordings().length]).toEqual([
    'loaded',
    2,
  ]);
});

it.each([
  ['is missing', 'damaged', (storage) => storage.values.delete(LAYER_KEY)],
  ['is damaged JSON', 'damaged', replaceText(LAYER_KEY, ']}', '')],
  ['has a note out of range', 'damaged', replaceText(LAYER_KEY, '1,48,', '1,480,')],
  ['has events out of order', 'damaged', replaceText(LAYER_KEY, '1750', '100')],
  ['has an incomplete event', 'damaged', replaceText(LAYER_KEY, ',5]}', ']}')],
  ['has a newer version', 'newerVersion', replaceText(LAYER_KEY, '"version":1', '"version":2')],
  ['cannot be read', 'unreadable', (storage) => storage.unreadableKeys.add(LAYER_KEY)],
])('reports a layer that %s, and writes nothing', async (_description, expectedFailure, alterStorage) => {
  const app = await launchOnFixture(alterStorage);
  expect(await app.getTransport().loadRecording(ID)).toBe(false);
  expect([app.notices, app.storage.writtenKeys]).toEqual([
    [{ type: 'loadFailed', failure: expectedFailure }],
    [],
  ]);
});

describe('a damaged entry in the list', () => {
  const addDamagedEntry = replaceText(
    'recordings',
    '"recordings":[',
    '"recordings":[{"name":"Lost","layers":7},',
  );

  it('does not hide the others', async () => {
    const app = await launchOnFixture(addDamagedEntry);
    expect(app.getRecordings().map(({ id }) => app.getLibrary().problemsById[id])).toEqual([
      undefined,
      'damaged',
    ]);
  });

  it('is written back unchanged', async () => {
    const app = await launchOnFixture(addDamagedEntry);
    await app.recordKeys([0]);
    expect(app.storage.values.get('recordings')).toContain('{"name":"Lost","layers":7}');
  });

  it('can be deleted', async () => {
    const app = await launchOnFixture(addDamagedEntry);
    await app.getLibrary().deleteRecording(app.getRecordings()[1].id);
    expect((await relaunchStores(app)).getRecordings()).toMatchObject([{ id: ID }]);
  });
});

it.each(['🎹 Hymn 👨‍👩‍👧', 'Café Müller', 'ترنيمة الصباح', 'שיר', `"It's" <b>\\n`, '=1+1', 'null'])(
  'returns the name %s as typed',
  async (name) => {
    const app = await launchOnFixture();
    await app.getLibrary().renameRecording(ID, name);
    expect((await relaunchStores(app)).getRecordings()[0].name).toBe(name);
  },
);

it.each([
  ['renameFailed', (library) => library.renameRecording(ID, 'Hymn')],
  ['removeLayerFailed', (library) => library.removeLastLayer(ID, 2)],
  ['deleteFailed', (library) => library.deleteRecording(ID)],
])('reports %s and leaves the list as it was', async (expectedType, changeLibrary) => {
  const app = await launchOnFixture((storage) => (storage.isFull = true));
  const recordings = app.getRecordings();
  await changeLibrary(app.getLibrary());
  expect([app.notices, app.getRecordings()]).toEqual([[{ type: expectedType }], recordings]);
});

it('leaves no layer behind after autosaves and a delete', async () => {
  const app = await launchStores();
  await app.recordKeys([0], 12_000);
  await app.getLibrary().deleteRecording(app.getRecordings()[0].id);
  expect([...app.storage.values.keys()].sort()).toEqual(['recordings', 'settings']);
});

describe('with reads above 2 MB rejected', () => {
  const createRecording = (id, layerCount, noteCount) =>
    createSampleRecording(id, {
      name: id,
      layerCount,
      durationMs: 600_000,
      noteIntervalMs: 600_000 / noteCount,
    });

  it('loads ten recordings of 3,000 notes and one of 4 full layers', async () => {
    const app = await launchStores();
    for (let index = 0; index < 10; index++)
      await app.getLibrary().saveRecording(createRecording(`short-${index}`, 1, 3000));
    await app.getLibrary().saveRecording(createRecording('full', 4, MAX_LAYER_EVENT_COUNT / 2));
    const recordings = await readAllRecordings(await relaunchStores(app));
    const eventCounts = recordings.flatMap(({ layers }) => layers.map(({ events }) => events.length));
    expect(eventCounts.sort()).toEqual([...Array(10).fill(6000), ...Array(4).fill(MAX_LAYER_EVENT_COUNT)]);
  });

  it('loads a list of the most recordings, each with 4 layers and the longest name', async () => {
    const app = await launchStores();
    await app.getLibrary().saveRecording({ ...createRecording(ID, 4, 100), name: '\u0001'.repeat(40) });
    const [entry] = JSON.parse(app.storage.values.get('recordings')).recordings;
    app.storage.values.set(
      'recordings',
      JSON.stringify({ version: 1, recordings: Array(MAX_RECORDING_COUNT).fill(entry) }),
    );
    expect((await relaunchStores(app)).getRecordings()).toHaveLength(MAX_RECORDING_COUNT);
  });
});
