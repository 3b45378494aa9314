import { createSampleRecording } from '../../dev/sampleRecordings';
import { START_DELAY_SECONDS } from '../../src/services/scheduling/lookaheadScheduler';
import { createStores } from '../../src/store/createStores';
import { createFakeServices } from '../fakes/fakeServices';
import { renderEngine } from './helpers/renderEngine';
import { findOnsetTimes, getExcerpt } from './helpers/signal';

async function renderOnsetTimes(seconds, startSound) {
  const audio = await renderEngine(seconds, [
    [0, (audioEngine) => startSound(createStores({ ...createFakeServices(), audioEngine }))],
  ]);
  return findOnsetTimes(getExcerpt(audio));
}

it('acceptance check 7: renders 8 clicks in 4 s at 120 BPM, each within 1 ms', async () => {
  const onsetTimes = await renderOnsetTimes(4, ({ settings, metronome }) => {
    settings.getState().updateSettings({ bpm: 120 });
    return metronome.getState().toggleMetronome();
  });
  expect(onsetTimes).toHaveLength(8);
  onsetTimes.forEach((time, index) =>
    expect(Math.abs(time - onsetTimes[0] - index * 0.5)).toBeLessThan(0.001),
  );
});

it('renders the first note of a recording within 1 ms of its time', async () => {
  const [onsetTime] = await renderOnsetTimes(1, async ({ library, transport }) => {
    const recording = createSampleRecording('hymn', { name: 'Hymn', layerCount: 1, durationMs: 6000 });
    const [layer] = recording.layers;
    const events = layer.events.map((event) => ({ ...event, stopId: 'trumpet8', tMs: event.tMs + 411 }));
    await library.getState().saveRecording({ ...recording, layers: [{ ...layer, events }] });
    await transport.getState().loadRecording('hymn');
    await transport.getState().togglePlayback();
  });
  expect(Math.abs(onsetTime - START_DELAY_SECONDS - 0.411)).toBeLessThan(0.001);
});
