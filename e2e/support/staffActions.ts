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

export function searchRecords(admin: Page, resource: string, text: string) {
  const query = new URLSearchParams({ filter: JSON.stringify({ q: text }) });
  return callAdminApi(admin, 'GET', `${resource}?${query}`);
}

/** Deletes the records of `resource` that a search for `text` finds. */
export async function deleteRecords(admin: Page, resource: string, text: string): Promise<void> {
  for (const { id } of await searchRecords(admin, resource, text)) {
    await callAdminApi(admin, 'DELETE', `${resource}/${id}`);
  }
}

export function getRow(admin: Page, text: string): Locator {
  return admin.getByRole('row').filter({ hasText: text });
}

export async function selectOption(admin: Page, label: string, option: string): Promise<void> {
  await admin.getByRole('combobox', { name: label }).click();
  await admin.getByRole('option', { name: option }).click();
}

/** Presses a button of the open dialog, which closes once the server has made the change. */
export async function confirmDialog(admin: Page, buttonName: string | RegExp): Promise<void> {
  const dialog = admin.getByRole('dialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

/** Presses the button `label` inside `scope`, and then its namesake in the confirmation. */
export async function runConfirmedAction(scope: Page | Locator, label: string): Promise<void> {
  const button = scope.getByRole('button', { name: label });
  await button.click();
  await confirmDialog(button.page(), label);
}
