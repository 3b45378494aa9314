import { holdChord, launchGuide, playKeys, STEP_ACTIONS } from '../../../../test/setup/guideActions';
import { advanceTime } from '../../../../test/setup/launchStores';
import { GUIDE_STEPS } from '../../../domain/guide/guideSteps';
import { DEMONSTRATION_LAYER } from '../../../services/audio/AudioEngine';

jest.useFakeTimers();

const SETTLE_DURATION_MS = 2500;

describe.each(GUIDE_STEPS.map((_step, index) => index + 1))('step %i', (stepNumber) => {
  const { reachGoal, missGoal } = STEP_ACTIONS[stepNumber - 1];

  it('advances when its goal is reached', async () => {
    const app = await launchGuide(stepNumber);
    await reachGoal(app);
    await advanceTime(SETTLE_DURATION_MS);
    expect(app.getStepNumber()).toBe(stepNumber < GUIDE_STEPS.length ? stepNumber + 1 : null);
  });

  it('stays after a near miss', async () => {
    const app = await launchGuide(stepNumber);
    await missGoal(app);
    await advanceTime(SETTLE_DURATION_MS);
    expect(app.getStepNumber()).toBe(stepNumber);
  });

  it('plays a demonstration that does not complete it', async () => {
    const app = await launchGuide(stepNumber);
    app.getGuide().playDemonstration();
    await advanceTime(12_000);
    expect(app.audioEngine.getNoteLog(DEMONSTRATION_LAYER)).not.toHaveLength(0);
    expect(app.getGuide()).toMatchObject({ stepIndex: stepNumber - 1, progress: { phase: 'trying' } });
  });

  it('ignores keys held from before it began', async () => {
    const app = await launchGuide(stepNumber);
    app.getGuide().pauseGuide();
    const heldKeyIndices = GUIDE_STEPS[stepNumber - 1].goal.keyIndices ?? [12];
    heldKeyIndices.forEach((keyIndex) => app.pressKey(keyIndex));
    app.getGuide().openGuide();
    await advanceTime(SETTLE_DURATION_MS);
    heldKeyIndices.forEach(app.liftPointer);
    await advanceTime(SETTLE_DURATION_MS);
    expect(app.getGuide()).toMatchObject({ stepIndex: stepNumber - 1, progress: { missCount: 0 } });
  });
});

describe('hints', () => {
  it('keeps the instruction after one miss', async () => {
    const app = await launchGuide(4);
    await app.playKey(14);
    expect(app.getMessage()).toMatch(/^See two black keys/);
  });

  it('names the wrong note after two misses', async () => {
    const app = await launchGuide(4);
    await playKeys(app, [16, 14]);
    expect(app.getMessage()).toBe("That's D. C is here, by my paw!");
  });

  it('moves the highlight from the black pairs to C after one miss', async () => {
    const app = await launchGuide(4);
    expect(app.getGuide().cue.keyIndices).toEqual([1, 3, 13, 15]);
    await app.playKey(13);
    expect(app.getGuide().cue.keyIndices).toEqual([12]);
  });

  it('names the missing note of a chord after 8 s idle', async () => {
    const app = await launchGuide(9);
    [12, 16].forEach((keyIndex) => app.pressKey(keyIndex));
    await advanceTime(8000);
    expect(app.getMessage()).toBe('Nearly! Add G.');
  });

  it('asks for a longer hold when the right chord is too short', async () => {
    const app = await launchGuide(9);
    await holdChord(app, [12, 16, 19], 100);
    await holdChord(app, [12, 16, 19], 100);
    expect(app.getMessage()).toMatch(/a little longer/);
  });
});

it('fills the chips of the held notes', async () => {
  const app = await launchGuide(9);
  [0, 19].forEach((keyIndex) => app.pressKey(keyIndex));
  expect(app.getGuide().cue.noteChips.map(({ isFilled }) => isFilled)).toEqual([true, false, true]);
});

it('keeps the position in the tune after a wrong key', async () => {
  const app = await launchGuide(11);
  await playKeys(app, [16, 16, 3]);
  expect(app.getGuide().cue.keyIndices).toEqual([17]);
});

describe('after two system cancels of a three-finger chord', () => {
  async function cancelTwice() {
    const app = await launchGuide(9);
    for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
      [12, 16, 19].forEach((keyIndex) => app.pressKey(keyIndex));
      await advanceTime(100);
      app.stores.keyboard.getState().cancelTouches();
    }
    return app;
  }

  it('shows the tip for grown-ups', async () => {
    expect((await cancelTwice()).getMessage()).toMatch(/Grown-ups/);
  });

  it('accepts both chords one note at a time', async () => {
    const app = await cancelTwice();
    await playKeys(app, [12, 16, 19]);
    await advanceTime(SETTLE_DURATION_MS);
    await playKeys(app, [9, 12, 16]);
    await advanceTime(SETTLE_DURATION_MS);
    expect(app.getStepNumber()).toBe(11);
  });
});
