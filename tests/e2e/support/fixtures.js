import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { getLaunchOptions } from './browser';

export { expect };

export const test = base.extend({
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const cameraFile = path.join(os.tmpdir(), `leafscout-${randomUUID()}.mjpeg`);
      await provide(cameraFile);
      fs.rmSync(cameraFile, { force: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFile }, provide) => provide(getLaunchOptions(cameraFile)),
    { scope: 'worker' },
  ],

  /** The app on its sign-in screen. An uncaught error or a crash report fails the test. */
  app: async ({ page, cameraFile, locale }, provide) => {
    const app = await AppDriver.open({ page, cameraFile, language: locale.slice(0, 2) });
    await provide(app);
    expect(app.errors).toEqual([]);
  },

  /** A second phone, with its own storage, on its sign-in screen. */
  secondApp: async ({ browser, cameraFile, locale }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await provide(await AppDriver.open({ page, cameraFile, language: locale.slice(0, 2) }));
    await context.close();
  },
});
