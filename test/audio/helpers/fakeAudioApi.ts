import type { AudioApi } from '../../../src/services/audio/audioApi';

interface FakeNode {
  options: { channelCountMode?: string };
  consumers: Set<FakeNode>;
}

type InterruptionListener = (event: { type: 'began' | 'ended' }) => void;

export function createFakeAudioManager() {
  const listeners = new Set<InterruptionListener>();
  return {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn().mockImplementation((_: string, listener: InterruptionListener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
    emitInterruption: (type: 'began' | 'ended') => listeners.forEach((listener) => listener({ type })),
  };
}

/** A stand-in for the library that renders nothing. It records the graph, and has a manual clock and state. */
export function createFakeAudioApi() {
  const graph = { nodes: [] as FakeNode[], riseTimes: [] as number[], callCount: 0, waveCount: 0 };
  const countCall = () => void graph.callCount++;
  const createParam = () => ({
    cancelScheduledValues: countCall,
    setTargetAtTime: (target: number, time: number) => {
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
  /** Stands for the device's answer to `resume()`. */
  const resumeDevice = jest.fn(async (context: { state: string }) => void (context.state = 'running'));

  class Context {
    state = 'suspended';
    currentTime = 0;
    sampleRate = 48_000;
    destination: FakeNode = { options: {}, consumers: new Set() };
    resume = () => resumeDevice(this);
    suspend = jest.fn(async () => void (this.state = 'suspended'));
    close = async () => void (this.state = 'closed');
    createOscillator = () => new Node();
    createBufferSource = () => new Node();
    createConstantSource = () => new Node();
    createWaveShaper = () => new Node();
    createBuffer = (_channelCount: number, length: number) => ({ length, copyToChannel: countCall });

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
    resumeDevice,
    getConnectionCount: () => graph.nodes.reduce((count, { consumers }) => count + consumers.size, 0),
    /** Advances the audio clock and Jest's fake timers together. */
    advanceTime(seconds: number): void {
      getContext().currentTime += seconds;
      jest.advanceTimersByTime(seconds * 1000);
    },
  };
}
