import { getPitchClass } from '../domain/music/pitch';
import { useKeyboardStore } from './useStores';

export type KeyActivity = 'idle' | 'held';

export function useKeyActivity(keyIndex: number): KeyActivity {
  return useKeyboardStore((state) => state.heldKeyIndices.has(keyIndex)) ? 'held' : 'idle';
}

export function useIsPitchClassHeld(pitchClass: number): boolean {
  return useKeyboardStore((state) => [...state.heldNotes].some((midi) => getPitchClass(midi) === pitchClass));
}
