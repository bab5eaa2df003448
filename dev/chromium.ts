import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const chromiumOnPath = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(folder => path.join(folder, 'chromium'))
    .find(existsSync);

export const startChromium = () => {
  const executablePath = process.env.CHROMIUM ?? chromiumOnPath();
  if (!executablePath) {
    throw new Error('Put chromium on the PATH, or set CHROMIUM to its path');
  }
  // Playwright would exit on a signal, before the caller's databases are dropped.
  return chromium.launch({executablePath, handleSIGINT: false});
};
