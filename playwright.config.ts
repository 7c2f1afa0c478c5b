import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/preview/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  // Metro and Chromium each keep a core busy.
  workers: 1,
  // The first test includes Metro's cold bundling.
  timeout: 420_000,
  expect: { timeout: 60_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 60_000 },
});
