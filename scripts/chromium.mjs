import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  )
  .find(existsSync);

/** The browser named by CHROMIUM, else one on PATH, else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-quic', '--enable-unsafe-swiftshader'],
};
