import type { AudioEngine } from '../../services/audio/AudioEngine';
import type { LookaheadScheduler } from '../../services/scheduling/lookaheadScheduler';
import type { Notify } from '../notices';
import type { OrganStores } from '../OrganStores';

export interface TransportDependencies extends OrganStores {
  engine: AudioEngine;
  scheduler: LookaheadScheduler;
  createId(): string;
  notify: Notify;
}
