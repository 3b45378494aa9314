import type { BaseAudioContext } from 'react-native-audio-api';

/** The audio thread may already be rendering the frames right after `currentTime`. */
const SCHEDULING_LEAD_FRAMES = 256;

/** One reading of the audio clock, shared by all steps of an operation. */
export interface ClockReading {
  currentTime: number;
  /** The first time at which automation can still be changed. */
  earliestTime: number;
}

export function readClock({ currentTime, sampleRate }: BaseAudioContext): ClockReading {
  return { currentTime, earliestTime: currentTime + SCHEDULING_LEAD_FRAMES / sampleRate };
}

export function getEventTime({ earliestTime }: ClockReading, requestedTime = 0): number {
  return Math.max(earliestTime, requestedTime);
}
