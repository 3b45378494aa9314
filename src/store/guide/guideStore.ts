import { createStore, type StoreApi } from 'zustand/vanilla';
import { getGuideStep, GUIDE_STEPS } from '../../domain/guide/guideSteps';
import type { Cue, GuideInput, StepProgress } from '../../domain/guide/guideTypes';
import {
  createStepProgress,
  getNextDeadlineMs,
  getStepCue,
  isReadyToAdvance,
  reduceStepProgress,
} from '../../domain/guide/stepProgress';
import type { GuideDependencies } from './GuideDependencies';
import { subscribeToGuideInputs } from './guideInputs';
import { createPhrasePlayer } from './phrasePlayer';
import { isStepAvailable, prepareStep } from './stepPreparation';

export interface GuideState {
  /** `paused` is open behind another screen. */
  status: 'closed' | 'active' | 'paused';
  stepIndex: number;
  progress: StepProgress;
  /** Empty unless the guide is active. */
  cue: Cue;
  /** Begins the stored step. */
  openGuide(): void;
  pauseGuide(): void;
  /** Leaves the guide and keeps the step. */
  closeGuide(): void;
  skipGuide(): void;
  goToNextStep(): void;
  restartGuide(): void;
  /** Returns to the first step, and opens the guide at the next launch. */
  resetGuide(): void;
  playDemonstration(): void;
}

export function createGuideStore(dependencies: GuideDependencies): StoreApi<GuideState> {
  const { settings, audio, keyboard, metronome, transport } = dependencies;
  const { updateSettings } = settings.getState();
  const phrasePlayer = createPhrasePlayer(dependencies);
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromInputs: (() => void) | undefined;

  return createStore<GuideState>((set, get) => {
    function publishProgress(stepIndex: number, progress: StepProgress) {
      clearTimeout(deadlineTimer);
      const deadlineMs = getNextDeadlineMs(progress);
      if (deadlineMs !== null) {
        deadlineTimer = setTimeout(
          () => handleInput({ type: 'timeElapsed' }),
          deadlineMs - performance.now(),
        );
      }
      const cue = getStepCue(getGuideStep(stepIndex), progress);
      // An unchanged cue keeps its identity, so a key press does not render the highlights again.
      const isCueUnchanged = JSON.stringify(cue) === JSON.stringify(get().cue);
      set({ status: 'active', stepIndex, progress, cue: isCueUnchanged ? get().cue : cue });
    }

    function handleInput(input: GuideInput) {
      const { stepIndex, progress: previousProgress } = get();
      const step = getGuideStep(stepIndex);
      const progress = reduceStepProgress(step, previousProgress, { ...input, timeMs: performance.now() });
      publishProgress(stepIndex, progress);
      if (previousProgress.phase === 'trying' && progress.phase === 'cheering') {
        if (input.type === 'recordingFinished') updateSettings({ guideRecordingId: input.recordingId });
        // A fanfare must not restart the sound after an interruption.
        if (step.fanfare && audio.getState().status === 'running') void phrasePlayer.playPhrase(step.fanfare);
      }
      if (isReadyToAdvance(progress, keyboard.getState().heldNotes.size)) get().goToNextStep();
    }

    function endStep() {
      // Still subscribed, so a recording that this saves becomes the guide's recording.
      transport.getState().stopTransport();
      unsubscribeFromInputs?.();
      clearTimeout(deadlineTimer);
      phrasePlayer.stopPhrase();
    }

    /** Subscribes to the inputs last, so the step's own preparation does not count as input. */
    function beginStep(stepIndex: number): void {
      endStep();
      const step = getGuideStep(stepIndex);
      if (!isStepAvailable(dependencies, step)) return beginStep(stepIndex + 1);
      // A new run of the guide leaves the recording of an earlier run alone.
      updateSettings({ guideStep: stepIndex, ...(step.transport === 'empty' && { guideRecordingId: null }) });
      void prepareStep(dependencies, step).then(() => {
        if (get().stepIndex === stepIndex && !isStepAvailable(dependencies, step)) get().goToNextStep();
      });
      publishProgress(stepIndex, createStepProgress(performance.now(), get().progress.acceptsBrokenChords));
      unsubscribeFromInputs = subscribeToGuideInputs(dependencies, handleInput);
    }

    return {
      status: 'closed',
      stepIndex: 0,
      progress: createStepProgress(0, false),
      cue: {},

      openGuide() {
        const { guideStep, octaveOffset, octaveOffsetBeforeGuide } = settings.getState().settings;
        updateSettings({ octaveOffsetBeforeGuide: octaveOffsetBeforeGuide ?? octaveOffset });
        beginStep(guideStep < GUIDE_STEPS.length ? guideStep : 0);
      },

      pauseGuide() {
        if (get().status !== 'active') return;
        endStep();
        const { stepIndex, progress } = get();
        if (progress.phase !== 'trying')
          updateSettings({ guideStep: Math.min(stepIndex + 1, GUIDE_STEPS.length - 1) });
        set({ status: 'paused', cue: {} });
      },

      closeGuide() {
        if (get().status === 'closed') return;
        endStep();
        metronome.getState().stopMetronome();
        const { loadedRecording, unloadRecording } = transport.getState();
        const { guideRecordingId, octaveOffset, octaveOffsetBeforeGuide } = settings.getState().settings;
        // With nothing loaded, this cancels a load that is still reading.
        if (!loadedRecording || loadedRecording.id === guideRecordingId) unloadRecording();
        updateSettings({
          octaveOffset: octaveOffsetBeforeGuide ?? octaveOffset,
          octaveOffsetBeforeGuide: null,
        });
        set({ status: 'closed', cue: {} });
      },

      skipGuide() {
        updateSettings({ guideCompleted: true });
        get().closeGuide();
      },

      goToNextStep() {
        if (get().status !== 'active') return;
        const nextStepIndex = get().stepIndex + 1;
        if (nextStepIndex < GUIDE_STEPS.length) return beginStep(nextStepIndex);
        updateSettings({ guideCompleted: true, guideStep: 0 });
        get().closeGuide();
      },

      restartGuide() {
        if (get().status === 'active') beginStep(0);
      },

      resetGuide: () => updateSettings({ guideCompleted: false, guideStep: 0 }),

      playDemonstration() {
        if (get().status === 'active')
          void phrasePlayer.playPhrase(getGuideStep(get().stepIndex).demonstration);
      },
    };
  });
}
