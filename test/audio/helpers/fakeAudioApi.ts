import { EventEmitter } from 'node:events';

import type { AudioApi } from '../../../src/services/audio/audioApi';

interface FakeNode {
  options: { channelCountMode?: string };
  consumers: Set<FakeNode>;
}

interface SystemEvents {
  interruption: { type: 'began' | 'ended' };
  routeChange: { reason: 'NewDeviceAvailable' | 'OldDeviceUnavailable' };
}

/** The range that the native createBuffer() accepts ends here. */
const MAX_BUFFER_SAMPLE_RATE = 96_000;

export function createFakeAudioManager() {
  const emitter = new EventEmitter();
  return {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn().mockImplementation((name: string, listener: () => void) => {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    }),
    emitEvent: <Name extends keyof SystemEvents>(name: Name, event: SystemEvents[Name]) =>
      emitter.emit(name, event),
  };
}

/** A stand-in for the library that renders nothing. It records the graph, and has a manual clock and state. */
export function createFakeAudioApi(deviceSampleRate = 48_000) {
  const graph = {
    nodes: [] as FakeNode[],
    riseTimes: [] as number[],
    targets: [] as number[],
    callCount: 0,
    waveCount: 0,
  };
  const countCall = () => void graph.callCount++;
  const createParam = () => ({
    cancelScheduledValues: countCall,
    setTargetAtTime: (target: number, time: number) => {
      graph.targets.push(target);
      if (target > 0) graph.riseTimes.push(time);
      countCall();
    },
    setValueAtTime: countCall,
  });

  class Node implements FakeNode {
    consumers = new Set<FakeNode>();
    gain = createParam();
    frequency = createParam();
    offset = createParam();
    setPeriodicWave = countCall;
    start = countCall;
    options: FakeNode['options'];

    constructor(_context?: unknown, options = {}) {
      this.options = options;
      graph.nodes.push(this);
      countCall();
    }

    connect(consumer: FakeNode) {
      this.consumers.add(consumer);
      countCall();
    }

    disconnect() {
      this.consumers.clear();
      countCall();
    }
  }

  const contexts: Context[] = [];
  /** The implementation of `resume()` for every context. */
  const resumeMock = jest.fn(async (context: { state: string }) => void (context.state = 'running'));

  class Context {
    state = 'suspended';
    currentTime = 0;
    sampleRate = deviceSampleRate;
    destination: FakeNode = { options: {}, consumers: new Set() };
    resume = () => resumeMock(this);
    suspend = jest.fn(async () => void (this.state = 'suspended'));
    close = async () => void (this.state = 'closed');
    createOscillator = () => new Node();
    createBufferSource = () => new Node();
    createConstantSource = () => new Node();
    createWaveShaper = () => new Node();
    createBuffer = (_channelCount: number, _frameCount: number, sampleRate: number) => {
      if (sampleRate > MAX_BUFFER_SAMPLE_RATE)
        throw new RangeError(`sampleRate ${sampleRate} exceeds ${MAX_BUFFER_SAMPLE_RATE}`);
      return { copyToChannel: countCall };
    };

    constructor() {
      contexts.push(this);
    }
  }

  const audioManager = createFakeAudioManager();
  const audioApi = {
    AudioContext: Context,
    AudioManager: audioManager,
    BiquadFilterNode: Node,
    DelayNode: Node,
    GainNode: Node,
    PeriodicWave: class {
      index = graph.waveCount++;
    },
    StereoPannerNode: Node,
  } as unknown as AudioApi;

  function getContext(): Context {
    const context = contexts.at(-1);
    if (!context) throw new Error('contexts is empty: the engine has not started');
    return context;
  }

  return {
    audioApi,
    audioManager,
    contexts,
    getContext,
    graph,
    resumeMock,
    getConnectionCount: () => graph.nodes.reduce((count, { consumers }) => count + consumers.size, 0),
    /** Advances the audio clock and Jest's fake timers together. */
    advanceTime(seconds: number): void {
      getContext().currentTime += seconds;
      jest.advanceTimersByTime(seconds * 1000);
    },
  };
}
