import {
  advanceTime,
  launchStores,
  readAllRecordings,
  relaunchStores,
} from '../../../../test/setup/launchStores';
import { getDurationMs } from '../../../domain/recording/recording';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Loads a 3 s recording of 48, 52 and 55, one second each. */
async function launchWithRecording() {
  const app = await launchStores();
  await app.recordKeys([0, 4, 7], 1000);
  const { id } = app.getRecordings()[0];
  await app.getTransport().loadRecording(id);
  return { ...app, id };
}

async function launchPlayback() {
  const app = await launchWithRecording();
  await app.getTransport().togglePlayback();
  return app;
}

describe('playback', () => {
  it('plays every note and returns to idle at the end', async () => {
    const app = await launchPlayback();
    await advanceTime(3100);
    expect(app.audioEngine.getNoteLog(0)).toEqual(['on 48', 'off 48', 'on 52', 'off 52', 'on 55', 'off 55']);
    expect(app.getTransport()).toMatchObject({ recState: 'idle', positionMs: 0 });
  });

  it('lights the sounding note', async () => {
    const app = await launchPlayback();
    await advanceTime(1500);
    expect([...app.stores.sequencer.getState().soundingNotes]).toEqual([52]);
  });

  it('keeps a playback note when a live note of the same pitch is released', async () => {
    const app = await launchPlayback();
    await app.playKey(0, 300);
    expect(app.audioEngine.getSoundingNotes()).toEqual([48]);
  });

  it('does not record playing along', async () => {
    const app = await launchPlayback();
    const writeCount = app.storage.writtenKeys.length;
    await app.playKey(12, 6000);
    expect(app.storage.writtenKeys).toHaveLength(writeCount);
  });

  it('cancels the queued notes on stop', async () => {
    const app = await launchPlayback();
    await advanceTime(950);
    await app.getTransport().togglePlayback();
    await advanceTime(500);
    expect(app.audioEngine.getNoteLog(0)).toEqual(['on 48', 'off 48']);
  });

  it('resumes after an interruption, with the note that was sounding', async () => {
    const app = await launchPlayback();
    await advanceTime(1530);
    app.device.emitAppStatus('background');
    app.device.emitAppStatus('active');
    await advanceTime(5000);
    expect(app.getTransport()).toMatchObject({ recState: 'idle', positionMs: 1500 });
    await app.getTransport().togglePlayback();
    await advanceTime(50);
    expect(app.audioEngine.getSoundingNotes()).toEqual([52]);
  });

  it('skips the notes that a stall has missed', async () => {
    const app = await launchPlayback();
    await advanceTime(100);
    jest.setSystemTime(Date.now() + 2200);
    await advanceTime(50);
    expect(app.audioEngine.getNoteLog(0)).toEqual(['on 48', 'off 48', 'on 55']);
  });

  it('plays each note on its own stop and leaves the knob alone', async () => {
    const app = await launchStores();
    const { updateSettings } = app.stores.settings.getState();
    await app.getTransport().toggleRecording();
    await app.playKey(0);
    updateSettings({ stopId: 'trumpet8' });
    await app.playKey(4);
    await app.getTransport().toggleRecording();
    updateSettings({ stopId: 'flute8' });
    await app.getTransport().loadRecording(app.getRecordings()[0].id);
    await app.getTransport().togglePlayback();
    await advanceTime(500);
    const playedStops = app.audioEngine.noteCalls
      .filter(({ layer, type }) => layer === 0 && type === 'on')
      .map(({ stopId }) => stopId);
    expect([...playedStops, app.stores.settings.getState().settings.stopId]).toEqual([
      'principal8',
      'trumpet8',
      'flute8',
    ]);
  });

  it('restarts the bar, so that the accent falls on position 0', async () => {
    const app = await launchWithRecording();
    await app.stores.metronome.getState().toggleMetronome();
    await advanceTime(900);
    await app.getTransport().togglePlayback();
    expect(app.audioEngine.clicks.at(-1)).toEqual({
      accent: true,
      time: app.audioEngine.noteCalls.at(-1).time,
    });
  });
});

describe('overdub', () => {
  it('joins playback at its position', async () => {
    const app = await launchPlayback();
    await advanceTime(1030);
    await app.recordKeys([12]);
    expect(app.getTransport().loadedRecording.layers[1].events).toMatchObject([
      { tMs: 1000, layer: 1 },
      { tMs: 1100, layer: 1 },
    ]);
  });

  it.each([
    [500, 3000],
    [5030, 5000],
  ])('makes the duration the larger one after a layer of %i ms', async (holdMs, expectedDurationMs) => {
    const app = await launchWithRecording();
    await app.recordKeys([12], holdMs);
    expect(getDurationMs(app.getRecordings()[0])).toBe(expectedDurationMs);
  });

  it('changes nothing when it is empty', async () => {
    const app = await launchWithRecording();
    const storedValues = new Map(app.storage.values);
    await app.recordKeys([]);
    expect([app.notices.at(-1), app.storage.values]).toEqual([{ type: 'nothingPlayed' }, storedValues]);
  });

  it('offers a new recording in place of a fifth layer', async () => {
    const app = await launchWithRecording();
    for (const keyIndex of [12, 14, 16]) await app.recordKeys([keyIndex]);
    await app.getTransport().toggleRecording();
    expect(app.getTransport()).toMatchObject({ recState: 'idle', isLayerLimitShown: true });
  });

  it('leaves the first layer exactly as it was when the last one is removed', async () => {
    const app = await launchWithRecording();
    const [{ layers: originalLayers }] = await readAllRecordings(app);
    await app.recordKeys([12], 12_000);
    await app.getTransport().changeStoredRecording(app.id, () => app.getLibrary().removeLastLayer(app.id, 2));
    const [{ layers }] = await readAllRecordings(await relaunchStores(app));
    expect([layers, app.getTransport().loadedRecording.layers]).toEqual([originalLayers, originalLayers]);
  });

  it('loses no take that is recorded while a layer is being removed from slow storage', async () => {
    const app = await launchWithRecording();
    await app.recordKeys([12]);
    const set = app.storage.set.bind(app.storage);
    app.storage.set = (key, value) =>
      new Promise((resolve) => setTimeout(resolve, 2000)).then(() => set(key, value));
    void app.getTransport().changeStoredRecording(app.id, () => app.getLibrary().removeLastLayer(app.id, 2));
    await app.recordKeys([14], 3000);
    await app.recordKeys([16]);
    await advanceTime(20_000);
    const recordings = await readAllRecordings(await relaunchStores(app));
    expect(recordings.flatMap(({ layers }) => layers.map(({ events }) => events[0].midi))).toEqual([
      64, 62, 48,
    ]);
  });

  it('keeps a name that changed while the recording was loaded', async () => {
    const app = await launchWithRecording();
    await app.getLibrary().renameRecording(app.id, 'Hymn');
    await app.recordKeys([12]);
    expect(app.getRecordings()).toMatchObject([{ name: 'Hymn' }]);
  });
});

it('unloads the loaded recording when it is deleted', async () => {
  const app = await launchWithRecording();
  await app.getTransport().changeStoredRecording(app.id, () => app.getLibrary().deleteRecording(app.id));
  expect(app.getTransport().loadedRecording).toBeNull();
});
