import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/browser';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), hasTouch: true },
});
