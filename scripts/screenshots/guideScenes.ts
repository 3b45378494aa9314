import { GUIDE_STEPS } from '../../src/domain/guide/guideSteps';
import { createRange } from '../../src/domain/math';
import { NOTE_NAMINGS, type NoteNaming } from '../../src/domain/music/noteNames';
import type { Scene } from './Scene';

const RECORD_STEP_INDEX = GUIDE_STEPS.findIndex(({ transport }) => transport === 'empty');

/** A step that plays the guide's recording is reached by making that recording. */
function createStepScene(stepIndex: number, noteNaming: NoteNaming): Scene {
  const name = `guide-step-${String(stepIndex + 1).padStart(2, '0')}-${noteNaming}`;
  if (GUIDE_STEPS[stepIndex]?.transport !== 'guideRecording')
    return { name, settings: { guideStep: stepIndex, noteNaming } };
  return {
    name,
    settings: { guideStep: RECORD_STEP_INDEX, noteNaming },
    async prepare(app) {
      await app.recordKeys(12, 16);
      await app.get('play-button').waitFor();
      if (stepIndex > RECORD_STEP_INDEX + 1) await app.tap('guide-next');
    },
  };
}

const STEP_SCENES = GUIDE_STEPS.flatMap(({ instruction }, stepIndex) =>
  (instruction.includes('{') ? NOTE_NAMINGS : (['letter'] as const)).map((noteNaming) =>
    createStepScene(stepIndex, noteNaming),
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
      for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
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
