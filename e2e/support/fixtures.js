import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { startDevServer } from './devServer';

/** Each test gets its own dev server and seeded database. */
export const test = baseTest.extend({
  appearance: [{ language: 'en', theme: 'light' }, { option: true }],

  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await startDevServer();
    await provide(server);
    await server.stop();
  },

  app: async ({ page, server, appearance }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page, server, appearance));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
