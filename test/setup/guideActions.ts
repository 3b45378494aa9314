import { getGuideStep } from '../../src/domain/guide/guideSteps';
import { resolveNotePlaceholders } from '../../src/domain/guide/guideText';
import { getStepMessage } from '../../src/domain/guide/stepProgress';
import { createFakeServices, createStorageWithSettings } from '../fakes/fakeServices';
import { advanceTime, launchStores } from './launchStores';

/** Opens the guide at the 1-based `stepNumber`, with a recording if the step needs one. */
export async function launchGuide(stepNumber, settings = {}) {
  const storage = createStorageWithSettings({
    guideCompleted: false,
    guideStep: stepNumber - 1,
    ...settings,
  });
  const app = await launchStores(createFakeServices(storage));
  const getGuide = app.stores.guide.getState;
  if (getGuideStep(stepNumber - 1).transport === 'guideRecording' && !('guideRecordingId' in settings)) {
    await app.recordKeys([0], 10_000);
    app.stores.settings.getState().updateSettings({ guideRecordingId: app.getRecordings()[0].id });
  }
  getGuide().openGuide();
  await advanceTime(0);
  return {
    ...app,
    getGuide,
    getSettings: () => app.stores.settings.getState().settings,
    getStepNumber: () => (getGuide().status === 'closed' ? null : getGuide().stepIndex + 1),
    getMessage: () =>
      resolveNotePlaceholders(
        getStepMessage(getGuideStep(getGuide().stepIndex), getGuide().progress),
        'letter',
      ),
  };
}

export async function holdChord(app, keyIndices, durationMs = 450) {
  keyIndices.forEach((keyIndex) => app.pressKey(keyIndex));
  await advanceTime(durationMs);
  keyIndices.forEach(app.liftPointer);
}

export async function playKeys(app, keyIndices) {
  for (const keyIndex of keyIndices) await app.playKey(keyIndex);
}

function slideFinger(app, keyIndices) {
  keyIndices.forEach((keyIndex) => app.pressKey(keyIndex, 0));
  app.liftPointer(0);
}

async function turnKnob(app, stopIds) {
  for (const stopId of stopIds) {
    app.stores.settings.getState().updateSettings({ stopId });
    await advanceTime(300);
  }
}

function shiftOctave(app, direction) {
  const { settings, updateSettings } = app.stores.settings.getState();
  updateSettings({ octaveOffset: settings.octaveOffset + direction });
}

function shiftAndPlay(app, direction) {
  shiftOctave(app, direction);
  return app.playKey(0);
}

async function runMetronome(app, durationMs) {
  await app.stores.metronome.getState().toggleMetronome();
  await advanceTime(durationMs);
  app.stores.metronome.getState().stopMetronome();
}

async function listenToRecording(app, durationMs) {
  await app.stores.transport.getState().togglePlayback();
  await advanceTime(durationMs);
  app.stores.transport.getState().stopTransport();
}

const ODE_TO_JOY = [16, 16, 17, 19, 19, 17, 16, 14, 12, 12, 14, 16, 14, 12, 12];

/** For each step in order: input that reaches its goal, and input that nearly does. */
export const STEP_ACTIONS = [
  { reachGoal: (app) => app.playKey(3), missGoal: (app) => shiftOctave(app, 1) },
  { reachGoal: (app) => app.playKey(3, 1500), missGoal: (app) => app.playKey(3, 1400) },
  {
    reachGoal: (app) => slideFinger(app, [0, 2, 4, 5, 7]),
    missGoal: (app) => [[0, 2, 4, 5, 4, 2], [7], [9]].forEach((keyIndices) => slideFinger(app, keyIndices)),
  },
  { reachGoal: (app) => app.playKey(24), missGoal: (app) => playKeys(app, [11, 13, 14]) },
  {
    reachGoal: (app) => turnKnob(app, ['trumpet8']),
    missGoal: (app) => turnKnob(app, ['trumpet8', 'trombone16']),
  },
  {
    reachGoal: (app) => shiftAndPlay(app, 1),
    missGoal: (app) => app.playKey(0).then(() => shiftOctave(app, 1)),
  },
  {
    reachGoal: (app) => shiftAndPlay(app, -1),
    missGoal: (app) => shiftAndPlay(app, 1),
  },
  { reachGoal: (app) => holdChord(app, [7, 12]), missGoal: (app) => holdChord(app, [12, 19], 350) },
  { reachGoal: (app) => holdChord(app, [4, 7, 24]), missGoal: (app) => holdChord(app, [12, 16, 19, 21]) },
  { reachGoal: (app) => holdChord(app, [9, 12, 16]), missGoal: (app) => playKeys(app, [9, 12, 16]) },
  {
    reachGoal: (app) => playKeys(app, ODE_TO_JOY),
    missGoal: (app) => playKeys(app, ODE_TO_JOY.slice(0, -1)),
  },
  { reachGoal: (app) => runMetronome(app, 2100), missGoal: (app) => runMetronome(app, 1900) },
  { reachGoal: (app) => app.recordKeys([0]), missGoal: (app) => app.recordKeys([]) },
  { reachGoal: (app) => listenToRecording(app, 3000), missGoal: (app) => listenToRecording(app, 2900) },
  { reachGoal: (app) => app.recordKeys([0]), missGoal: (app) => listenToRecording(app, 4000) },
  { reachGoal: (app) => app.playKey(3), missGoal: (app) => shiftOctave(app, 1) },
];
