import { getGoalRule } from '../../domain/guide/goals/getGoalRule';
import type { GuideStep } from '../../domain/guide/guideTypes';
import { MAX_LAYER_COUNT } from '../../domain/recording/recording';
import type { GuideDependencies } from './GuideDependencies';

/** A step that works on the guide's recording needs it to exist, to be readable and to have room for a layer. */
export function isStepAvailable({ settings, library }: GuideDependencies, step: GuideStep): boolean {
  if (step.transport !== 'guideRecording') return true;
  const { recordings, problemsById } = library.getState();
  const recording = recordings.find(({ id }) => id === settings.getState().settings.guideRecordingId);
  const isReadable = recording !== undefined && (problemsById[recording.id] ?? 'unsaved') === 'unsaved';
  return isReadable && (step.goal.type !== 'record' || recording.layers.length < MAX_LAYER_COUNT);
}

/** Puts the organ into the state in which `step` begins. Only the loading of a recording is asynchronous. */
export async function prepareStep(
  { settings, metronome, transport }: GuideDependencies,
  step: GuideStep,
): Promise<void> {
  const { settings: currentSettings, updateSettings } = settings.getState();
  updateSettings({
    ...getGoalRule(step.goal).getRequiredSettings?.(currentSettings),
    ...step.initialSettings,
  });
  if (step.startsWithMetronomeOff) metronome.getState().stopMetronome();
  if (step.transport === 'empty') transport.getState().unloadRecording();
  if (step.transport === 'guideRecording' && currentSettings.guideRecordingId !== null) {
    await transport.getState().loadRecording(currentSettings.guideRecordingId);
  }
}
