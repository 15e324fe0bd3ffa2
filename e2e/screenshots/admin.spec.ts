import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures.ts';
import { applyColorScheme, COLOR_SCHEMES, getScreenshotPath } from './capture.ts';

/** Routes by screenshot name. */
const PAGES = {
  dashboard: '',
  lots: 'lots',
  'lots-create': 'lots/create',
  'lots-edit': 'lots/ashgrove',
  'lots-import': 'lots/import',
  news: 'news',
  'news-create': 'news/create',
  forecasts: 'forecasts',
  'forecasts-create': 'forecasts/create',
  vanpools: 'vanpools',
  'vanpools-create': 'vanpools/create',
  alerts: 'alerts',
  'alerts-create': 'alerts/create',
  region: 'region',
  feedback: 'feedback',
  program: 'program',
  staff: 'staff',
  'staff-create': 'staff/create',
  audit: 'audit',
  password: 'password',
};

async function capturePage(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(page, colorScheme);
    const path = getScreenshotPath(`admin-${colorScheme}/${name}`);
    await page.screenshot({ path, fullPage: true, animations: 'disabled', scale: 'css' });
  }
}

test('sign-in', async ({ page }) => {
  await page.goto('');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capturePage(page, 'sign-in');
});

for (const [name, route] of Object.entries(PAGES)) {
  test(name, async ({ admin }) => {
    await admin.goto(`#/${route}`, { waitUntil: 'networkidle' });
    await capturePage(admin, name);
  });
}
