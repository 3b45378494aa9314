import { createRange } from '../../src/domain/math';
import { MAX_MIDI, MIN_MIDI } from '../../src/domain/music/pitch';
import { STOP_IDS } from '../../src/domain/music/stopIds';
import { LIVE_LAYER, type AudioEngine } from '../../src/services/audio/AudioEngine';
import { createAudioEngine } from '../../src/services/audio/createAudioEngine';
import { createFakeAudioApi } from './helpers/fakeAudioApi';

const KEY_COUNT = MAX_MIDI - MIN_MIDI + 1;

let fake: ReturnType<typeof createFakeAudioApi>;
let engine: AudioEngine;

beforeEach(async () => {
  jest.useFakeTimers();
  fake = createFakeAudioApi();
  engine = createAudioEngine(fake.audioApi);
  await engine.start();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Cycles through every key of every stop, with the engine's other calls between the notes. */
function playNotes(noteCount: number): void {
  for (const index of createRange(noteCount)) {
    const midi = MIN_MIDI + (index % KEY_COUNT);
    const stopId = STOP_IDS[index % STOP_IDS.length] ?? STOP_IDS[0];
    engine.setStop(stopId);
    engine.setVolume(0.5);
    engine.clickAt(engine.now() + 0.1, false);
    engine.noteOn(midi, stopId, LIVE_LAYER);
    fake.advanceTime(0.025);
    engine.noteOff(midi, LIVE_LAYER);
    engine.cancelClicks();
    engine.cancelLayer(0);
  }
}

describe('1,000 notes make no graph call', () => {
  it('before the first start', () => {
    engine = createAudioEngine(fake.audioApi);
    const { callCount } = fake.graph;
    playNotes(1000);
    expect(fake.graph.callCount).toBe(callCount);
  });

  it('while suspended', async () => {
    await engine.suspend();
    const { callCount } = fake.graph;
    playNotes(1000);
    expect(fake.graph.callCount).toBe(callCount);
  });

  it('after the system has stopped the context', () => {
    fake.getContext().state = 'suspended';
    const { callCount } = fake.graph;
    playNotes(1000);
    expect(fake.graph.callCount).toBe(callCount);
  });
});

it('creates no node for 5,000 notes', () => {
  const nodeCount = fake.graph.nodes.length;
  playNotes(5000);
  expect(fake.graph.nodes).toHaveLength(nodeCount);
});

it('starts every note on time when four layers each play 40 notes a second', () => {
  const onTimes = createRange(200).map((stepIndex) => 0.15 + stepIndex * 0.025);
  const { riseTimes } = fake.graph;
  for (const [stepIndex, onTime] of onTimes.entries()) {
    for (const layer of createRange(4)) {
      engine.noteOff(MIN_MIDI + ((stepIndex - 1) % KEY_COUNT), layer, onTime);
      engine.noteOn(MIN_MIDI + (stepIndex % KEY_COUNT), 'trombone16', layer, onTime);
    }
    fake.advanceTime(0.025);
  }
  const startedOnTimes = onTimes.slice(0, -6);
  const getNoteCount = (onTime: number) => riseTimes.filter((time) => time === onTime).length;
  expect(startedOnTimes.map(getNoteCount)).toEqual(startedOnTimes.map(() => 4));
});

it('builds at most 96 waves for all keys of all stops', () => {
  playNotes(2 * KEY_COUNT * STOP_IDS.length);
  expect(fake.graph.waveCount).toBeLessThanOrEqual(96);
});

it("makes each node with two consumers, and each of those consumers, 'explicit'", () => {
  engine.noteOn(60, 'tutti', LIVE_LAYER);
  const splittingNodes = fake.graph.nodes.filter(({ consumers }) => consumers.size > 1);
  const modes = splittingNodes
    .flatMap((node) => [node, ...node.consumers])
    .map(({ options }) => options.channelCountMode);
  expect(new Set(modes)).toEqual(new Set(['explicit']));
});

describe('a voice', () => {
  it('is disconnected after its release', () => {
    const idleConnectionCount = fake.getConnectionCount();
    playNotes(100);
    fake.advanceTime(0.3);
    expect(fake.getConnectionCount()).toBe(idleConnectionCount);
  });

  it.each([
    ['trumpet8', 1],
    ['tutti', 2],
  ] as const)('of %s sustains on %i oscillators and no noise', (stopId, oscillatorCount) => {
    const idleConnectionCount = fake.getConnectionCount();
    engine.noteOn(60, stopId, LIVE_LAYER);
    fake.advanceTime(0.5);
    expect(fake.getConnectionCount() - idleConnectionCount).toBe(oscillatorCount);
  });
});

it.each([
  ['tutti', 22],
  ['principal8', 32],
] as const)('sustains 16 notes of %s on %i oscillators', (stopId, oscillatorCount) => {
  const idleConnectionCount = fake.getConnectionCount();
  for (const index of createRange(16)) engine.noteOn(48 + index, stopId, LIVE_LAYER);
  fake.advanceTime(0.5);
  expect(fake.getConnectionCount() - idleConnectionCount).toBe(oscillatorCount);
});

describe('setStop', () => {
  it('builds no wave before it returns', () => {
    const { waveCount } = fake.graph;
    engine.setStop('tutti');
    expect(fake.graph.waveCount).toBe(waveCount);
  });

  it('leaves no wave for noteOn to build after 200 ms', () => {
    engine.setStop('tutti');
    fake.advanceTime(0.2);
    const { waveCount } = fake.graph;
    for (const index of createRange(KEY_COUNT)) engine.noteOn(MIN_MIDI + index, 'tutti', LIVE_LAYER);
    expect(fake.graph.waveCount).toBe(waveCount);
  });
});
