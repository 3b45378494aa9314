import { setTimeout as waitForTimeout } from 'node:timers/promises';

import * as webAudio from 'node-web-audio-api';
import type { BaseAudioContext } from 'react-native-audio-api';

import { createRange } from '../../../src/domain/math';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import type { GraphConstructors } from '../../../src/services/audio/audioApi';
import {
  createSynthesizer,
  UPDATE_INTERVAL_MS,
  type Synthesizer,
  type SynthesizerOptions,
} from '../../../src/services/audio/synthesizer/createSynthesizer';
import { AnchoredGainNode } from './AnchoredGainNode';

const DEFAULT_SAMPLE_RATE = 48_000;
/** The offline suspend() registers asynchronously, and fails if rendering has started by then. */
const SUSPEND_REGISTRATION_MS = { fixed: 100, perStep: 0.1 };

// node-web-audio-api implements the same Web Audio interfaces; the library's classes only add private members.
export const GRAPH_CONSTRUCTORS = { ...webAudio, GainNode: AnchoredGainNode } as unknown as GraphConstructors;

export function castToLibraryContext(context: OfflineAudioContext): BaseAudioContext {
  return context as unknown as BaseAudioContext;
}

export interface RenderedAudio {
  left: Float32Array;
  right: Float32Array;
  sampleRate: number;
}

export interface RenderOptions extends Partial<SynthesizerOptions> {
  seconds: number;
  sampleRate?: number;
}

export function createOfflineContext({ seconds, sampleRate = DEFAULT_SAMPLE_RATE }: RenderOptions) {
  return new webAudio.OfflineAudioContext(2, Math.round(seconds * sampleRate), sampleRate);
}

export async function renderContext(context: OfflineAudioContext): Promise<RenderedAudio> {
  const buffer = await context.startRendering();
  // The channel data is native memory that is freed with `buffer`.
  const [left, right] = [buffer.getChannelData(0).slice(), buffer.getChannelData(1).slice()];
  return { left, right, sampleRate: context.sampleRate };
}

type StepCallback = (stepIndex: number) => void | Promise<void>;

/** Pauses the render every `stepSeconds`, rounded up to a render quantum, to call `onStep`. */
export async function renderContextInSteps(
  context: OfflineAudioContext,
  stepSeconds: number,
  onStep: StepCallback,
): Promise<RenderedAudio> {
  const stepCount = Math.floor(context.length / context.sampleRate / stepSeconds);
  await onStep(0);
  const steps = createRange(stepCount)
    .slice(1)
    .map(async (stepIndex) => {
      await context.suspend(stepIndex * stepSeconds);
      try {
        await onStep(stepIndex);
      } finally {
        await context.resume();
      }
    });
  await waitForTimeout(SUSPEND_REGISTRATION_MS.fixed + SUSPEND_REGISTRATION_MS.perStep * stepCount);
  const [audio] = await Promise.all([renderContext(context), Promise.all(steps)]);
  return audio;
}

function createOfflineSynthesizer(context: OfflineAudioContext, options: RenderOptions): Synthesizer {
  const { volume = DEFAULT_SETTINGS.volume, hasReverb = true } = options;
  return createSynthesizer(GRAPH_CONSTRUCTORS, castToLibraryContext(context), { volume, hasReverb });
}

/** Renders the events that `schedule` adds with explicit times. No voice is reused, so 32 notes fit. */
export function renderSynthesizer(
  options: RenderOptions,
  schedule: (synthesizer: Synthesizer) => void,
): Promise<RenderedAudio> {
  const context = createOfflineContext(options);
  schedule(createOfflineSynthesizer(context, options));
  return renderContext(context);
}

/** Renders any number of notes: each step updates the synthesizer, then calls `onStep`. */
export function renderSynthesizerInSteps(
  { stepSeconds = UPDATE_INTERVAL_MS / 1000, ...options }: RenderOptions & { stepSeconds?: number },
  onStep: (synthesizer: Synthesizer, stepIndex: number) => void,
): Promise<RenderedAudio> {
  const context = createOfflineContext(options);
  const synthesizer = createOfflineSynthesizer(context, options);
  return renderContextInSteps(context, stepSeconds, (stepIndex) => {
    synthesizer.update();
    onStep(synthesizer, stepIndex);
  });
}
