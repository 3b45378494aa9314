import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { startPreviewServer } from './previewServer';

export const GUIDE_COMPLETED = { settings: { guideCompleted: true } };

/** Every test also fails on a console error or warning, an uncaught error or a request to another origin. */
export const test = base.extend({
  previewUrl: [
    async ({ browser: _browser }, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  launchApp: async ({ page, previewUrl }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      if (!request.url().startsWith(previewUrl)) problems.push(`request to ${request.url()}`);
    });
    await provide((options = {}) => AppDriver.launch(page, previewUrl, options));
    expect(problems).toEqual([]);
  },
});

export { expect };
