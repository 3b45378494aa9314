import type { AudioEngine } from '../../services/audio/AudioEngine';
import type { OrganStores } from '../OrganStores';
import type { TransportStore } from '../transport/transportStore';

export interface GuideDependencies extends OrganStores {
  engine: AudioEngine;
  transport: TransportStore;
}
