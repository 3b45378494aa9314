import { createRange } from '../../src/domain/math';
import { STOPS } from '../../src/services/audio/stops';
import type { Synthesizer } from '../../src/services/audio/synthesizer/createSynthesizer';
import { renderSynthesizerInSteps, type RenderedAudio } from './helpers/offlineRender';
import { renderScore, type ScoreNote } from './helpers/renderNotes';
import { getDiscontinuity, getExcerpt, getPeak } from './helpers/signal';

/** A step of -50 dBFS; one note peaks near -20 dBFS. */
const MAX_DISCONTINUITY = 0.003;
// Without noise or strong high harmonics, a step in the waveform stands out.
const FLUTE = { ...STOPS.flute8, chiffDb: undefined };
const STOPPED_FLUTE = { ...STOPS.stoppedFlute8, chiffDb: undefined };
const DRY = { hasReverb: false };

function expectCleanPlayback(audio: RenderedAudio): void {
  expect(getPeak(getExcerpt(audio))).toBeGreaterThan(0.01);
  expect(getDiscontinuity(getExcerpt(audio))).toBeLessThan(MAX_DISCONTINUITY);
}

function createNote(midi: number, onTime: number, offTime: number, layer = 0): ScoreNote {
  return { midi, stop: layer % 2 === 0 ? FLUTE : STOPPED_FLUTE, onTime, offTime, layer };
}

/** Holds C4, and calls `action` 0.5 s later. */
function renderActionOnHeldNote(action: (synthesizer: Synthesizer) => void): Promise<RenderedAudio> {
  return renderSynthesizerInSteps({ ...DRY, seconds: 1 }, (synthesizer, stepIndex) => {
    if (stepIndex === 0) synthesizer.noteOn(60, FLUTE, 0);
    if (stepIndex === 20) action(synthesizer);
  });
}

it('detects a note that is cut without a fade', async () => {
  const audio = await renderActionOnHeldNote((synthesizer) => synthesizer.silence());
  expect(getDiscontinuity(getExcerpt(audio))).toBeGreaterThan(MAX_DISCONTINUITY);
});

describe('does not click on', () => {
  it.each<[string, ScoreNote[]]>([
    ['an attack', [createNote(60, 0.1, 2)]],
    ['a release', [createNote(60, 0.1, 0.6)]],
    ['a release during the attack', [createNote(60, 0.1, 0.14)]],
    ['a retrigger', [createNote(60, 0.1, 0.5), createNote(60, 0.5, 0.8)]],
    ['voice stealing', createRange(20).map((index) => createNote(45 + index, 0.1 + index * 0.03, 0.9))],
  ])('%s', async (_, notes) => {
    expectCleanPlayback(await renderScore(notes, { ...DRY, seconds: 1.2, volume: 0.6 }));
  });

  it.each<[string, (synthesizer: Synthesizer) => void]>([
    ['a live release', (synthesizer) => synthesizer.noteOff(60, 0)],
    ['a volume change', (synthesizer) => synthesizer.setVolume(0)],
    ['a cancelled layer', (synthesizer) => synthesizer.cancelLayer(0)],
  ])('%s', async (_, action) => {
    expectCleanPlayback(await renderActionOnHeldNote(action));
  });
});

describe('four layers of glissandi, with more notes than voices, under live chords', () => {
  let audio: RenderedAudio;

  beforeAll(async () => {
    const getMidi = (index: number) => 36 + (index % 29);
    audio = await renderSynthesizerInSteps({ ...DRY, seconds: 3, volume: 0.5 }, (synthesizer, stepIndex) => {
      if (stepIndex > 80) return;
      for (const layer of createRange(4)) {
        const time = stepIndex * 0.025 + 0.15 + layer * 0.004;
        const burstLength = stepIndex % 10 === layer ? 24 : 1;
        for (const offset of createRange(burstLength)) {
          const midi = getMidi(stepIndex + layer * 7 + offset);
          synthesizer.noteOn(midi, layer % 2 === 0 ? FLUTE : STOPPED_FLUTE, layer, time);
          synthesizer.noteOff(midi, layer, burstLength > 1 ? time : time + 0.025);
        }
      }
      for (const midi of [48, 52, 55, 60]) {
        if (stepIndex % 10 === 1) synthesizer.noteOn(midi, FLUTE, -1);
        if (stepIndex % 10 === 7) synthesizer.noteOff(midi, -1);
      }
    });
  });

  it('do not click', () => {
    expectCleanPlayback(audio);
  });

  it('leave no note sounding', () => {
    expect(getPeak(getExcerpt(audio, 2.6))).toBe(0);
  });
});
