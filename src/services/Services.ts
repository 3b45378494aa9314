import type { AudioEngine } from './audio/AudioEngine';
import type { Device } from './device/Device';
import type { Storage } from './storage/Storage';

/** Everything that the app takes from the platform. An entry point creates it and passes it to `App`. */
export interface Services {
  audioEngine: AudioEngine;
  storage: Storage;
  device: Device;
  createId(): string;
}
