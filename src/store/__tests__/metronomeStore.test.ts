import { createFakeServices, createStorageWithSettings } from '../../../test/fakes/fakeServices';
import { advanceTime, launchStores } from '../../../test/setup/launchStores';

jest.useFakeTimers();

async function launchMetronome(startMode = 'immediate') {
  const services = createFakeServices(createStorageWithSettings({ bpm: 120 }));
  services.audioEngine.startMode = startMode;
  const app = await launchStores(services);
  void app.stores.metronome.getState().toggleMetronome();
  await advanceTime(0);
  const getTimesMs = () => app.audioEngine.clicks.map(({ time }) => Math.round(time * 1000));
  return {
    ...app,
    getTimesMs,
    getGapsMs: () =>
      getTimesMs()
        .slice(1)
        .map((timeMs, index) => timeMs - getTimesMs()[index]),
    getAccents: () => app.audioEngine.clicks.map(({ accent }) => (accent ? 'X' : '.')).join(''),
    updateSettings: app.stores.settings.getState().updateSettings,
  };
}

it('accents the first click and leaves a full first gap after a cold start', async () => {
  const app = await launchMetronome('deferred');
  await advanceTime(700);
  app.audioEngine.finishDeferredStart();
  await advanceTime(2100);
  expect(app.getAccents()).toBe('X...X');
  expect(app.getGapsMs()).toEqual([500, 500, 500, 500]);
});

it('stays idle when the audio fails to start', async () => {
  const app = await launchMetronome('failing');
  expect(app.stores.metronome.getState().isRunning).toBe(false);
});

it('accents the next click and doubles none when 4 beats become 3 on beat 4', async () => {
  const app = await launchMetronome();
  await advanceTime(1600);
  app.updateSettings({ beatsPerBar: 3 });
  await advanceTime(2000);
  expect(app.getAccents()).toBe('X...X..X');
  expect(new Set(app.getGapsMs())).toEqual(new Set([500]));
});

it.each([
  ['before the next click is queued', 600, [500, 1000, 1000]],
  ['after the next click is queued', 950, [500, 500, 1000]],
])(
  'neither doubles nor drops a click when the tempo halves %s',
  async (_description, changeTimeMs, expectedGapsMs) => {
    const app = await launchMetronome();
    await advanceTime(changeTimeMs);
    app.updateSettings({ bpm: 60 });
    await advanceTime(2600 - changeTimeMs);
    expect(app.getGapsMs()).toEqual(expectedGapsMs);
  },
);

it('plays the next beat at once when a faster tempo makes it overdue', async () => {
  const app = await launchMetronome();
  await advanceTime(320);
  app.updateSettings({ bpm: 300 });
  await advanceTime(400);
  expect([app.getAccents(), app.getGapsMs()]).toEqual(['X...', [320, 200, 200]]);
});

it('skips the clicks that a stall has missed and keeps the bar', async () => {
  const app = await launchMetronome();
  jest.setSystemTime(Date.now() + 1700);
  await advanceTime(400);
  expect([app.getAccents(), app.getTimesMs()]).toEqual(['XX', [30, 2030]]);
});

it('shows a beat when its click sounds, not when it is queued', async () => {
  const app = await launchMetronome();
  await advanceTime(525);
  expect([app.audioEngine.clicks.length, app.stores.metronome.getState().currentClick.beatIndex]).toEqual([
    2, 0,
  ]);
  await advanceTime(25);
  expect(app.stores.metronome.getState().currentClick.beatIndex).toBe(1);
});

it('cancels the queued click on stop', async () => {
  const app = await launchMetronome();
  await advanceTime(450);
  await app.stores.metronome.getState().toggleMetronome();
  await advanceTime(1000);
  expect(app.getTimesMs()).toEqual([30]);
});

it('stays stopped after an interruption', async () => {
  const app = await launchMetronome();
  app.audioEngine.emitInterruption();
  await app.playKey(0, 2000);
  expect(app.audioEngine.clicks).toEqual([]);
});

it('keeps the tempo when one tap follows a long pause', async () => {
  const app = await launchMetronome();
  for (const delayMs of [0, 600, 600, 10_000]) {
    await advanceTime(delayMs);
    app.stores.metronome.getState().tapTempo();
  }
  expect(app.stores.settings.getState().settings.bpm).toBe(100);
});
