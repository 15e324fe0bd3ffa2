import type { Page } from '@playwright/test';

import { TEST_LOGIN } from '../../server/dev/testLogin.ts';
import { expect, expectAccessible, test } from '../support/fixtures.ts';

async function signIn(page: Page, email: string, password: string) {
  await page.goto('');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function addEditor(admin: Page, name: string, email: string, password: string) {
  await admin.goto('#/staff/create');
  await admin.getByRole('textbox', { name: 'Name' }).fill(name);
  await admin.getByRole('textbox', { name: 'Email' }).fill(email);
  await admin.getByRole('textbox', { name: 'First password' }).fill(password);
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByRole('cell', { name: email })).toBeVisible();
}

test('an incorrect password is explained', async ({ page }) => {
  await signIn(page, TEST_LOGIN.email, 'incorrect-password');

  await expect(page.getByText('Invalid email or password')).toBeVisible();
  await expectAccessible(page);
});

test('a new editor signs in and has no Staff section', async ({ admin, context }) => {
  await addEditor(admin, 'News desk', 'news@example.org', 'a-long-first-password');
  await context.clearCookies();
  const editor = await context.newPage();

  await signIn(editor, 'news@example.org', 'a-long-first-password');

  await expect(editor.getByRole('menuitem', { name: 'Audit log' })).toBeVisible();
  await expect(editor.getByRole('menuitem', { name: 'Staff' })).toBeHidden();
});

test('the second of two simultaneous edits is refused and keeps its text', async ({
  admin,
  context,
}) => {
  await addEditor(admin, 'Lot desk', 'lots@example.org', 'a-long-first-password');
  await admin.getByRole('cell', { name: 'lots@example.org' }).click();
  await admin.getByRole('textbox', { name: 'Name' }).fill('Second edit');
  const colleague = await context.newPage();
  await colleague.goto(admin.url());
  await colleague.getByRole('textbox', { name: 'Name' }).fill('First edit');
  await colleague.getByRole('button', { name: 'Save' }).click();
  await expect(colleague.getByRole('cell', { name: 'First edit' })).toBeVisible();

  await admin.getByRole('button', { name: 'Refresh' }).click();
  await expect(admin.getByRole('heading', { name: 'First edit' })).toBeVisible();
  await admin.getByRole('button', { name: 'Save' }).click();

  await expect(admin.getByText('Someone else changed this record')).toBeVisible();
  await expect(admin.getByRole('textbox', { name: 'Name' })).toHaveValue('Second edit');
});

test('a change appears in the audit log', async ({ admin }) => {
  await addEditor(admin, 'Air desk', 'air@example.org', 'a-long-first-password');

  await admin.getByRole('menuitem', { name: 'Audit log' }).click();

  await expect(admin.getByRole('cell', { name: 'Added Air desk as an editor' })).toBeVisible();
  await expectAccessible(admin);
});
