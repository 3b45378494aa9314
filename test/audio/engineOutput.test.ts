import { createRange } from '../../src/domain/math';
import type { StopId } from '../../src/domain/music/stopIds';
import { LIVE_LAYER, type AudioEngine } from '../../src/services/audio/AudioEngine';
import type { RenderedAudio } from './helpers/offlineRender';
import { renderEngine } from './helpers/renderEngine';
import { findOnsetTimes, getExcerpt, getLevelDb, getPeak, type Signal } from './helpers/signal';
import { findFundamentalHz, getCents, getPowerSpectrum } from './helpers/spectrum';

const startEngine = (engine: AudioEngine) => engine.start();
const suspendEngine = (engine: AudioEngine) => engine.suspend();
const pressKey = (engine: AudioEngine) => engine.noteOn(60, 'principal8', LIVE_LAYER);

async function measurePitchHz(stopId: StopId): Promise<number> {
  const audio = await renderEngine(1.5, [
    [0, startEngine],
    [0.1, (engine) => engine.noteOn(48, stopId, LIVE_LAYER)],
  ]);
  return findFundamentalHz(getPowerSpectrum(getExcerpt(audio, 0.5)));
}

it("acceptance check 6: Sub Bass 16' sounds one octave below Principal 8' on the same key", async () => {
  const intervalCents = getCents(await measurePitchHz('subBass16'), await measurePitchHz('principal8'));
  expect(Math.abs(intervalCents + 1200)).toBeLessThan(2);
});

it('applies a volume that was set while suspended', async () => {
  const audio = await renderEngine(1, [
    [0, startEngine],
    [0.1, suspendEngine],
    [0.2, (engine) => engine.setVolume(0)],
    [0.3, startEngine],
    [0.6, pressKey],
  ]);
  expect(getPeak(getExcerpt(audio))).toBeLessThan(1e-5);
});

describe('clicks', () => {
  it('begin within 1 ms of their times', async () => {
    const clickTimes = createRange(8).map((index) => 0.2 + index * 0.4321);
    const audio = await renderEngine(3.6, [
      [0, startEngine],
      ...clickTimes.map((time, index): [number, (engine: AudioEngine) => void] => [
        time - 0.15,
        (engine) => engine.clickAt(time, index % 4 === 0),
      ]),
    ]);
    expect(findOnsetTimes(getExcerpt(audio))).toEqual(clickTimes.map((time) => expect.closeTo(time, 3)));
  });

  describe('when accented', () => {
    let accent: Signal;
    let beat: Signal;

    beforeAll(async () => {
      const audio = await renderEngine(0.7, [
        [0, startEngine],
        [0, (engine) => engine.clickAt(0.1, true)],
        [0.3, (engine) => engine.clickAt(0.4, false)],
      ]);
      accent = getExcerpt(audio, 0.1, 0.143);
      beat = getExcerpt(audio, 0.4, 0.443);
    });

    it('are higher', () => {
      expect(findFundamentalHz(getPowerSpectrum(accent))).toBeGreaterThan(
        1.3 * findFundamentalHz(getPowerSpectrum(beat)),
      );
    });

    it('are louder', () => {
      expect(getLevelDb(accent)).toBeGreaterThan(getLevelDb(beat) + 3);
    });
  });
});

describe('cancelClicks', () => {
  let audio: RenderedAudio;

  beforeAll(async () => {
    audio = await renderEngine(0.6, [
      [0, startEngine],
      [0.1, (engine) => [0.199, 0.4].forEach((time) => engine.clickAt(time, false))],
      [0.2, (engine) => engine.cancelClicks()],
    ]);
  });

  it('removes only the clicks that have not begun', () => {
    expect(findOnsetTimes(getExcerpt(audio))).toEqual([expect.closeTo(0.199, 3)]);
  });

  it('lets a click that has begun decay to silence', () => {
    expect(getPeak(getExcerpt(audio, 0.35))).toBeLessThan(1e-4);
  });
});

describe('after a suspension', () => {
  it('no held note, scheduled note, click or reverb tail sounds', async () => {
    const audio = await renderEngine(3.2, [
      [0, startEngine],
      [0, pressKey],
      [0.5, (engine) => engine.noteOn(64, 'tutti', 0, 0.65)],
      [0.5, (engine) => engine.clickAt(0.65, true)],
      [0.5, suspendEngine],
      [0.525, startEngine],
    ]);
    expect(getPeak(getExcerpt(audio, 0.4, 0.5))).toBeGreaterThan(0.05);
    expect(getPeak(getExcerpt(audio, 0.525))).toBeLessThan(1e-5);
  });

  it('the reverb returns once the old tail has passed', async () => {
    const audio = await renderEngine(3.6, [
      [0, startEngine],
      [0, pressKey],
      [0.5, suspendEngine],
      [0.525, startEngine],
      [2.5, pressKey],
      [3, (engine) => engine.noteOff(60, LIVE_LAYER)],
    ]);
    expect(getLevelDb(getExcerpt(audio, 3.3))).toBeGreaterThan(-60);
  });
});
