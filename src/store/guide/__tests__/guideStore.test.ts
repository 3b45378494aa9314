import * as fc from 'fast-check';
import { launchGuide, STEP_ACTIONS } from '../../../../test/setup/guideActions';
import { advanceTime, relaunchStores } from '../../../../test/setup/launchStores';
import { GUIDE_STEPS } from '../../../domain/guide/guideSteps';
import { STOP_IDS } from '../../../domain/music/stopIds';
import { DEMONSTRATION_LAYER } from '../../../services/audio/AudioEngine';

jest.useFakeTimers();

it('waits for the keys to lift before it goes on', async () => {
  const app = await launchGuide(1);
  app.pressKey(0);
  await advanceTime(5000);
  expect(app.getStepNumber()).toBe(1);
  app.liftPointer(0);
  expect(app.getStepNumber()).toBe(2);
});

it('goes on after 10 s when a palm rests on the keys', async () => {
  const app = await launchGuide(1);
  app.pressKey(0);
  await advanceTime(10_000);
  expect(app.getStepNumber()).toBe(2);
});

it('gives the idle hint while the metronome ticks', async () => {
  const app = await launchGuide(4);
  await app.stores.metronome.getState().toggleMetronome();
  await advanceTime(8000);
  expect(app.getMessage()).toMatch(/by my paw/);
});

it('does not restart the sound for a fanfare after an interruption', async () => {
  const app = await launchGuide(5);
  await STEP_ACTIONS[4].reachGoal(app);
  app.audioEngine.emitInterruption();
  await advanceTime(1000);
  expect(app.audioEngine.isRunning).toBe(false);
});

it('restores the octave on leaving after a restart', async () => {
  const { stores } = await relaunchStores(await launchGuide(6, { octaveOffset: -1 }));
  stores.guide.getState().openGuide();
  stores.guide.getState().skipGuide();
  expect(stores.settings.getState().settings.octaveOffset).toBe(-1);
});

it('plays a fanfare on the Trumpet when the knob rests there', async () => {
  const app = await launchGuide(5);
  await STEP_ACTIONS[4].reachGoal(app);
  await advanceTime(1000);
  expect(app.audioEngine.noteCalls[0]).toMatchObject({ layer: DEMONSTRATION_LAYER, stopId: 'trumpet8' });
});

it('turns the knob away when the Trumpet step begins on the Trumpet', async () => {
  expect((await launchGuide(5, { stopId: 'trumpet8' })).getSettings().stopId).toBe('principal8');
});

it('starts the first chord step at octave 0 on the Principal', async () => {
  const app = await launchGuide(8, { octaveOffset: -2, stopId: 'tutti' });
  expect(app.getSettings()).toMatchObject({ octaveOffset: 0, stopId: 'principal8' });
});

it('restores the octave on leaving', async () => {
  const app = await launchGuide(6, { octaveOffset: -1 });
  app.getGuide().skipGuide();
  expect(app.getSettings().octaveOffset).toBe(-1);
});

it('resumes at the step where it was skipped', async () => {
  const app = await launchGuide(7);
  app.getGuide().skipGuide();
  app.getGuide().openGuide();
  expect(app.getStepNumber()).toBe(7);
});

it('restarts once it has been finished', async () => {
  const app = await launchGuide(GUIDE_STEPS.length);
  app.getGuide().goToNextStep();
  app.getGuide().openGuide();
  expect(app.getStepNumber()).toBe(1);
});

it('opens the first step for a stored step that does not exist', async () => {
  expect((await launchGuide(99)).getStepNumber()).toBe(1);
});

describe('the song steps', () => {
  it('passes over listening and overdubbing when there is no recording', async () => {
    const app = await launchGuide(13);
    app.getGuide().goToNextStep();
    expect(app.getStepNumber()).toBe(16);
  });

  it('keeps a recording that Next interrupts for the following step', async () => {
    const app = await launchGuide(13);
    await app.getTransport().toggleRecording();
    await app.playKey(0);
    app.getGuide().goToNextStep();
    await advanceTime(0);
    expect([app.getStepNumber(), app.getTransport().loadedRecording.name]).toEqual([14, 'Recording 1']);
  });

  it('keeps the first recording when another follows during the cheer', async () => {
    const app = await launchGuide(13);
    await app.recordKeys([0]);
    await app.recordKeys([4]);
    await advanceTime(2000);
    expect(app.getTransport().loadedRecording.name).toBe('Recording 1');
  });

  it('goes on with a recording that a visit to Settings has saved', async () => {
    const app = await launchGuide(13);
    await app.getTransport().toggleRecording();
    await app.playKey(0);
    app.getGuide().pauseGuide();
    app.getGuide().openGuide();
    expect(app.getStepNumber()).toBe(14);
  });

  it('loads the recording again after a restart', async () => {
    const app = await relaunchStores(await launchGuide(14));
    app.stores.guide.getState().openGuide();
    await advanceTime(0);
    expect(app.getTransport().loadedRecording.name).toBe('Recording 1');
  });

  it('passes over a step whose recording cannot be read', async () => {
    const app = await launchGuide(14);
    app.storage.values.delete(`layer:${app.getRecordings()[0].id}:0:b`);
    app.storage.values.delete(`layer:${app.getRecordings()[0].id}:0:a`);
    app.getGuide().goToNextStep();
    await advanceTime(0);
    expect(app.getStepNumber()).toBe(16);
  });

  it('stops the metronome and unloads the recording on leaving', async () => {
    const app = await launchGuide(15);
    await app.stores.metronome.getState().toggleMetronome();
    app.getGuide().skipGuide();
    expect([app.stores.metronome.getState().isRunning, app.getTransport().loadedRecording]).toEqual([
      false,
      null,
    ]);
  });
});

describe('random input', () => {
  const ACTIONS = {
    press: (app, value) => app.pressKey(value % 25, value % 4),
    lift: (app, value) => app.liftPointer(value % 4),
    cancel: (app) => app.stores.keyboard.getState().cancelTouches(),
    wait: (_app, value) => advanceTime(value * 10),
    turnKnob: (app, value) => app.stores.settings.getState().updateSettings({ stopId: STOP_IDS[value % 9] }),
    record: (app) => app.getTransport().toggleRecording(),
    toggleMetronome: (app) => app.stores.metronome.getState().toggleMetronome(),
    next: (app) => app.getGuide().goToNextStep(),
    restart: (app) => app.getGuide().restartGuide(),
    demonstrate: (app) => app.getGuide().playDemonstration(),
    skipAndReopen(app) {
      app.getGuide().skipGuide();
      app.getGuide().openGuide();
    },
    visitSettings(app, value) {
      app.getGuide().pauseGuide();
      app.stores.lifecycle.getState().blurInstrument();
      if (value % 5 === 0) app.getGuide().resetGuide();
      app.getGuide().openGuide();
    },
  };

  function assertAfterRandomInput(check) {
    const actions = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(300)), {
      maxLength: 40,
      size: 'max',
    });
    return fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: GUIDE_STEPS.length }),
        actions,
        async (stepNumber, sequence) => {
          jest.clearAllTimers();
          const app = await launchGuide(stepNumber);
          for (const [name, value] of sequence) await ACTIONS[name](app, value);
          [0, 1, 2, 3].forEach(app.liftPointer);
          await check(app);
        },
      ),
      { seed: 20270111, numRuns: 150 },
    );
  }

  it('leaves no sounding note and no timer once the guide is closed', () =>
    assertAfterRandomInput(async (app) => {
      app.getGuide().skipGuide();
      await advanceTime(0);
      expect(app.audioEngine.getSoundingNotes()).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    }));

  it('leaves every step with a cue to follow', () =>
    assertAfterRandomInput(async (app) => {
      await advanceTime(10_000);
      const { status, cue } = app.getGuide();
      expect(status === 'closed' || cue.paw !== undefined || cue.control !== undefined).toBe(true);
    }));

  it('lets Next reach the end', () =>
    assertAfterRandomInput(async (app) => {
      GUIDE_STEPS.forEach(() => app.getGuide().goToNextStep());
      expect(app.getStepNumber()).toBeNull();
    }));
});
