import type { AudioEngine } from '../audio/AudioEngine';

const TICK_INTERVAL_MS = 25;
/** Covers a timer that fires 100 ms late. Native parameter queues forbid scheduling much further ahead. */
const LOOKAHEAD_SECONDS = 0.15;
/** The time between a request to start and its first sound, so that this sound is not already late. */
export const START_DELAY_SECONDS = 0.03;

/** Schedules the events that are due before `horizon`. Both times are in seconds on the audio clock. */
export type SchedulerTask = (now: number, horizon: number) => void;

export interface LookaheadScheduler {
  /** Runs `task` now and on every tick. Adding it again only runs it now. */
  addTask(task: SchedulerTask): void;
  removeTask(task: SchedulerTask): void;
}

/** The timer only decides when sound is queued; the audio clock decides when it is heard. */
export function createLookaheadScheduler(engine: AudioEngine): LookaheadScheduler {
  const tasks = new Set<SchedulerTask>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function runTask(task: SchedulerTask) {
    const now = engine.now();
    task(now, now + LOOKAHEAD_SECONDS);
  }

  return {
    addTask(task) {
      tasks.add(task);
      timer ??= setInterval(() => tasks.forEach(runTask), TICK_INTERVAL_MS);
      runTask(task);
    },

    removeTask(task) {
      tasks.delete(task);
      if (tasks.size > 0) return;
      clearInterval(timer);
      timer = undefined;
    },
  };
}
