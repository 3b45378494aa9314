import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? searchPaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-background-networking'] };
}
