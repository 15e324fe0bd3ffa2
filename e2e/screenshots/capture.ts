import { fileURLToPath } from 'node:url';

import type { Locator, Page } from '@playwright/test';

import { expect } from '../support/fixtures.ts';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export function getScreenshotPath(name: string): string {
  return fileURLToPath(new URL(`../../screenshots/${name}.png`, import.meta.url));
}

/** Switches the color scheme in place, and waits until the maps have drawn it. */
export async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
}

/** Returns a PNG of the area of `phone`, with any dialog that lies over it. */
export async function capturePhone(phone: Locator, path?: string): Promise<Buffer> {
  return phone.page().screenshot({ path, clip: (await phone.boundingBox())! });
}
