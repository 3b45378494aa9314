import * as fc from 'fast-check';

import { createRange } from '../../src/domain/math';
import { LIVE_LAYER } from '../../src/services/audio/AudioEngine';
import { STOPS } from '../../src/services/audio/stops';
import type { Stop } from '../../src/services/audio/stops/Stop';
import type { Synthesizer } from '../../src/services/audio/synthesizer/createSynthesizer';
import { renderSynthesizerInSteps, type RenderedAudio } from './helpers/offlineRender';
import { renderScore } from './helpers/renderNotes';
import {
  convertPowerToDb,
  findOnsetTimes,
  getExcerpt,
  getLevelDb,
  getPeak,
  getTonePower,
} from './helpers/signal';
import { getKeyHz } from './helpers/spectrum';

/** One sine per key, so that the notes of a cluster can be told apart. */
const SINE: Stop = {
  ...STOPS.crumhorn8,
  registers: [{ minMidi: 24, maxMidi: 96, partials: [{ ratio: 1, gain: 1 }] }],
};
const MIDI_NOTES = createRange(37).map((index) => 60 + index);
const SIXTEEN_NOTES = MIDI_NOTES.slice(0, 16);
const OPTIONS = { seconds: 1.5, hasReverb: false, volume: 0.5 };

/** Calls each action in the step of 25 ms that its key names in milliseconds. */
function renderActions(actions: Record<number, (synthesizer: Synthesizer) => void>): Promise<RenderedAudio> {
  return renderSynthesizerInSteps(OPTIONS, (synthesizer, stepIndex) =>
    actions[stepIndex * 25]?.(synthesizer),
  );
}

function getSoundingNotes(audio: RenderedAudio, time: number): number[] {
  return MIDI_NOTES.filter(
    (midi) => convertPowerToDb(getTonePower(getExcerpt(audio), getKeyHz(midi), time, 0.25)) > -50,
  );
}

function holdSixteenNotes(synthesizer: Synthesizer): void {
  for (const midi of SIXTEEN_NOTES) synthesizer.noteOn(midi, SINE, LIVE_LAYER);
}

describe('a 17th note', () => {
  const pressSeventeenthKey = (synthesizer: Synthesizer) => synthesizer.noteOn(90, SINE, LIVE_LAYER);
  const scheduleSeventeenthNote = (synthesizer: Synthesizer) => synthesizer.noteOn(90, SINE, 0, 0.65);

  it('replaces the oldest note', async () => {
    const audio = await renderActions({ 0: holdSixteenNotes, 500: pressSeventeenthKey });
    expect(getSoundingNotes(audio, 0.3)).toEqual(SIXTEEN_NOTES);
    expect(getSoundingNotes(audio, 0.7)).toEqual([...SIXTEEN_NOTES.slice(1), 90]);
  });

  it('fades the oldest note by 30 dB in 10 ms', async () => {
    const silentStop = { ...SINE, levelDb: -200 };
    const audio = await renderActions({
      0: (synthesizer) => synthesizer.noteOn(96, SINE, LIVE_LAYER),
      500: (synthesizer) => SIXTEEN_NOTES.forEach((midi) => synthesizer.noteOn(midi, silentStop, 0, 0.6)),
    });
    const heldDb = getLevelDb(getExcerpt(audio, 0.5, 0.6));
    expect(getLevelDb(getExcerpt(audio, 0.6, 0.602))).toBeGreaterThan(heldDb - 6);
    expect(getLevelDb(getExcerpt(audio, 0.61, 0.612))).toBeLessThan(heldDb - 30);
  });

  it("is not cut, nor is any other, by the stolen note's release", async () => {
    const audio = await renderActions({
      0: holdSixteenNotes,
      500: pressSeventeenthKey,
      800: (synthesizer) => synthesizer.noteOff(60, LIVE_LAYER),
    });
    expect(getSoundingNotes(audio, 1.2)).toEqual([...SIXTEEN_NOTES.slice(1), 90]);
  });

  it('steals nothing if a key is released before its scheduled time', async () => {
    const audio = await renderActions({
      0: holdSixteenNotes,
      500: scheduleSeventeenthNote,
      550: (synthesizer) => synthesizer.noteOff(75, LIVE_LAYER),
    });
    expect(getSoundingNotes(audio, 1)).toEqual([...SIXTEEN_NOTES.slice(0, -1), 90]);
  });

  it('steals nothing if its layer is cancelled before its scheduled time', async () => {
    const audio = await renderActions({
      0: holdSixteenNotes,
      500: scheduleSeventeenthNote,
      550: (synthesizer) => synthesizer.cancelLayer(0),
    });
    expect(getSoundingNotes(audio, 1)).toEqual(SIXTEEN_NOTES);
  });

  it('steals the next oldest note if a live note has stolen first', async () => {
    const audio = await renderActions({
      0: holdSixteenNotes,
      500: scheduleSeventeenthNote,
      550: (synthesizer) => synthesizer.noteOn(93, SINE, LIVE_LAYER),
    });
    expect(getSoundingNotes(audio, 1)).toEqual([...SIXTEEN_NOTES.slice(2), 90, 93]);
  });
});

describe('a glissando of 36 keys in one frame', () => {
  function slideToTopKey(synthesizer: Synthesizer): void {
    for (const midi of MIDI_NOTES.slice(1)) {
      synthesizer.noteOn(midi, SINE, LIVE_LAYER);
      if (midi < 96) synthesizer.noteOff(midi, LIVE_LAYER);
    }
  }

  it('keeps the held note and sounds the last key', async () => {
    const audio = await renderActions({
      0: (synthesizer) => synthesizer.noteOn(60, SINE, 0),
      500: slideToTopKey,
    });
    expect(getSoundingNotes(audio, 0.8)).toEqual([60, 96]);
  });
});

describe('a live note', () => {
  it('sounds when it is released in the frame of its press', async () => {
    const audio = await renderActions({
      100(synthesizer) {
        synthesizer.noteOn(60, SINE, LIVE_LAYER);
        synthesizer.noteOff(60, LIVE_LAYER);
      },
    });
    expect(getPeak(getExcerpt(audio))).toBeGreaterThan(0.01);
  });

  it('does not cut a playback note of the same pitch', async () => {
    const audio = await renderActions({
      0: (synthesizer) => synthesizer.noteOn(60, SINE, 0),
      200: (synthesizer) => synthesizer.noteOn(60, SINE, LIVE_LAYER),
      400: (synthesizer) => synthesizer.noteOff(60, LIVE_LAYER),
    });
    expect(getSoundingNotes(audio, 1)).toEqual([60]);
  });

  it('starts within 10 ms when scheduled notes have taken every voice', async () => {
    const audio = await renderActions({
      100(synthesizer) {
        for (const midi of MIDI_NOTES) synthesizer.noteOn(midi, SINE, 0, 0.25);
        synthesizer.noteOn(48, SINE, LIVE_LAYER);
      },
    });
    expect(findOnsetTimes(getExcerpt(audio))[0]).toBeLessThan(0.11);
  });
});

describe('playback', () => {
  it.each(Object.values(STOPS))('starts a note of $displayName within 1 ms of its time', async (stop) => {
    const audio = await renderScore([{ midi: 60, stop, onTime: 0.2345, offTime: 0.3 }], { seconds: 0.4 });
    expect(findOnsetTimes(getExcerpt(audio))).toEqual([expect.closeTo(0.2345 + 0.0005, 3)]);
  });

  it('sustains a pitch that ends and starts at the same instant', async () => {
    const notes = [0.1, 0.5].map((onTime) => ({
      midi: 60,
      stop: SINE,
      onTime,
      offTime: onTime === 0.1 ? 0.5 : 2,
    }));
    expect(getSoundingNotes(await renderScore(notes, OPTIONS), 1)).toEqual([60]);
  });

  it('stops the sounding and the scheduled notes of a cancelled layer only', async () => {
    const audio = await renderActions({
      0: (synthesizer) => [0, 1].forEach((layer) => synthesizer.noteOn(60 + 4 * layer, SINE, layer)),
      500: (synthesizer) => [0, 1].forEach((layer) => synthesizer.noteOn(72 + 4 * layer, SINE, layer, 0.65)),
      550: (synthesizer) => synthesizer.cancelLayer(0),
    });
    expect(getSoundingNotes(audio, 1)).toEqual([64, 76]);
  });

  it('sounds the last chord, and only that, after any run of dense chords', async () => {
    const chordArbitrary = fc.subarray(MIDI_NOTES, { minLength: 8, maxLength: 16 });
    const property = fc.asyncProperty(
      fc.array(chordArbitrary, { minLength: 6, maxLength: 6 }),
      fc.integer({ min: 5, max: 120 }),
      async (chords, chordMs) => {
        const getTime = (index: number) => (index < chords.length ? 0.2 + (index * chordMs) / 1000 : 2);
        const notes = chords.flatMap((chord, index) =>
          chord.map((midi) => ({
            midi,
            stop: SINE,
            onTime: getTime(index),
            offTime: getTime(index + 1),
            layer: midi % 4,
          })),
        );
        expect(getSoundingNotes(await renderScore(notes, OPTIONS), 1.2)).toEqual(chords.at(-1));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });
});
