import * as fc from 'fast-check';
import { createSampleRecording } from '../../../../dev/sampleRecordings';
import { createFakeServices, createStorageWithSettings } from '../../../../test/fakes/fakeServices';
import { launchStores } from '../../../../test/setup/launchStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Runs each 25 ms tick up to 100 ms late: `setSystemTime` moves the audio clock and not the timers. */
function runWithLateTimers(engine, durationSeconds) {
  const latenessesMs = fc.sample(fc.nat(100), { seed: 20270111, numRuns: 997 });
  for (let tickIndex = 0; engine.now() < durationSeconds; tickIndex++) {
    jest.setSystemTime(Date.now() + latenessesMs[tickIndex % latenessesMs.length]);
    jest.advanceTimersByTime(25);
  }
}

function getLargestErrorMs(times, intervalSeconds) {
  return Math.max(...times.map((time, index) => Math.abs(time - times[0] - index * intervalSeconds))) * 1000;
}

it('schedules 1,200 clicks within 1 ms', async () => {
  const { stores, audioEngine } = await launchStores(
    createFakeServices(createStorageWithSettings({ bpm: 120 })),
  );
  await stores.metronome.getState().toggleMetronome();
  runWithLateTimers(audioEngine, 599.6);
  expect(audioEngine.clicks).toHaveLength(1200);
  expect(
    getLargestErrorMs(
      audioEngine.clicks.map(({ time }) => time),
      0.5,
    ),
  ).toBeLessThan(1);
});

it('schedules every note of a 10-minute recording within 1 ms', async () => {
  const app = await launchStores();
  await app.getLibrary().saveRecording(
    createSampleRecording('long', {
      name: 'Long',
      layerCount: 1,
      durationMs: 600_000,
      noteIntervalMs: 200,
    }),
  );
  await app.getTransport().loadRecording('long');
  await app.getTransport().togglePlayback();
  runWithLateTimers(app.audioEngine, 601);
  const onsetTimes = app.audioEngine.noteCalls.filter(({ type }) => type === 'on').map(({ time }) => time);
  expect(onsetTimes).toHaveLength(3000);
  expect(getLargestErrorMs(onsetTimes, 0.2)).toBeLessThan(1);
});
