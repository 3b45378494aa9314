import { getGoalRule } from './goals/getGoalRule';
import type { Cue, GuideEvent, GuideStep, StepProgress } from './guideTypes';

const IDLE_TIMEOUT_MS = 8000;
const CHEER_DURATION_MS = 1300;

export function createStepProgress(timeMs: number, acceptsBrokenChords: boolean): StepProgress {
  return {
    phase: 'trying',
    heldNotes: [],
    count: 0,
    isArmed: false,
    attemptedPitchClasses: [],
    slideNotesByPointer: {},
    missCount: 0,
    cancelCount: 0,
    acceptsBrokenChords,
    hint: null,
    goalDeadlineMs: null,
    phaseDeadlineMs: timeMs + IDLE_TIMEOUT_MS,
  };
}

/** The time at which the caller must send a `timeElapsed` event, if any. */
export function getNextDeadlineMs({ goalDeadlineMs, phaseDeadlineMs }: StepProgress): number | null {
  const deadlines = [goalDeadlineMs, phaseDeadlineMs].filter((deadlineMs) => deadlineMs !== null);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

export function reduceStepProgress(step: GuideStep, progress: StepProgress, event: GuideEvent): StepProgress {
  // A deadline that passed before the event still counts when its timer is late.
  const current = applyDeadlines(step, progress, event.timeMs);
  if (current.phase !== 'trying' || event.type === 'timeElapsed') return current;
  const isFromEarlierStep =
    event.type === 'noteOff' && !current.heldNotes.some(({ midi }) => midi === event.midi);
  // A metronome that ticks through another step is no sign that the player is active.
  const isUnrelatedClick = event.type === 'metronomeClicked' && step.goal.type !== 'metronome';
  if (isFromEarlierStep || isUnrelatedClick) return current;

  const tracked = {
    ...current,
    heldNotes: trackHeldNotes(current, event),
    phaseDeadlineMs: event.timeMs + IDLE_TIMEOUT_MS,
  };
  return applyDeadlines(
    step,
    { ...tracked, ...getGoalRule(step.goal).reduceEvent(tracked, event) },
    event.timeMs,
  );
}

function trackHeldNotes({ heldNotes }: StepProgress, event: GuideEvent): StepProgress['heldNotes'] {
  if (event.type === 'noteOn')
    return [...heldNotes, { midi: event.midi, keyIndex: event.keyIndex, pressedAtMs: event.timeMs }];
  return event.type === 'noteOff' ? heldNotes.filter(({ midi }) => midi !== event.midi) : heldNotes;
}

function applyDeadlines(step: GuideStep, progress: StepProgress, timeMs: number): StepProgress {
  const hasPassed = (deadlineMs: number | null) => deadlineMs !== null && timeMs >= deadlineMs;
  if (hasPassed(progress.goalDeadlineMs)) {
    return {
      ...progress,
      phase: 'cheering',
      hint: null,
      goalDeadlineMs: null,
      phaseDeadlineMs: timeMs + CHEER_DURATION_MS,
    };
  }
  if (!hasPassed(progress.phaseDeadlineMs)) return progress;
  if (progress.phase === 'cheering')
    return { ...progress, phase: 'finished', phaseDeadlineMs: timeMs + IDLE_TIMEOUT_MS };
  if (progress.phase === 'finished') return { ...progress, phaseDeadlineMs: null };
  return {
    ...progress,
    hint: getGoalRule(step.goal).getIdleHint?.(progress) ?? step.hint,
    phaseDeadlineMs: null,
  };
}

/** A finished step waits for the keys to lift, but not for ever: a palm may be resting on them. */
export function isReadyToAdvance({ phase, phaseDeadlineMs }: StepProgress, heldNoteCount: number): boolean {
  return phase === 'finished' && (heldNoteCount === 0 || phaseDeadlineMs === null);
}

/** After a success, only the filled chips and dots remain. */
export function getStepCue(step: GuideStep, progress: StepProgress): Cue {
  const cue = getGoalRule(step.goal).getCue(progress);
  if (progress.phase === 'trying') return cue;
  return {
    noteChips: cue.noteChips?.map((chip) => ({ ...chip, isFilled: true })),
    counter: cue.counter && { ...cue.counter, count: cue.counter.total },
  };
}

export function getStepMessage(step: GuideStep, { phase, hint }: StepProgress): string {
  return phase === 'trying' ? (hint ?? step.instruction) : step.praise;
}
