import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures.ts';

/** Calls the admin API as the signed-in member, for set-up and clean-up. */
export async function callAdminApi(admin: Page, method: string, path: string, data: object = {}) {
  const response = await admin.request.fetch(`api/${path}`, {
    method,
    data: method === 'GET' ? undefined : data,
    failOnStatusCode: true,
  });
  return response.json();
}

/** Deletes the records of `resource` that a search for `text` finds. */
export async function deleteRecords(admin: Page, resource: string, text: string): Promise<void> {
  const query = new URLSearchParams({ filter: JSON.stringify({ q: text }) });
  for (const { id } of await callAdminApi(admin, 'GET', `${resource}?${query}`)) {
    await callAdminApi(admin, 'DELETE', `${resource}/${id}`);
  }
}

export function getRow(admin: Page, text: string): Locator {
  return admin.getByRole('row').filter({ hasText: text });
}

export async function confirmDialog(admin: Page, buttonName: string | RegExp): Promise<void> {
  const dialog = admin.getByRole('dialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}
