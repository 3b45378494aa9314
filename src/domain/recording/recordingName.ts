import { MAX_NAME_LENGTH } from './recording';

const DEFAULT_NAME_PATTERN = /^Recording (\d{1,9})$/;

/** Counts by code point, so a surrogate pair is never split. */
export function truncateName(text: string): string {
  return [...text.slice(0, 2 * MAX_NAME_LENGTH)].slice(0, MAX_NAME_LENGTH).join('');
}

/** An empty name reverts to `previousName`. */
export function normalizeName(text: string, previousName: string): string {
  return truncateName(text.trim()).trim() || previousName;
}

export function formatDefaultName(recordingNumber: number): string {
  return `Recording ${recordingNumber}`;
}

/** The names in use count too, since the counter is a separate stored value that may have been lost. */
export function getNextRecordingNumber(recordingCounter: number, names: readonly string[]): number {
  return (
    1 + Math.max(recordingCounter, ...names.map((name) => Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0)))
  );
}
