import type { RenderedAudio } from './offlineRender';

export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, 1e-20));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

export function getStandardDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

export function getExcerpt(
  audio: RenderedAudio,
  startTime = 0,
  endTime = Infinity,
  channel: 'left' | 'right' = 'left',
): Signal {
  const { sampleRate } = audio;
  const samples = audio[channel].subarray(
    Math.round(startTime * sampleRate),
    Math.round(endTime * sampleRate),
  );
  return { samples, sampleRate };
}

export function getPeak({ samples }: Signal): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function getLevelDb({ samples }: Signal): number {
  return convertPowerToDb(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** The times at which the signal exceeds `threshold` after at least 50 ms below it. */
export function findOnsetTimes({ samples, sampleRate }: Signal, threshold = 1e-4): number[] {
  const onsetTimes: number[] = [];
  let lastLoudTime = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) <= threshold) return;
    if (index / sampleRate - lastLoudTime > 0.05) onsetTimes.push(index / sampleRate);
    lastLoudTime = index / sampleRate;
  });
  return onsetTimes;
}

/** The power of the sinusoid at `frequencyHz` in a Hann window of `windowSeconds` around `time`. */
export function getTonePower(
  signal: Signal,
  frequencyHz: number,
  time: number,
  windowSeconds: number,
): number {
  const { cos, sin, PI } = Math;
  const length = Math.round(windowSeconds * signal.sampleRate);
  const startIndex = Math.round(time * signal.sampleRate - length / 2);
  const phaseStep = (2 * PI * frequencyHz) / signal.sampleRate;
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < length; index++) {
    const sample = (signal.samples[startIndex + index] ?? 0) * (1 - cos((2 * PI * index) / length));
    real += sample * cos(phaseStep * index);
    imaginary += sample * sin(phaseStep * index);
  }
  return (2 * (real ** 2 + imaginary ** 2)) / length ** 2;
}

/**
 * The peak of the fourth difference. It passes a step in the waveform at three times its height, and
 * attenuates a 2 kHz tone by 46 dB at 48 kHz.
 */
export function getDiscontinuity({ samples, sampleRate }: Signal): number {
  let differences = samples;
  for (let order = 0; order < 4; order++) {
    const previous = differences;
    differences = previous.subarray(1).map((sample, index) => sample - (previous[index] ?? 0));
  }
  return getPeak({ samples: differences, sampleRate }) / 3;
}
