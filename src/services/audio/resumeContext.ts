import type { AudioContext } from 'react-native-audio-api';

const RESUME_TIMEOUT_MS = 4000;
const POLL_INTERVAL_MS = 10;

/** Resolves once `context` is running. On Android `state` can lag the promise of `resume()`. */
export async function resumeContext(context: AudioContext): Promise<void> {
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  const timeoutRejection = new Promise<never>((_, reject) => {
    timeoutTimer = setTimeout(
      () =>
        reject(
          new Error(`context.state is "${context.state}" after ${RESUME_TIMEOUT_MS} ms, expected "running"`),
        ),
      RESUME_TIMEOUT_MS,
    );
  });
  const waitUntilRunning = () =>
    new Promise<void>((resolve) => {
      pollTimer = setInterval(() => context.state === 'running' && resolve(), POLL_INTERVAL_MS);
    });

  try {
    await Promise.race([context.resume(), timeoutRejection]);
    if (context.state !== 'running') await Promise.race([waitUntilRunning(), timeoutRejection]);
  } finally {
    clearTimeout(timeoutTimer);
    clearInterval(pollTimer);
  }
}
