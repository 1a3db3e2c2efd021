import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the browser at `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its path');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
