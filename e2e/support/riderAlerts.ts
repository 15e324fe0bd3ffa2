import type { Locator } from '@playwright/test';

import { expect } from './fixtures.ts';

/** Opens an entry of the More tab. */
export async function openMoreEntry(phone: Locator, name: string): Promise<void> {
  await phone.getByRole('tab', { name: 'More' }).click();
  await phone.getByRole('button', { name }).click();
}

/** Turns on a notification switch, and waits until the server has stored it. */
export async function subscribeToAlerts(phone: Locator, switchName: string): Promise<void> {
  const page = phone.page();
  await openMoreEntry(phone, 'Notifications');
  const saved = page.waitForResponse((response) => response.url().endsWith('/prefs'));
  await phone.getByRole('switch', { name: switchName }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  expect((await saved).ok()).toBe(true);
}

export function getBanner(phone: Locator): Locator {
  return phone.page().getByRole('region', { name: 'Notification' });
}
