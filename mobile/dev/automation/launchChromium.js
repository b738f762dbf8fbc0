import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findExecutable = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);

export const launchChromium = () => {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  // Phones render text without hinting or subpixel antialiasing.
  return chromium.launch({
    executablePath,
    args: ['--font-render-hinting=none', '--disable-lcd-text', '--disable-gpu'],
  });
};
