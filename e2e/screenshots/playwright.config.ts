import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config.ts';

export default defineConfig({
  ...testConfig,
  testIgnore: [],
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  // No tour changes what another one shows.
  fullyParallel: true,
  timeout: 300_000,
  use: {
    ...testConfig.use,
    actionTimeout: 20_000,
    deviceScaleFactor: 1.5,
  },
});
