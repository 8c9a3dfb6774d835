import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_PORT } from './e2e/harness/ports';
import { DEFAULT_VIEWPORT } from './e2e/harness/screenshot';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Without a result, Playwright uses the browser that `playwright install` downloads. */
function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: DEFAULT_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/dist`,
    stderr: 'ignore',
    url: previewUrl,
  },
});
