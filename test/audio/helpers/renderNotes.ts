import type { Stop } from '../../../src/services/audio/stops/Stop';
import { UPDATE_INTERVAL_MS } from '../../../src/services/audio/synthesizer/createSynthesizer';
import {
  renderSynthesizer,
  renderSynthesizerInSteps,
  type RenderedAudio,
  type RenderOptions,
} from './offlineRender';

export const ONSET_TIME = 0.1;

const LOOKAHEAD_SECONDS = 0.15;

export interface ScoreNote {
  midi: number;
  stop: Stop;
  onTime: number;
  offTime: number;
  layer?: number;
}

/** Renders `midiNotes` from `ONSET_TIME` until `offTime`, or until the end of the render. */
export function renderChord(
  stop: Stop,
  midiNotes: readonly number[],
  { offTime, ...options }: RenderOptions & { offTime?: number },
): Promise<RenderedAudio> {
  return renderSynthesizer(options, (synthesizer) => {
    for (const midi of midiNotes) synthesizer.noteOn(midi, stop, 0, ONSET_TIME);
    for (const midi of midiNotes) synthesizer.noteOff(midi, 0, offTime ?? options.seconds);
  });
}

/** Renders `notes` as playback does: in time order, releases first, a lookahead before they sound. */
export function renderScore(notes: readonly ScoreNote[], options: RenderOptions): Promise<RenderedAudio> {
  const events = [
    ...notes.map((note) => ({ note, time: note.offTime, isOn: false })),
    ...notes.map((note) => ({ note, time: note.onTime, isOn: true })),
  ].sort((left, right) => left.time - right.time);

  return renderSynthesizerInSteps(options, (synthesizer, stepIndex) => {
    const lookaheadEndTime = (stepIndex * UPDATE_INTERVAL_MS) / 1000 + LOOKAHEAD_SECONDS;
    const dueEvents = events.splice(0, events.filter(({ time }) => time < lookaheadEndTime).length);
    for (const { note, time, isOn } of dueEvents) {
      if (isOn) synthesizer.noteOn(note.midi, note.stop, note.layer ?? 0, time);
      else synthesizer.noteOff(note.midi, note.layer ?? 0, time);
    }
  });
}
