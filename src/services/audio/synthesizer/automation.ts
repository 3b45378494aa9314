import type { AudioParam } from 'react-native-audio-api';

/** Replaces the automation from `time` on. A native linear ramp clicks, so every fade is exponential. */
export function approachValue(param: AudioParam, value: number, time: number, timeConstant: number): void {
  param.cancelScheduledValues(time);
  param.setTargetAtTime(value, time, timeConstant);
}

/** Replaces the automation from `time` on with a constant. */
export function holdValue(param: AudioParam, value: number, time: number): void {
  param.cancelScheduledValues(time);
  param.setValueAtTime(value, time);
}
