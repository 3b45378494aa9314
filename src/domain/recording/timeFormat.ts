/** "0:07", "10:00". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Like `formatDuration`, but a recording is never "0:00" long. */
export function formatNonZeroDuration(durationMs: number): string {
  return formatDuration(Math.max(1000, durationMs));
}

/** "Today, 16:42", "8 Jan, 09:15", in the device's date and time format. */
export function formatRecordingDate(isoDate: string, now: Date): string {
  const date = new Date(isoDate);
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  const day =
    date.toDateString() === now.toDateString()
      ? 'Today'
      : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
  return `${day}, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}
