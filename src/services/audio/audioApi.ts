import type * as Library from 'react-native-audio-api';

export type GraphConstructors = Pick<
  typeof Library,
  'BiquadFilterNode' | 'DelayNode' | 'GainNode' | 'PeriodicWave' | 'StereoPannerNode'
>;

/** The library is an argument because importing it throws without its native module. */
export interface AudioApi extends GraphConstructors {
  AudioContext: new () => Library.AudioContext;
  AudioManager: Pick<
    typeof Library.AudioManager,
    'addSystemEventListener' | 'observeAudioInterruptions' | 'setAudioSessionOptions'
  >;
}
