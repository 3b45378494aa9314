import { LIVE_LAYER, type AudioEngine } from '../../src/services/audio/AudioEngine';
import { createAudioEngine } from '../../src/services/audio/createAudioEngine';
import { createFakeAudioApi } from './helpers/fakeAudioApi';

let fake: ReturnType<typeof createFakeAudioApi>;
let engine: AudioEngine;
let listener: jest.Mock;
let unsubscribe: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  fake = createFakeAudioApi();
  engine = createAudioEngine(fake.audioApi);
  listener = jest.fn();
  unsubscribe = engine.subscribeToInterruptions(listener);
  await engine.start();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function holdContextState(state: 'running' | 'suspended', durationMs: number): Promise<void> {
  fake.getContext().state = state;
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('an interruption listener is called', () => {
  it('when an interruption begins', () => {
    fake.audioManager.emitEvent('interruption', { type: 'began' });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('when headphones are unplugged', () => {
    fake.audioManager.emitEvent('routeChange', { reason: 'OldDeviceUnavailable' });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('when the output has been stopped for 1 s with no event', async () => {
    await holdContextState('suspended', 1000);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('only once while the output stays stopped', async () => {
    await holdContextState('suspended', 10_000);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('an interruption listener is not called', () => {
  it('when an interruption ends', () => {
    fake.audioManager.emitEvent('interruption', { type: 'ended' });
    expect(listener).not.toHaveBeenCalled();
  });

  it('when headphones are plugged in', () => {
    fake.audioManager.emitEvent('routeChange', { reason: 'NewDeviceAvailable' });
    expect(listener).not.toHaveBeenCalled();
  });

  it('when the output recovers from each stop within 1 s', async () => {
    await holdContextState('suspended', 900);
    await holdContextState('running', 25);
    await holdContextState('suspended', 900);
    expect(listener).not.toHaveBeenCalled();
  });

  it('from a noteOn on a stopped output', () => {
    fake.getContext().state = 'suspended';
    engine.noteOn(60, 'principal8', LIVE_LAYER);
    expect(listener).not.toHaveBeenCalled();
  });

  it('while the engine is suspended', async () => {
    await engine.suspend();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listener).not.toHaveBeenCalled();
  });

  it('after it unsubscribes', async () => {
    unsubscribe();
    fake.audioManager.emitEvent('interruption', { type: 'began' });
    fake.audioManager.emitEvent('routeChange', { reason: 'OldDeviceUnavailable' });
    await holdContextState('suspended', 1000);
    expect(listener).not.toHaveBeenCalled();
  });
});

it('unsubscribes when the library returned no subscription', () => {
  fake.audioManager.addSystemEventListener.mockReturnValue(undefined);
  expect(engine.subscribeToInterruptions(jest.fn())).not.toThrow();
});

describe('after the output has stopped without recovery', () => {
  beforeEach(() => holdContextState('suspended', 1000));

  it('the context is closed', () => {
    expect(fake.getContext().state).toBe('closed');
  });

  it('start runs a new context', async () => {
    await engine.start();
    expect(fake.contexts.map(({ state }) => state)).toEqual(['closed', 'running']);
  });
});
