import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
  args: ['--disable-gpu', '--disable-quic'],
};
