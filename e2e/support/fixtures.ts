import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { HOME } from '../../server/dev/sample-region/landmarks.ts';
import { getTestEnvironment } from './environment.ts';

interface Fixtures {
  /** Fails the test on any console error or uncaught exception. */
  consoleCheck: void;
  /** The admin tool, signed in as the test login. `goto('#/news')` opens a page of it. */
  admin: Page;
  /** Opens the preview on the real server and returns the phone. `settings` are URL parameters. */
  openPhone: (settings?: Record<string, string>) => Promise<Locator>;
}

// Chromium logs every 4xx response, which many tests expect.
const REFUSED_REQUEST_MESSAGE = /^Failed to load resource: .* status of 4\d\d/;

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(`${getTestEnvironment().serverUrl}/admin/`),

  consoleCheck: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !REFUSED_REQUEST_MESSAGE.test(message.text())) {
          errors.push(message.text());
        }
      });
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  admin: async ({ context }, use) => {
    await context.addCookies(getTestEnvironment().staffCookies);
    await use(await context.newPage());
  },

  openPhone: ({ context }, use) =>
    use(async (settings) => {
      const { previewUrl, clockOffsetMs } = getTestEnvironment();
      const query = new URLSearchParams({
        location: `${HOME.lat},${HOME.lng}`,
        locationPermission: 'granted',
        now: new Date(Date.now() + clockOffsetMs).toISOString(),
        ...settings,
      });
      const page = await context.newPage();
      await page.goto(`${previewUrl}/?${query}`);
      return page.getByRole('main', { name: 'Phone' });
    }),
});

/** Fails on a serious or critical axe violation. */
export async function expectAccessible(page: Page): Promise<void> {
  // Legacy mode skips cross-origin frames, of which there are none, and opens no second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // A view that is still fading in has less contrast than it will have.
  await expect(async () => {
    const { violations } = await axe.analyze();
    const summaries = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    expect(summaries).toEqual([]);
  }).toPass({ timeout: 15_000 });
}

export { expect };
