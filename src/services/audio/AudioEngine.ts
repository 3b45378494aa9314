import type { StopId } from '../../domain/music/stopIds';

/** Playback uses a recording's own layer indices (0 and up), so these never cut a playback note. */
export const LIVE_LAYER = -1;
export const DEMONSTRATION_LAYER = -2;

/**
 * Every `time` is in seconds on the audio clock; an omitted or past `time` means as soon as possible.
 * Notes and clicks are ignored while the engine is not running.
 */
export interface AudioEngine {
  /** Starts or resumes output, and resolves once it runs. After a rejection, calling it again retries. */
  start(): Promise<void>;
  /** Drops every sounding and scheduled note and click, and stops the audio clock. Never rejects. */
  suspend(): Promise<void>;
  /** The audio clock: 0 before the first start, frozen while suspended. */
  now(): number;
  noteOn(midi: number, stopId: StopId, layer: number, time?: number): void;
  noteOff(midi: number, layer: number, time?: number): void;
  /** Releases the sounding notes of `layer` and cancels its scheduled ones. */
  cancelLayer(layer: number): void;
  /** Prepares the waves of `stopId`, so that its first notes do not wait for them. */
  setStop(stopId: StopId): void;
  /** `volume` is in 0..1. The value is kept while the engine is not running. */
  setVolume(volume: number): void;
  clickAt(time: number, accent: boolean): void;
  /** Cancels the clicks that have not begun. */
  cancelClicks(): void;
  /**
   * Calls `listener` when a call, an alarm or another app takes the output, when headphones are unplugged
   * (iOS only), or when the output has stopped and does not recover. Returns the unsubscribe function.
   */
  subscribeToInterruptions(listener: () => void): () => void;
}
