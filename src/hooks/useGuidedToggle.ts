import { useRef } from 'react';
import { useStores } from './useStores';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** In the guide, a double tap with no key between counts as one press, so it does not undo itself. */
export function useGuidedToggle(onToggle: () => void): () => void {
  const { guide, keyboard } = useStores();
  const lastPressRef = useRef({ timeMs: -Infinity, heldNotes: keyboard.getState().heldNotes });
  return () => {
    const press = { timeMs: performance.now(), heldNotes: keyboard.getState().heldNotes };
    const { timeMs, heldNotes } = lastPressRef.current;
    // The store replaces `heldNotes` on every key event.
    const isDoubleTap = press.timeMs - timeMs < DOUBLE_TAP_INTERVAL_MS && press.heldNotes === heldNotes;
    if (isDoubleTap && guide.getState().status === 'active') return;
    lastPressRef.current = press;
    onToggle();
  };
}
