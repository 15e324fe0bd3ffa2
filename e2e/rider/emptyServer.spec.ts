import type { Page } from '@playwright/test';

import { getTestEnvironment } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { servePreview } from '../support/previewServer.ts';
import { startServerProcess } from '../support/serverProcess.ts';

let server: Awaited<ReturnType<typeof startServerProcess>>;
let preview: Awaited<ReturnType<typeof servePreview>>;

test.beforeAll(async () => {
  server = await startServerProcess('src/main.ts', {
    AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
  });
  preview = await servePreview(getTestEnvironment().previewDirectory, server.url);
});

test.afterAll(async () => {
  await preview.stop();
  await server.stop();
});

async function openTab(page: Page, tabName: string) {
  await page.goto(`${preview.url}/?locationPermission=granted`);
  await page.getByRole('tab', { name: tabName }).click();
}

for (const [tabName, emptyText] of [
  ['Lots', 'No lots yet'],
  ['Air', 'No forecast yet'],
  ['News', 'No news yet'],
]) {
  test(`an empty production server shows "${emptyText}"`, async ({ page }) => {
    await openTab(page, tabName);

    await expect(page.getByRole('heading', { name: emptyText })).toBeVisible();
  });
}

test('an empty production server shows "No openings now"', async ({ page }) => {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Vanpool openings/ }).click();

  await expect(page.getByRole('heading', { name: 'No openings now' })).toBeVisible();
});
