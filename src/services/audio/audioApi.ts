import type * as Library from 'react-native-audio-api';

export type NodeConstructors = Pick<
  typeof Library,
  'BiquadFilterNode' | 'DelayNode' | 'GainNode' | 'StereoPannerNode'
>;

/** The library is an argument because importing it throws without its native module. */
export interface AudioApi extends NodeConstructors {
  AudioContext: new () => Library.AudioContext;
  AudioManager: Pick<
    typeof Library.AudioManager,
    'addSystemEventListener' | 'observeAudioInterruptions' | 'setAudioSessionOptions'
  >;
}
