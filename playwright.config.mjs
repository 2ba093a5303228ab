import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

const PORT = process.env.PORT ?? '4173';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 412, height: 860 },
    // Only e2e/install.spec.ts lets the worker run.
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
  webServer: { command: `npm run serve -- --port ${PORT}`, url: baseURL },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', timeout: 1_800_000 },
    { name: 'pictures', testDir: 'scripts' },
  ],
});
