import { createRange } from '../src/domain/math';
import { STOP_IDS } from '../src/domain/music/stopIds';
import { createLayerRecorder } from '../src/domain/recording/layerRecorder';
import type { Layer, Recording } from '../src/domain/recording/recording';

/** Each voice of a hymn-like cadence, from the soprano down. */
const VOICES = [
  [64, 65, 67, 72, 69, 67, 65, 64, 62, 67, 71, 72],
  [60, 60, 62, 64, 65, 64, 62, 60, 59, 62, 62, 64],
  [55, 57, 59, 55, 60, 60, 57, 55, 55, 55, 55, 55],
  [48, 53, 43, 48, 53, 48, 50, 48, 43, 47, 43, 48],
];

interface SampleOptions {
  name: string;
  layerCount: number;
  durationMs: number;
  noteIntervalMs?: number;
  ageHours?: number;
}

function createSampleLayer(layer: number, durationMs: number, noteIntervalMs: number): Layer[] {
  const recorder = createLayerRecorder();
  const stopId = STOP_IDS[layer] ?? STOP_IDS[0];
  for (const noteIndex of createRange(Math.floor(durationMs / noteIntervalMs))) {
    const midi = VOICES[layer]?.[noteIndex % 12] ?? 60;
    recorder.addEvent({ tMs: Math.round(noteIndex * noteIntervalMs), type: 'on', midi, stopId, layer });
    recorder.addEvent({
      tMs: Math.round((noteIndex + 0.9) * noteIntervalMs),
      type: 'off',
      midi,
      stopId,
      layer,
    });
  }
  const snapshot = recorder.createSnapshot(durationMs);
  return snapshot ? [snapshot] : [];
}

export function createSampleRecording(id: string, options: SampleOptions): Recording {
  const { name, layerCount, durationMs, noteIntervalMs = durationMs / 12, ageHours = 0 } = options;
  const createdAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
  const layers = createRange(layerCount).flatMap((layer) =>
    createSampleLayer(layer, durationMs, noteIntervalMs),
  );
  return { id, name, createdAt, updatedAt: createdAt, layers };
}

export function createSampleLibrary(): Recording[] {
  return [
    { name: 'Recording 5', layerCount: 2, durationMs: 12_000 },
    { name: 'Birthday fanfare', layerCount: 4, durationMs: 18_000, ageHours: 0.5 },
    {
      name: 'Wednesday morning hymn for Grandma Maude',
      layerCount: 3,
      durationMs: 600_000,
      noteIntervalMs: 3100,
      ageHours: 30,
    },
    { name: 'Spooky castle', layerCount: 1, durationMs: 27_000, ageHours: 80 },
    { name: 'Recording 1', layerCount: 1, durationMs: 7000, ageHours: 130 },
  ].map((options, index) => createSampleRecording(`sample-${index}`, options));
}
