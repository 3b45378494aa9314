import type { AudioNode, BaseAudioContext, BiquadFilterOptions, DelayOptions } from 'react-native-audio-api';

import type { GraphConstructors } from '../audioApi';

// A native node feeds two consumers only if it and they are 'explicit', which only a constructor can set.
const MONO = { channelCount: 1, channelCountMode: 'explicit' } as const;
const STEREO = { channelCount: 2, channelCountMode: 'explicit' } as const;

export type NodeFactory = ReturnType<typeof createNodeFactory>;

export function createNodeFactory(constructors: GraphConstructors, context: BaseAudioContext) {
  // A native node needs a JavaScript reference for as long as it is in the graph.
  const retainedNodes: AudioNode[] = [];

  function retainNode<Node extends AudioNode>(node: Node): Node {
    retainedNodes.push(node);
    return node;
  }

  return {
    context,
    createMonoGain: (gain: number) => retainNode(new constructors.GainNode(context, { ...MONO, gain })),
    createStereoGain: (gain: number) => retainNode(new constructors.GainNode(context, { ...STEREO, gain })),
    createDelay: (options: DelayOptions) =>
      retainNode(new constructors.DelayNode(context, { ...MONO, ...options })),
    createFilter: (options: BiquadFilterOptions) =>
      retainNode(new constructors.BiquadFilterNode(context, { ...MONO, ...options })),
    createPanner: (pan: number) => retainNode(new constructors.StereoPannerNode(context, { pan })),
    createWave: (real: Float32Array, imag: Float32Array) =>
      new constructors.PeriodicWave(context, { real, imag, disableNormalization: true }),
    createOscillator: () => retainNode(context.createOscillator()),
    createBufferSource: () => retainNode(context.createBufferSource()),
    createConstantSource: () => retainNode(context.createConstantSource()),
    createWaveShaper: () => retainNode(context.createWaveShaper()),
  };
}
