import type { StopId } from '../../src/domain/music/stopIds';
import { LIVE_LAYER, type AudioEngine } from '../../src/services/audio/AudioEngine';

interface NoteCall {
  type: 'on' | 'off';
  midi: number;
  layer: number;
  time: number;
  stopId?: StopId;
}

/**
 * Records its calls. Its clock advances with `Date.now()` while it runs, so a test moves the audio clock
 * and the timers together with Jest's fake timers.
 */
export class FakeAudioEngine implements AudioEngine {
  startMode: 'immediate' | 'deferred' | 'failing' = 'immediate';
  isRunning = false;
  volume = 1;
  noteCalls: NoteCall[] = [];
  clicks: { time: number; accent: boolean }[] = [];
  preparedStops: StopId[] = [];
  private elapsedMs = 0;
  private startedAtMs = 0;
  private pendingStarts: (() => void)[] = [];
  private interruptionListeners = new Set<() => void>();

  async start() {
    if (this.startMode === 'failing') throw new Error('startMode is "failing"');
    if (this.startMode === 'deferred') await new Promise<void>((resolve) => this.pendingStarts.push(resolve));
    if (!this.isRunning) this.startedAtMs = Date.now();
    this.isRunning = true;
  }

  async suspend() {
    new Set(this.noteCalls.map(({ layer }) => layer)).forEach((layer) => this.cancelLayer(layer));
    this.cancelClicks();
    this.elapsedMs = this.now() * 1000;
    this.isRunning = false;
  }

  now() {
    return (this.elapsedMs + (this.isRunning ? Date.now() - this.startedAtMs : 0)) / 1000;
  }

  noteOn(midi: number, stopId: StopId, layer: number, time = 0) {
    if (this.isRunning)
      this.noteCalls.push({ type: 'on', midi, layer, stopId, time: Math.max(time, this.now()) });
  }

  noteOff(midi: number, layer: number, time = 0) {
    if (this.isRunning) this.noteCalls.push({ type: 'off', midi, layer, time: Math.max(time, this.now()) });
  }

  cancelLayer(layer: number) {
    this.noteCalls = this.noteCalls.filter((call) => call.layer !== layer || call.time <= this.now());
    this.getSoundingNotes(layer).forEach((midi) => this.noteOff(midi, layer));
  }

  setStop(stopId: StopId) {
    this.preparedStops.push(stopId);
  }

  setVolume(volume: number) {
    this.volume = volume;
  }

  clickAt(time: number, accent: boolean) {
    if (this.isRunning) this.clicks.push({ time: Math.max(time, this.now()), accent });
  }

  cancelClicks() {
    this.clicks = this.clicks.filter(({ time }) => time <= this.now());
  }

  subscribeToInterruptions(listener: () => void) {
    this.interruptionListeners.add(listener);
    return () => this.interruptionListeners.delete(listener);
  }

  finishDeferredStart() {
    this.pendingStarts.splice(0).forEach((resolve) => resolve());
  }

  emitInterruption() {
    this.interruptionListeners.forEach((listener) => listener());
  }

  /** The notes that sound now, in `layer` or in every layer. */
  getSoundingNotes(layer?: number): number[] {
    const lastCalls = new Map<string, NoteCall>();
    for (const call of this.noteCalls) {
      if ((layer ?? call.layer) === call.layer && call.time <= this.now()) {
        lastCalls.set(`${call.layer}:${call.midi}`, call);
      }
    }
    return [...lastCalls.values()]
      .filter(({ type }) => type === 'on')
      .map(({ midi }) => midi)
      .sort((left, right) => left - right);
  }

  /** The calls of `layer` as text: ["on 48", "off 48"]. */
  getNoteLog(layer = LIVE_LAYER): string[] {
    return this.noteCalls.filter((call) => call.layer === layer).map(({ type, midi }) => `${type} ${midi}`);
  }
}
