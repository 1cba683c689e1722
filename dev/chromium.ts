import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder: string) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));

/** The system's own Chromium: the one that `CHROMIUM` names, or the first on the path. */
export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
  args: ['--disable-gpu', '--disable-quic'],
};
