import { LIVE_LAYER, type AudioEngine } from '../../src/services/audio/AudioEngine';
import { createAudioEngine } from '../../src/services/audio/createAudioEngine';
import { createFakeAudioApi } from './helpers/fakeAudioApi';

let fake: ReturnType<typeof createFakeAudioApi>;
let engine: AudioEngine;

beforeEach(() => {
  jest.useFakeTimers();
  fake = createFakeAudioApi();
  engine = createAudioEngine(fake.audioApi);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

function isNoteAccepted(): boolean {
  const { callCount } = fake.graph;
  engine.noteOn(60, 'principal8', LIVE_LAYER);
  return fake.graph.callCount > callCount;
}

function delayNextResume(delayMs: number): void {
  fake.resumeMock.mockImplementationOnce(async (context) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    context.state = 'running';
  });
}

describe('start', () => {
  it('accepts notes once it resolves', async () => {
    await engine.start();
    expect(isNoteAccepted()).toBe(true);
  });

  it('selects the iOS session that ignores the silent switch', async () => {
    await engine.start();
    expect(fake.audioManager.setAudioSessionOptions).toHaveBeenCalledWith({
      iosCategory: 'playback',
      iosMode: 'default',
    });
  });

  it('succeeds on an output device that runs at 192 kHz', async () => {
    await expect(createAudioEngine(createFakeAudioApi(192_000).audioApi).start()).resolves.toBeUndefined();
  });

  it('does not resume again while running or starting', async () => {
    await Promise.all([engine.start(), engine.start()]);
    await engine.start();
    expect(fake.resumeMock).toHaveBeenCalledTimes(1);
  });

  it('waits for a state that lags resume()', async () => {
    fake.resumeMock.mockResolvedValueOnce(undefined);
    const onStarted = jest.fn();
    void engine.start().then(onStarted);
    await jest.advanceTimersByTimeAsync(500);
    expect(onStarted).not.toHaveBeenCalled();

    fake.getContext().state = 'running';
    await jest.advanceTimersByTimeAsync(20);
    expect(onStarted).toHaveBeenCalled();
  });

  it.each([
    ['the state never becomes running', Promise.resolve(undefined)],
    ['resume() never settles', new Promise<undefined>(() => {})],
  ])('rejects after a timeout when %s', async (_, resumeResult) => {
    fake.resumeMock.mockReturnValueOnce(resumeResult);
    const rejection = expect(engine.start()).rejects.toThrow('expected "running"');
    await jest.advanceTimersByTimeAsync(5000);
    await rejection;
  });

  it('retries on a new context after resume() rejects', async () => {
    fake.resumeMock.mockRejectedValueOnce(new Error('no output'));
    await expect(engine.start()).rejects.toThrow('no output');
    await engine.start();
    expect(fake.contexts.map(({ state }) => state)).toEqual(['closed', 'running']);
  });

  it('reuses the context after suspend', async () => {
    await engine.start();
    await engine.suspend();
    await engine.start();
    expect(fake.contexts.map(({ state }) => state)).toEqual(['running']);
  });

  it('replaces a context that the system stopped with notes in it', async () => {
    await engine.start();
    engine.noteOn(60, 'principal8', LIVE_LAYER);
    fake.getContext().state = 'suspended';
    await engine.start();
    expect(fake.contexts.map(({ state }) => state)).toEqual(['closed', 'running']);
  });

  it('ends running when called during a pending suspend', async () => {
    await engine.start();
    await Promise.all([engine.suspend(), engine.start()]);
    expect(isNoteAccepted()).toBe(true);
  });
});

describe('suspend', () => {
  it('ignores notes at once', async () => {
    await engine.start();
    void engine.suspend();
    expect(isNoteAccepted()).toBe(false);
  });

  it('ends suspended when called during a pending start', async () => {
    delayNextResume(100);
    const start = engine.start();
    await jest.advanceTimersByTimeAsync(10);
    const suspension = engine.suspend();
    await jest.advanceTimersByTimeAsync(100);
    await Promise.all([start, suspension]);
    expect(fake.getContext().state).toBe('suspended');
  });

  it('resolves before the first start', async () => {
    await expect(engine.suspend()).resolves.toBeUndefined();
  });

  it('closes a context that fails to suspend, and resolves', async () => {
    await engine.start();
    fake.getContext().suspend.mockRejectedValueOnce(new Error('driver error'));
    await engine.suspend();
    expect(fake.getContext().state).toBe('closed');
  });

  it('closes a context that the system stopped, so that the library cannot restart its notes', async () => {
    await engine.start();
    engine.noteOn(60, 'principal8', LIVE_LAYER);
    fake.getContext().state = 'suspended';
    await engine.suspend();
    expect(fake.getContext().state).toBe('closed');
  });

  it('leaves no timer running', async () => {
    await engine.start();
    await engine.suspend();
    expect(jest.getTimerCount()).toBe(0);
  });
});

it('holds the audio focus from each start until the next suspend', async () => {
  await engine.start();
  await engine.suspend();
  await engine.start();
  expect(fake.audioManager.observeAudioInterruptions.mock.calls).toEqual([[true], [false], [true]]);
});

describe('now', () => {
  it('returns 0 before the first start', () => {
    expect(engine.now()).toBe(0);
  });

  it("returns the context's time after a start", async () => {
    await engine.start();
    fake.advanceTime(1.5);
    expect(engine.now()).toBe(1.5);
  });
});

describe('after a context is replaced at 5 s', () => {
  beforeEach(async () => {
    await engine.start();
    fake.advanceTime(5);
    fake.getContext().state = 'suspended';
    await engine.start();
  });

  it('the clock continues', () => {
    fake.advanceTime(1);
    expect(engine.now()).toBe(6);
  });

  it("times are converted to the new context's clock", () => {
    engine.noteOn(60, 'trumpet8', 0, 5.125);
    engine.clickAt(5.25, false);
    expect(fake.graph.riseTimes.slice(-2)).toEqual([0.125, 0.25]);
  });
});

it('applies a volume that was set while the output had briefly stopped', async () => {
  await engine.start();
  fake.getContext().state = 'suspended';
  engine.setVolume(0.25);
  fake.getContext().state = 'running';
  fake.advanceTime(0.025);
  expect(fake.graph.targets.at(-1)).toBe(0.25 ** 1.5 / 2);
});

it('drops a note whose release came while the output had briefly stopped', async () => {
  await engine.start();
  const idleConnectionCount = fake.getConnectionCount();
  engine.noteOn(60, 'principal8', LIVE_LAYER);
  fake.getContext().state = 'suspended';
  engine.noteOff(60, LIVE_LAYER);
  fake.getContext().state = 'running';
  fake.advanceTime(0.025);
  expect(fake.getConnectionCount()).toBe(idleConnectionCount);
});
