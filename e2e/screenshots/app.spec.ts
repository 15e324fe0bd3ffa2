import type { Locator } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { applyColorScheme, capturePhone, COLOR_SCHEMES, getScreenshotPath } from './capture.ts';
import { runSteps } from './steps.ts';
import type { Scene, Tour } from './tour.ts';
import { contentTours } from './tours/content.ts';
import { lotTours } from './tours/lots.ts';
import { moreTours } from './tours/more.ts';
import { recoveryTour, requestTours } from './tours/requests.ts';
import { tripTours } from './tours/trip.ts';

interface Display {
  name: string;
  settings: Record<string, string>;
  runsAxe?: boolean;
  hasLargeText?: boolean;
}

const DISPLAYS: Display[] = [
  { name: '390pt', settings: { width: '390' }, runsAxe: true },
  { name: '320pt', settings: { width: '320' } },
  { name: 'large-text', settings: { textScale: '200' }, hasLargeText: true },
];

async function showScene(phone: Locator, { steps = [], expectedText }: Scene) {
  await runSteps(phone, steps);
  const page = phone.page();
  const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
  await expect(matches.filter({ visible: true }).first()).toBeVisible({ timeout: 30_000 });
  // A phone has no pointer that rests on the last control.
  await page.mouse.move(0, 0);
}

function registerTour(tour: Tour) {
  const displays = DISPLAYS.filter(({ hasLargeText }) => !hasLargeText || tour.includesLargeText);
  for (const display of displays) {
    test(`${tour.name} ${display.name}`, async ({ context, openPhone }) => {
      await tour.stubResponses?.(context);
      const phone = await openPhone({ ...tour.settings, ...display.settings });

      for (const scene of tour.scenes) {
        await showScene(phone, scene);
        for (const colorScheme of COLOR_SCHEMES) {
          await applyColorScheme(phone.page(), colorScheme);
          const name = `${display.name}-${colorScheme}/${tour.name}-${scene.name}`;
          await capturePhone(phone, getScreenshotPath(name));
        }
        if (display.runsAxe) {
          await expectAccessible(phone.page());
        }
      }
    });
  }
}

[...lotTours, ...tripTours, ...contentTours, ...moreTours, ...requestTours].forEach(registerTour);

test.describe(() => {
  // React logs the render error that this tour causes.
  test.use({ consoleCheck: ({}, use) => use() });
  registerTour(recoveryTour);
});
