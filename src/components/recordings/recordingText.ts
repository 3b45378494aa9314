import type { RecordingSummary } from '../../domain/recording/recording';
import type { RecordingProblem } from '../../store/libraryStore';

export const PROBLEM_MESSAGES: Record<RecordingProblem, string> = {
  unsaved: 'Not saved yet. Free some space, then retry.',
  damaged: "This recording is damaged and can't be played.",
  unreadable: "Couldn't read this recording. Tap it to try again.",
  newerVersion: 'Update Pipsqueak to play this recording.',
};

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** An entry that is damaged in the list may have no name. */
export function getDisplayName({ name }: RecordingSummary): string {
  return name || 'Unnamed recording';
}
