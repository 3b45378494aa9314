import { GUIDE_STEPS } from '../../src/domain/guide/guideSteps';
import { createRange } from '../../src/domain/math';
import { NOTE_NAMINGS } from '../../src/domain/music/noteNames';
import type { Scene } from './Scene';

const STEP_SCENES = NOTE_NAMINGS.flatMap((noteNaming) =>
  GUIDE_STEPS.flatMap(({ instruction }, guideStep) =>
    noteNaming === 'letter' || instruction.includes('{')
      ? {
          name: `guide-step-${String(guideStep + 1).padStart(2, '0')}-${noteNaming}`,
          settings: { guideStep, noteNaming },
        }
      : [],
  ),
);

export const GUIDE_SCENES: Scene[] = [
  ...STEP_SCENES,
  { name: 'guide-hold-ring', settings: { guideStep: 1 }, prepare: (app) => app.holdKeys(14) },
  { name: 'guide-partial-chord', settings: { guideStep: 8 }, prepare: (app) => app.holdKeys(12, 16) },
  {
    name: 'guide-hint',
    settings: { guideStep: 8, noteNaming: 'solfege' },
    async prepare(app) {
      await app.playKey(20);
      await app.playKey(20);
      await app.holdKeys(7, 11, 13, 16);
    },
  },
  {
    name: 'guide-success',
    settings: { guideStep: 8 },
    async prepare(app) {
      await app.holdKeys(12, 16, 19);
      await app.get('mouse-cheer').waitFor();
    },
  },
  {
    name: 'guide-grown-up-tip',
    settings: { guideStep: 8 },
    async prepare(app) {
      for (let tryIndex = 0; tryIndex < 2; tryIndex++) {
        await app.holdKeys(12, 16, 20);
        await app.cancelTouches();
      }
    },
  },
  {
    name: 'guide-longest-cluster',
    settings: { guideStep: 4, noteNaming: 'solfege' },
    prepare: (app) => app.holdKeys(...createRange(12)),
  },
  {
    name: 'guide-finish',
    settings: { guideStep: GUIDE_STEPS.length - 1 },
    prepare: (app) => app.holdKeys(12),
  },
  { name: 'settings', prepare: (app) => app.tap('settings-button') },
];
