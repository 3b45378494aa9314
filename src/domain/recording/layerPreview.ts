import type { NoteEvent } from './noteEvent';
import type { LayerSummary } from './recording';

const SLICE_COUNT = 16;

export function createPreview(events: readonly NoteEvent[], durationMs: number): number[] {
  const preview = new Array<number>(SLICE_COUNT).fill(0);
  const slicesPerMs = SLICE_COUNT / (durationMs + 1);
  const onsetsByMidi: number[] = [];
  for (const { type, midi, tMs } of events) {
    if (type === 'on') onsetsByMidi[midi] = tMs;
    if (type !== 'off') continue;
    const onsetSlice = (onsetsByMidi[midi] ?? tMs) * slicesPerMs;
    // A note too short to reach the middle of a slice shows only where that slice has no other.
    preview[Math.floor(onsetSlice)] ||= midi;
    for (let slice = Math.round(onsetSlice); slice + 0.5 < tMs * slicesPerMs; slice++) preview[slice] = midi;
  }
  return preview;
}

/** Joins neighbouring slices of one pitch into a bar. */
export function getPreviewBars({
  durationMs,
  preview,
}: LayerSummary): { startMs: number; endMs: number; midi: number }[] {
  const sliceMs = durationMs / preview.length;
  return preview.flatMap((midi, slice) => {
    if (midi === 0 || midi === preview[slice - 1]) return [];
    let endSlice = slice + 1;
    while (preview[endSlice] === midi) endSlice += 1;
    return { startMs: slice * sliceMs, endMs: endSlice * sliceMs, midi };
  });
}
