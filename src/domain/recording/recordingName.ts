import { MAX_NAME_LENGTH } from './recording';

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

/** Skips a number whose name is in use, since the counter is a separate stored value that may have been lost. */
export function getNextRecordingNumber(recordingCounter: number, names: readonly string[]): number {
  const namesInUse = new Set(names);
  let recordingNumber = recordingCounter + 1;
  while (namesInUse.has(formatDefaultName(recordingNumber))) recordingNumber += 1;
  return recordingNumber;
}
