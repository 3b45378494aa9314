import { createFakeServices } from '../../../../test/fakes/fakeServices';
import {
  advanceTime,
  launchStores,
  readAllRecordings,
  relaunchStores,
} from '../../../../test/setup/launchStores';
import { MAX_LAYER_EVENT_COUNT, MAX_RECORDING_COUNT } from '../../../domain/recording/recording';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const describeEvents = ({ events }) => events.map(({ tMs, type, midi }) => `${tMs} ${type} ${midi}`);
const readStoredLayer = async (app) => (await readAllRecordings(await relaunchStores(app)))[0].layers[0];

async function launchRecording() {
  const app = await launchStores();
  await advanceTime(3000);
  await app.getTransport().toggleRecording();
  return app;
}

async function stopRecording(app) {
  await app.getTransport().toggleRecording();
  await advanceTime(0);
}

it('times the events from the start and the duration from tap to tap', async () => {
  const app = await launchRecording();
  await advanceTime(400);
  await app.playKey(0, 250);
  await advanceTime(600);
  await stopRecording(app);
  const layer = await readStoredLayer(app);
  expect([describeEvents(layer), layer.durationMs]).toEqual([['400 on 48', '650 off 48'], 1250]);
});

it('records a key that is held across the start and the stop', async () => {
  const app = await launchStores();
  app.pressKey(4);
  await app.getTransport().toggleRecording();
  await advanceTime(700);
  await stopRecording(app);
  expect(describeEvents(await readStoredLayer(app))).toEqual(['0 on 52', '700 off 52']);
});

it('saves on a call at 2,000 ms, with the release of the held key at 2,000', async () => {
  const app = await launchRecording();
  app.pressKey(0);
  await advanceTime(2000);
  app.audioEngine.emitInterruption();
  await advanceTime(0);
  expect(describeEvents(await readStoredLayer(app))).toEqual(['0 on 48', '2000 off 48']);
});

it('keeps at least 15 s, with every note closed, when killed after 20 s', async () => {
  const app = await launchRecording();
  app.pressKey(0);
  for (let second = 0; second < 20; second++) await app.playKey(1 + second, 999);
  const { durationMs, events } = await readStoredLayer(app);
  expect(durationMs).toBeGreaterThanOrEqual(15_000);
  expect(events.filter(({ type }) => type === 'off')).toHaveLength(events.length / 2);
});

it('stops at 10 minutes and keeps the recording', async () => {
  const app = await launchRecording();
  app.pressKey(0);
  await advanceTime(601_000);
  expect(app.notices).toMatchObject([{ type: 'recordingSaved', limit: 'duration' }]);
  expect(describeEvents(await readStoredLayer(app))).toEqual(['0 on 48', '600000 off 48']);
});

it('stops at the event limit and keeps the recording', async () => {
  const app = await launchRecording();
  for (let index = 0; index < MAX_LAYER_EVENT_COUNT; index++) app.pressKey(index % 2, 0);
  await advanceTime(50);
  expect(app.notices).toMatchObject([{ type: 'recordingSaved', limit: 'eventCount' }]);
  expect((await readStoredLayer(app)).events).toHaveLength(MAX_LAYER_EVENT_COUNT);
});

it('refuses a new recording when the library is full', async () => {
  const app = await launchStores();
  app.stores.library.setState({ recordings: Array(MAX_RECORDING_COUNT).fill({ name: 'Hymn' }) });
  await app.getTransport().toggleRecording();
  expect([app.getTransport().recState, app.notices]).toEqual(['idle', [{ type: 'libraryFull' }]]);
});

it('uses no number for a discarded recording and never reuses one', async () => {
  const app = await launchStores();
  await app.recordKeys([]);
  await app.recordKeys([0]);
  await app.getLibrary().deleteRecording(app.getRecordings()[0].id);
  const relaunchedApp = await relaunchStores(app);
  await relaunchedApp.recordKeys([0]);
  expect(relaunchedApp.getRecordings().map(({ name }) => name)).toEqual(['Recording 2']);
});

it('does not record the metronome', async () => {
  const app = await launchRecording();
  await app.stores.metronome.getState().toggleMetronome();
  await advanceTime(3000);
  await stopRecording(app);
  expect(app.notices).toEqual([{ type: 'nothingPlayed' }]);
});

it('stays idle when the audio fails to start', async () => {
  const services = createFakeServices();
  services.audioEngine.startMode = 'failing';
  const app = await launchStores(services);
  await app.getTransport().toggleRecording();
  expect(app.getTransport().recState).toBe('idle');
});

describe('on a full disk', () => {
  async function recordOnFullDisk() {
    const app = await launchStores();
    app.storage.isFull = true;
    await app.recordKeys([0]);
    await app.recordKeys([4]);
    return { ...app, ids: app.getRecordings().map(({ id }) => id) };
  }

  it('lists each recording as unsaved', async () => {
    const app = await recordOnFullDisk();
    expect(app.ids.map((id) => app.getLibrary().problemsById[id])).toEqual(['unsaved', 'unsaved']);
  });

  it('plays an unsaved recording', async () => {
    const app = await recordOnFullDisk();
    await app.getTransport().loadRecording(app.ids[0]);
    await app.getTransport().togglePlayback();
    await advanceTime(500);
    expect(app.audioEngine.getNoteLog(0)).toEqual(['on 52', 'off 52']);
  });

  it('stores only the recording whose Retry is used, with the name that it has by then', async () => {
    const app = await recordOnFullDisk();
    await app.getLibrary().renameRecording(app.ids[1], 'Hymn');
    app.storage.isFull = false;
    await app.getLibrary().retrySave(app.ids[1]);
    expect((await relaunchStores(app)).getRecordings().map(({ name }) => name)).toEqual(['Hymn']);
  });
});
