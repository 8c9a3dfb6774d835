import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { mkdirSync } from 'node:fs';

import { createApi, type Api, type TestMember } from './api';
import { startDevServer } from './devServer';
import { getApiPort } from './ports';

// Chromium itself logs every refused or failed request, which flows provoke on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  api: Api;
  /** Set with `test.use` where a test provokes a render error. */
  allowsConsoleErrors: boolean;
  /** Opens the app in a browser of its own, signed in as `member` or as a fresh install. */
  openApp: (member?: TestMember, options?: BrowserContextOptions) => Promise<Page>;
}

function buildSessionStorage({ token, ...member }: TestMember) {
  return [
    { name: 'sessionToken', value: token },
    { name: 'sessionMember', value: JSON.stringify(member) },
  ];
}

export const test = base.extend<Fixtures, { apiUrl: string }>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, use, { parallelIndex, project }) => {
      mkdirSync(project.outputDir, { recursive: true });
      const logPath = `${project.outputDir}/server-${parallelIndex}.log`;
      const server = await startDevServer(getApiPort(parallelIndex), logPath);
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  allowsConsoleErrors: [false, { option: true }],

  api: async ({ apiUrl, request }, use) => {
    const api = createApi(request, apiUrl);
    await api.send('POST', '/dev/reset');
    await use(api);
  },

  openApp: async ({ allowsConsoleErrors, api, baseURL, browser }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (member, options) => {
      const origins = member
        ? [{ origin: baseURL!, localStorage: buildSessionStorage(member) }]
        : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      await context.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), api.url);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    if (!allowsConsoleErrors) expect(errors, 'The app must log no console error').toEqual([]);
  },
});

export { expect };
