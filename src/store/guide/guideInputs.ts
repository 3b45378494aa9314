import type { GuideInput } from '../../domain/guide/guideTypes';
import type { GuideDependencies } from './GuideDependencies';

/** Reports what the player does with the organ. Returns the unsubscribe function. */
export function subscribeToGuideInputs(
  { settings, keyboard, metronome, transport }: GuideDependencies,
  listener: (input: GuideInput) => void,
): () => void {
  const unsubscribers = [
    keyboard.getState().subscribeToEvents(listener),
    transport.getState().subscribeToEvents(listener),
    metronome.subscribe(({ isRunning, currentClick }, previous) => {
      if (currentClick && currentClick !== previous.currentClick) listener({ type: 'metronomeClicked' });
      if (previous.isRunning && !isRunning) listener({ type: 'metronomeStopped' });
    }),
    settings.subscribe(({ settings: { stopId, octaveOffset } }, { settings: previous }) => {
      if (stopId !== previous.stopId) listener({ type: 'stopChanged', stopId });
      if (octaveOffset !== previous.octaveOffset) {
        listener({ type: 'octaveChanged', octaveDelta: octaveOffset - previous.octaveOffset });
      }
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
