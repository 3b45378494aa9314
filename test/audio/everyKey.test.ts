import { createRange } from '../../src/domain/math';
import { MAX_MIDI, MIN_MIDI } from '../../src/domain/music/pitch';
import { STOPS } from '../../src/services/audio/stops';
import type { Stop } from '../../src/services/audio/stops/Stop';
import { getExpectedHz } from './helpers/pipeMetrics';
import { renderSynthesizerInSteps } from './helpers/offlineRender';
import { getExcerpt, getLevelDb } from './helpers/signal';
import {
  applySmallSpeaker,
  findFundamentalHz,
  getAWeightedDb,
  getCents,
  getInharmonicDb,
  getKeyHz,
  getPowerSpectrum,
} from './helpers/spectrum';

const MIDI_NOTES = createRange(MAX_MIDI - MIN_MIDI + 1).map((index) => MIN_MIDI + index);
const SLOT_SECONDS = 1.4;
const ONSET_OFFSET_SECONDS = 0.05;
const HOLD_SECONDS = 1.1;

/** Renders every key in turn, dry, and measures each. */
async function measureKeys(stop: Stop, sampleRate: number) {
  const getOnTime = (index: number) => index * SLOT_SECONDS + ONSET_OFFSET_SECONDS;
  const seconds = (MIDI_NOTES.length + 0.01) * SLOT_SECONDS;
  const options = { seconds, sampleRate, hasReverb: false, stepSeconds: SLOT_SECONDS };
  const audio = await renderSynthesizerInSteps(options, (synthesizer, index) => {
    synthesizer.noteOn(MIN_MIDI + index, stop, 0, getOnTime(index));
    synthesizer.noteOff(MIN_MIDI + index, 0, getOnTime(index) + HOLD_SECONDS);
  });

  return MIDI_NOTES.map((midi, index) => {
    const expectedHz = getExpectedHz(stop, midi);
    const steady = getExcerpt(audio, getOnTime(index) + 0.35, getOnTime(index) + HOLD_SECONDS);
    const spectrum = getPowerSpectrum(steady);
    const attackEndTime = getOnTime(index) + Math.max(0.02, 2 / expectedHz);
    return {
      midi,
      expectedHz,
      tuningCents: getCents(findFundamentalHz(spectrum), expectedHz),
      inharmonicDb: getInharmonicDb(spectrum, expectedHz),
      smallSpeakerDb: getAWeightedDb(applySmallSpeaker(spectrum)),
      earlyLevelDb:
        getLevelDb(getExcerpt(audio, attackEndTime - 1 / expectedHz, attackEndTime)) - getLevelDb(steady),
    };
  });
}

describe.each([44_100, 48_000])('at %i Hz', (sampleRate) => {
  describe.each(Object.values(STOPS))('every key of $displayName', (stop) => {
    let keys: Awaited<ReturnType<typeof measureKeys>>;

    beforeAll(async () => {
      keys = await measureKeys(stop, sampleRate);
    });

    it('has its fundamental within 2 cents of equal temperament', () => {
      expect(keys.filter(({ tuningCents }) => !(Math.abs(tuningCents) <= 2))).toEqual([]);
    });

    it('has aliasing at least 55 dB below the tone', () => {
      expect(keys.filter(({ inharmonicDb }) => !(inharmonicDb <= -55))).toEqual([]);
    });

    it('is within 20 dB of its steady level by 20 ms or two periods', () => {
      expect(keys.filter(({ earlyLevelDb }) => !(earlyLevelDb >= -20))).toEqual([]);
    });

    it('is within 12 dB(A) of C4 on a small speaker', () => {
      const c4Db = keys.find(({ expectedHz }) => expectedHz === getKeyHz(60))?.smallSpeakerDb ?? NaN;
      expect(keys.filter(({ smallSpeakerDb }) => !(Math.abs(smallSpeakerDb - c4Db) <= 12))).toEqual([]);
    });
  });
});
