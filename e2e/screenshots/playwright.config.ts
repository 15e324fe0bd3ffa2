import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config.ts';

export default defineConfig({
  ...testConfig,
  testIgnore: [],
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 300_000,
  // The README's strip comes first, so that its clock and trips are alike in every run.
  projects: ['readme', 'app', 'admin'].map((name) => ({ name, testMatch: `${name}.spec.ts` })),
  use: {
    ...testConfig.use,
    actionTimeout: 20_000,
    deviceScaleFactor: 1.5,
  },
});
