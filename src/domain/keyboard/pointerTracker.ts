/** A key under a pointer. `midi` is fixed at the press, so an octave change affects only new notes. */
export interface HeldKey {
  keyIndex: number;
  midi: number;
}

export type HeldKeysByPointer = ReadonlyMap<number, HeldKey>;

export interface NoteChange extends HeldKey {
  type: 'noteOn' | 'noteOff';
  pointerId: number;
  /** Whether the pointer moved from one key to another, as opposed to landing or lifting. */
  isSlide: boolean;
}

/**
 * Puts `pointerId` on `nextKey`, or lifts it when `nextKey` is null. A note starts with its first pointer
 * and ends with its last; a release comes before the press that follows it.
 */
export function assignPointer(
  heldKeys: HeldKeysByPointer,
  pointerId: number,
  nextKey: HeldKey | null,
): { heldKeys: HeldKeysByPointer; changes: NoteChange[] } {
  const previousKey = heldKeys.get(pointerId);
  if (previousKey?.keyIndex === nextKey?.keyIndex) return { heldKeys, changes: [] };

  const nextHeldKeys = new Map(heldKeys);
  nextHeldKeys.delete(pointerId);
  const otherNotes = getHeldNotes(nextHeldKeys);
  const isSlide = previousKey !== undefined && nextKey !== null;
  const changes: NoteChange[] = [];
  if (previousKey && !otherNotes.has(previousKey.midi)) {
    changes.push({ type: 'noteOff', ...previousKey, pointerId, isSlide });
  }
  if (nextKey) {
    nextHeldKeys.set(pointerId, nextKey);
    if (!otherNotes.has(nextKey.midi)) changes.push({ type: 'noteOn', ...nextKey, pointerId, isSlide });
  }
  return { heldKeys: nextHeldKeys, changes };
}

export function getHeldNotes(heldKeys: HeldKeysByPointer): ReadonlySet<number> {
  return new Set(Array.from(heldKeys.values(), ({ midi }) => midi));
}
