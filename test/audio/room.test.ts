import { createRange } from '../../src/domain/math';
import { STOPS } from '../../src/services/audio/stops';
import { createNodeFactory } from '../../src/services/audio/synthesizer/nodeFactory';
import { createRoom } from '../../src/services/audio/synthesizer/room';
import {
  castToLibraryContext,
  createOfflineContext,
  GRAPH_CONSTRUCTORS,
  renderContext,
  type RenderedAudio,
} from './helpers/offlineRender';
import { renderChord } from './helpers/renderNotes';
import { convertPowerToDb, getExcerpt, getLevelDb, getPeak, sumValues, type Signal } from './helpers/signal';
import { getBandPower, getPowerSpectrum } from './helpers/spectrum';

const IMPULSE_TIME = 0.1;
const RESPONSE_SECONDS = 2.3;
const FRAME_SECONDS = 0.045;
const HOP_SECONDS = 0.005;

function renderImpulseResponse(hasReverb: boolean): Promise<RenderedAudio> {
  const context = createOfflineContext({ seconds: RESPONSE_SECONDS });
  const factory = createNodeFactory(GRAPH_CONSTRUCTORS, castToLibraryContext(context));
  const impulse = factory.context.createBuffer(1, 2, context.sampleRate);
  impulse.copyToChannel(Float32Array.of(1, 0), 0);
  const source = factory.createBufferSource();
  source.buffer = impulse;
  source.connect(createRoom(factory, factory.context.destination, hasReverb).bus);
  source.start(IMPULSE_TIME);
  return renderContext(context);
}

/** The power in the octave around `centerHz`, frame by frame. */
function getOctaveTrack(audio: RenderedAudio, centerHz: number): number[] {
  return createRange(Math.floor((RESPONSE_SECONDS - FRAME_SECONDS) / HOP_SECONDS)).map((index) => {
    const frame = getExcerpt(audio, index * HOP_SECONDS, index * HOP_SECONDS + FRAME_SECONDS);
    return getBandPower(getPowerSpectrum(frame), centerHz / Math.SQRT2, centerHz * Math.SQRT2);
  });
}

/** RT60 from the fall of the backward-integrated power between -5 and -25 dB (T20). */
function getReverberationSeconds(audio: RenderedAudio, centerHz: number): number {
  const track = getOctaveTrack(audio, centerHz);
  const decayDb = track.map((_, index) => convertPowerToDb(sumValues(track.slice(index)) / sumValues(track)));
  const getCrossingTime = (levelDb: number) => HOP_SECONDS * decayDb.findIndex((value) => value < levelDb);
  return 3 * (getCrossingTime(-25) - getCrossingTime(-5));
}

function getDotProduct(left: Signal, right: Signal): number {
  return left.samples.reduce((sum, sample, index) => sum + sample * (right.samples[index] ?? 0), 0);
}

describe('the impulse response', () => {
  let dry: RenderedAudio;
  let wet: RenderedAudio;
  let leftTail: Signal;
  let rightTail: Signal;

  beforeAll(async () => {
    dry = await renderImpulseResponse(false);
    const mix = await renderImpulseResponse(true);
    const subtractDry = (sample: number, index: number) => sample - (dry.left[index] ?? 0);
    wet = { ...mix, left: mix.left.map(subtractDry), right: mix.right.map(subtractDry) };
    leftTail = getExcerpt(wet, IMPULSE_TIME + 0.08);
    rightTail = getExcerpt(wet, IMPULSE_TIME + 0.08, Infinity, 'right');
  });

  it.each([250, 500, 1000, 2000])('has an RT60 of 1.8 ± 0.3 s at %i Hz', (centerHz) => {
    expect(Math.abs(getReverberationSeconds(wet, centerHz) - 1.8)).toBeLessThanOrEqual(0.3);
  });

  it.each([4000, 8000])('decays faster at %i Hz than at 2 kHz', (centerHz) => {
    expect(getReverberationSeconds(wet, centerHz)).toBeLessThan(getReverberationSeconds(wet, 2000) - 0.1);
  });

  it('has a dry gain of 0.75', () => {
    expect(getPeak(getExcerpt(dry))).toBeCloseTo(0.75, 3);
  });

  it('has a wet gain of 0.25 at unit power gain', () => {
    const getEnergy = (audio: RenderedAudio) => sumValues(getOctaveTrack(audio, 1000));
    expect(0.75 * Math.sqrt(getEnergy(wet) / getEnergy(dry))).toBeCloseTo(0.25, 1.5);
  });

  it('has a tail correlation under 0.3 between the channels', () => {
    const energy = Math.sqrt(getDotProduct(leftTail, leftTail) * getDotProduct(rightTail, rightTail));
    expect(Math.abs(getDotProduct(leftTail, rightTail) / energy)).toBeLessThan(0.3);
  });

  it('keeps its tail in a mono sum', () => {
    const samples = leftTail.samples.map((sample, index) => (sample + (rightTail.samples[index] ?? 0)) / 2);
    expect(getLevelDb({ ...leftTail, samples })).toBeGreaterThan(getLevelDb(leftTail) - 4);
  });
});

it('carries the release of a note', async () => {
  const audio = await renderChord(STOPS.principal8, [60], { offTime: 2, seconds: 3 });
  expect(getLevelDb(getExcerpt(audio, 2.4, 2.6))).toBeGreaterThan(getLevelDb(getExcerpt(audio, 1.5, 2)) - 35);
});
