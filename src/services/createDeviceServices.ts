import { randomUUID } from 'expo-crypto';
import * as audioApi from 'react-native-audio-api';
import { createAudioEngine } from './audio/createAudioEngine';
import { nativeDevice } from './device/nativeDevice';
import type { Services } from './Services';
import { deviceStorage } from './storage/deviceStorage';

export function createDeviceServices(): Services {
  return {
    audioEngine: createAudioEngine(audioApi),
    storage: deviceStorage,
    device: nativeDevice,
    createId: randomUUID,
  };
}
