import { createRange } from '../../src/domain/math';
import { STOPS } from '../../src/services/audio/stops';
import type { Stop } from '../../src/services/audio/stops/Stop';
import { SOFT_CLIP_THRESHOLD } from '../../src/services/audio/synthesizer/output';
import { renderSynthesizer, type RenderedAudio } from './helpers/offlineRender';
import { getSteadySpectrum, renderHeldNote } from './helpers/pipeMetrics';
import { renderChord } from './helpers/renderNotes';
import { convertPowerToDb, getExcerpt, getPeak, sumValues } from './helpers/signal';
import { getAWeightedDb } from './helpers/spectrum';

function getStereoPeak(audio: RenderedAudio): number {
  return Math.max(getPeak(getExcerpt(audio)), getPeak(getExcerpt(audio, 0, Infinity, 'right')));
}

async function measureC4Spectrum(stop: Stop) {
  return getSteadySpectrum(await renderHeldNote(stop, stop.footage === "16'" ? 72 : 60, true));
}

describe('at the default volume', () => {
  it('Principal C4 is at least -24 dBFS RMS', async () => {
    const { powers } = await measureC4Spectrum(STOPS.principal8);
    expect(convertPowerToDb(sumValues(powers))).toBeGreaterThanOrEqual(-24);
  });

  it.each(Object.values(STOPS))(
    '$displayName sounding C4 is within 6 dB(A) of the Principal',
    async (stop) => {
      const principalDb = getAWeightedDb(await measureC4Spectrum(STOPS.principal8));
      expect(Math.abs(getAWeightedDb(await measureC4Spectrum(stop)) - principalDb)).toBeLessThanOrEqual(6);
    },
  );

  it.each(Object.values(STOPS))(
    "four notes of $displayName stay in the soft clip's linear range",
    async (stop) => {
      for (const rootMidi of [36, 48, 60, 72]) {
        const chord = [0, 4, 7, 12].map((interval) => rootMidi + interval);
        expect(getStereoPeak(await renderChord(stop, chord, { seconds: 2.5 }))).toBeLessThan(
          SOFT_CLIP_THRESHOLD,
        );
      }
    },
  );
});

it('peaks under 1.0 with 16 Full Organ notes and a click at volume 1', async () => {
  const audio = await renderSynthesizer({ seconds: 2, volume: 1 }, (synthesizer) => {
    for (const index of createRange(16)) synthesizer.noteOn(48 + index, STOPS.tutti, 0, 0.1);
    synthesizer.clickAt(1, true);
  });
  expect(getStereoPeak(audio)).toBeGreaterThan(SOFT_CLIP_THRESHOLD);
  expect(getStereoPeak(audio)).toBeLessThan(1);
});

it('silences notes and clicks at volume 0', async () => {
  const audio = await renderSynthesizer({ seconds: 0.5, volume: 0 }, (synthesizer) => {
    synthesizer.noteOn(60, STOPS.tutti, 0, 0.1);
    synthesizer.clickAt(0.2, true);
  });
  expect(getStereoPeak(audio)).toBe(0);
});
