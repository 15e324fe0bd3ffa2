import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  testIgnore: 'screenshots/**',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  // Each worker has its own server. Its tests share it, so each one cleans up after itself.
  workers: 2,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    // Each test loads the bundles anew, and compressing them costs more than it saves locally.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    viewport: { width: 1280, height: 920 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
