import type { KeyboardEvent } from '../keyboard/keyboardEvent';
import type { StopId } from '../music/stopIds';
import type { TransportEvent } from '../recording/transportEvent';
import type { Settings } from '../settings/settings';
import type { Phrase } from './phrase';

export type Goal =
  | { type: 'anyNote' }
  | { type: 'hold'; durationMs: number }
  | { type: 'slide'; keyCount: number }
  | { type: 'findNote'; keyIndex: number; landmarkKeyIndices: readonly number[] }
  | { type: 'stop'; stopId: StopId }
  | { type: 'octave'; direction: 1 | -1 }
  | { type: 'chord'; keyIndices: readonly number[] }
  | { type: 'melody'; keyIndices: readonly number[] }
  | { type: 'metronome'; beatCount: number }
  | { type: 'record' }
  | { type: 'listen'; durationMs: number };

/** In every text of a step, a note in braces, such as "{C}", is shown in the player's note naming. */
export interface GuideStep {
  chapter: string;
  instruction: string;
  /** Shown when the player is idle and the goal has no hint that fits better. */
  hint: string;
  praise: string;
  goal: Goal;
  demonstration: Phrase;
  /** Played on success. */
  fanfare?: Phrase;
  /** Applied when the step begins. */
  initialSettings?: Partial<Settings>;
  startsWithMetronomeOff?: boolean;
  /**
   * Shows the recording controls, with nothing loaded or with the recording made in the guide. A step that needs
   * that recording is passed over when there is none.
   */
  transport?: 'empty' | 'guideRecording';
}

export type GuideInput =
  | KeyboardEvent
  | TransportEvent
  | { type: 'metronomeClicked' | 'metronomeStopped' }
  | { type: 'stopChanged'; stopId: StopId }
  | { type: 'octaveChanged'; octaveDelta: number }
  | { type: 'timeElapsed' };

export type GuideEvent = GuideInput & { timeMs: number };

export interface StepProgress {
  phase: 'trying' | 'cheering' | 'finished';
  /** Only notes pressed after the step began, oldest first. */
  heldNotes: readonly { midi: number; keyIndex: number; pressedAtMs: number }[];
  /** The repetitions done: notes of the melody, keys in the slide, clicks heard or notes recorded. */
  count: number;
  /** The first half of a two-part goal is done: the octave is shifted, or the recording runs. */
  isArmed: boolean;
  /** The pitch classes of the current or last attempt at a chord. */
  attemptedPitchClasses: readonly number[];
  /** The distinct notes of each pointer's current slide. */
  slideNotesByPointer: Readonly<Record<number, readonly number[]>>;
  missCount: number;
  cancelCount: number;
  /** Set once the system has cancelled chords repeatedly; a chord's notes then count one at a time. */
  acceptsBrokenChords: boolean;
  hint: string | null;
  /** The goal is reached at this time unless an event clears it first. */
  goalDeadlineMs: number | null;
  /** When the idle hint appears (trying), the cheer ends (cheering) or held keys stop mattering (finished). */
  phaseDeadlineMs: number | null;
}

export type GuideControl =
  'stopKnob' | 'octaveUp' | 'octaveDown' | 'display' | 'keyboard' | 'metronome' | 'record' | 'play';

export type PawGesture =
  | { motion: 'tap'; keyIndices: readonly number[] }
  | { motion: 'hold'; keyIndices: readonly number[] }
  | { motion: 'slide'; fromKeyIndex: number; toKeyIndex: number };

/** What the screen shows to lead the player to the goal. */
export interface Cue {
  keyIndices?: readonly number[];
  control?: GuideControl;
  /** The knob's detent to mark. */
  stopId?: StopId;
  paw?: PawGesture;
  /** A ring that fills around a held key. */
  holdTimer?: { keyIndex: number; startMs: number; durationMs: number };
  /** One chip per note of the goal. */
  noteChips?: readonly { pitchClass: number; isFilled: boolean }[];
  /** One dot per repetition that the goal asks for. */
  counter?: { count: number; total: number };
}

export interface GoalRule {
  /** `progress.heldNotes` already reflects `event`. */
  reduceEvent(progress: StepProgress, event: GuideEvent): Partial<StepProgress>;
  getCue(progress: StepProgress): Cue;
  /** A hint that fits the current state better than the step's own. */
  getIdleHint?(progress: StepProgress): string | undefined;
  /** The changes without which the goal would be met already, or out of reach. */
  getRequiredSettings?(settings: Settings): Partial<Settings>;
}
