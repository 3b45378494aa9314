import { getPreviewBars } from '../layerPreview';
import { createLayerRecorder } from '../layerRecorder';
import { MAX_LAYER_EVENT_COUNT } from '../recording';

function recordEvents(events) {
  const recorder = createLayerRecorder();
  for (const [tMs, type, midi] of events) recorder.addEvent({ tMs, type, midi, stopId: 'flute8', layer: 0 });
  return recorder;
}

it('has no snapshot when only the knob was turned', () => {
  expect(recordEvents([[5, 'stop', 24]]).createSnapshot(10)).toBeNull();
});

it('closes a held note in a snapshot and keeps it open in the recording', () => {
  const recorder = recordEvents([[5, 'on', 60]]);
  recorder.createSnapshot(100);
  expect(recorder.createSnapshot(200).events.map(({ tMs, type }) => [tMs, type])).toEqual([
    [5, 'on'],
    [200, 'off'],
  ]);
});

it('stays within the event limit with its synthetic releases', () => {
  const recorder = recordEvents([
    [0, 'on', 48],
    [0, 'on', 50],
  ]);
  for (let index = 0; index < MAX_LAYER_EVENT_COUNT; index++) {
    recorder.addEvent({ tMs: index, type: index % 2 ? 'off' : 'on', midi: 60, stopId: 'flute8', layer: 0 });
  }
  expect(recorder.createSnapshot(90_000).events).toHaveLength(MAX_LAYER_EVENT_COUNT);
});

it('previews a long note as one bar and a short one as one slice', () => {
  const layer = recordEvents([
    [0, 'on', 60],
    [800, 'off', 60],
    [1210, 'on', 67],
    [1220, 'off', 67],
  ]).createSnapshot(1600);
  expect(getPreviewBars(layer)).toEqual([
    { startMs: 0, endMs: 800, midi: 60 },
    { startMs: 1200, endMs: 1300, midi: 67 },
  ]);
});
