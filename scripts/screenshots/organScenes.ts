import { createRange } from '../../src/domain/math';
import type { Scene } from './Scene';

const settings = { guideCompleted: true };
const solfegeSettings = { ...settings, noteNaming: 'solfege', stopId: 'tutti', octaveOffset: 1 } as const;

export const ORGAN_SCENES: Scene[] = [
  { name: 'organ-idle', settings },
  {
    name: 'organ-note',
    settings: { ...settings, stopId: 'trumpet8', volume: 0 },
    prepare: (app) => app.holdKeys(7),
  },
  {
    name: 'organ-interval',
    settings: { ...settings, stopId: 'stoppedFlute8' },
    prepare: (app) => app.holdKeys(12, 15),
  },
  { name: 'organ-chord', settings, prepare: (app) => app.holdKeys(12, 16, 19, 22) },
  { name: 'organ-longest-chord', settings: solfegeSettings, prepare: (app) => app.holdKeys(7, 11, 13, 16) },
  {
    name: 'organ-longest-cluster',
    settings: solfegeSettings,
    prepare: (app) => app.holdKeys(...createRange(12)),
  },
  {
    name: 'organ-sound-unavailable',
    settings,
    scenario: 'failing-audio',
    prepare: (app) => app.holdKeys(9, 12, 16),
  },
];
