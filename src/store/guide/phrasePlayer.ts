import { createPhraseEvents, type Phrase } from '../../domain/guide/phrase';
import { DEMONSTRATION_LAYER } from '../../services/audio/AudioEngine';
import { START_DELAY_SECONDS } from '../../services/scheduling/lookaheadScheduler';
import { createAudioWaiter } from '../audioWaiter';
import type { GuideDependencies } from './GuideDependencies';

/** Plays Pip's phrases through the sequencer, so they never reach the goal as keyboard events. */
export function createPhrasePlayer({ engine, settings, audio, sequencer, transport }: GuideDependencies) {
  const { runWithAudio, cancelWait } = createAudioWaiter(audio);
  return {
    playPhrase: (phrase: Phrase) =>
      runWithAudio(() => {
        // The sequencer plays one sequence at a time, and the player's own music comes first.
        if (transport.getState().recState !== 'idle') return;
        sequencer.getState().playSequence({
          tracks: [createPhraseEvents(phrase, settings.getState().settings, DEMONSTRATION_LAYER)],
          originTime: engine.now() + START_DELAY_SECONDS,
          startMs: 0,
          endMs: phrase.beats.length * phrase.beatMs,
        });
      }),

    stopPhrase() {
      cancelWait();
      sequencer.getState().stopSequence();
    },
  };
}
