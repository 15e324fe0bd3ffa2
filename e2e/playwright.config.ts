import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium.ts';

export default defineConfig({
  testIgnore: 'screenshots/**',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  // The tests share one server, and an alert or an import reaches every rider on it.
  workers: 1,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 1280, height: 920 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
