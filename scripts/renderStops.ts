import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { WaveFile } from 'wavefile';

import { STOPS } from '../src/services/audio/stops';
import type { Stop } from '../src/services/audio/stops/Stop';
import type { RenderedAudio } from '../test/audio/helpers/offlineRender';
import { ONSET_TIME, renderChord, renderScore, type ScoreNote } from '../test/audio/helpers/renderNotes';

const USAGE = 'Usage: npm run render:stops -- <outputDirectory> [--dry]';
const SAMPLE_MIDI_NOTES = [24, 36, 48, 60, 72, 84, 96];
const HOLD_SECONDS = 3;
const TAIL_SECONDS = 3;
const BEAT_SECONDS = 0.75;
const ARTICULATION_SECONDS = 0.05;
/** The first two lines of the tune "Old Hundredth" (1551), as bass, tenor, alto and soprano. */
const HYMN_CHORDS = [
  { beatCount: 2, midiNotes: [43, 59, 62, 67] },
  { beatCount: 1, midiNotes: [55, 59, 62, 67] },
  { beatCount: 1, midiNotes: [50, 57, 62, 66] },
  { beatCount: 1, midiNotes: [52, 55, 59, 64] },
  { beatCount: 1, midiNotes: [47, 54, 59, 62] },
  { beatCount: 2, midiNotes: [52, 55, 59, 67] },
  { beatCount: 2, midiNotes: [50, 54, 62, 69] },
  { beatCount: 2, midiNotes: [43, 55, 62, 71] },
  { beatCount: 2, midiNotes: [55, 62, 67, 71] },
  { beatCount: 1, midiNotes: [52, 59, 67, 71] },
  { beatCount: 1, midiNotes: [55, 59, 62, 71] },
  { beatCount: 1, midiNotes: [50, 57, 66, 69] },
  { beatCount: 1, midiNotes: [52, 59, 64, 67] },
  { beatCount: 2, midiNotes: [48, 64, 67, 72] },
  { beatCount: 2, midiNotes: [55, 62, 67, 71] },
  { beatCount: 3, midiNotes: [50, 62, 66, 69] },
];

function renderHymn(stop: Stop, hasReverb: boolean): Promise<RenderedAudio> {
  const notes: ScoreNote[] = [];
  let onTime = ONSET_TIME;
  for (const { beatCount, midiNotes } of HYMN_CHORDS) {
    const endTime = onTime + beatCount * BEAT_SECONDS;
    notes.push(...midiNotes.map((midi) => ({ midi, stop, onTime, offTime: endTime - ARTICULATION_SECONDS })));
    onTime = endTime;
  }
  return renderScore(notes, { seconds: onTime + TAIL_SECONDS, hasReverb });
}

function writeWavFile(filePath: string, { left, right, sampleRate }: RenderedAudio): void {
  const file = new WaveFile();
  file.fromScratch(2, sampleRate, '32f', [left, right]);
  writeFileSync(filePath, file.toBuffer());
}

async function renderStops(outputDirectory: string, hasReverb: boolean): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  const offTime = ONSET_TIME + HOLD_SECONDS;
  for (const stop of Object.values(STOPS)) {
    for (const midi of SAMPLE_MIDI_NOTES) {
      const audio = await renderChord(stop, [midi], { offTime, seconds: offTime + TAIL_SECONDS, hasReverb });
      writeWavFile(path.join(outputDirectory, `${stop.id}-${midi}.wav`), audio);
    }
    writeWavFile(path.join(outputDirectory, `${stop.id}-hymn.wav`), await renderHymn(stop, hasReverb));
    console.log(`Rendered ${stop.displayName}`);
  }
}

const { values, positionals } = parseArgs({ options: { dry: { type: 'boolean' } }, allowPositionals: true });
const [outputDirectory] = positionals;
if (outputDirectory === undefined) {
  console.error(USAGE);
  process.exitCode = 1;
} else {
  void renderStops(outputDirectory, !values.dry);
}
