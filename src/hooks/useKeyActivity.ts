import { findKeyIndexOfNote } from '../domain/keyboard/keyRange';
import { getPitchClass } from '../domain/music/pitch';
import { useKeyboardStore, useSequencerStore, useSetting } from './useStores';

/** `sequenced` is sounded by a recording or by Pip. */
export type KeyActivity = 'idle' | 'sequenced' | 'held';

export function useKeyActivity(keyIndex: number): KeyActivity {
  const octaveOffset = useSetting('octaveOffset');
  const isHeld = useKeyboardStore((state) => state.heldKeyIndices.has(keyIndex));
  const isSequenced = useSequencerStore((state) =>
    [...state.soundingNotes].some((midi) => findKeyIndexOfNote(midi, octaveOffset) === keyIndex),
  );
  return isHeld ? 'held' : isSequenced ? 'sequenced' : 'idle';
}

export function useIsPitchClassHeld(pitchClass: number): boolean {
  return useKeyboardStore((state) => [...state.heldNotes].some((midi) => getPitchClass(midi) === pitchClass));
}
