import type { Page } from '@playwright/test';

import { TEST_LOGIN } from '../../server/dev/testLogin.ts';
import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { callAdminApi, getRow } from '../support/staffActions.ts';

const PASSWORD = 'a-long-first-password';
const NEW_PASSWORD = 'a-long-second-password';

async function signIn(page: Page, email: string, password: string) {
  await page.goto('');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function selectAccountAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('menuitem', { name }).click();
}

function createEditor(admin: Page, name: string, email: string) {
  return callAdminApi(admin, 'POST', 'staff', { name, email, password: PASSWORD, role: 'editor' });
}

/** Returns a new page in which nobody is signed in. */
async function openSignedOutPage(admin: Page): Promise<Page> {
  await admin.context().clearCookies();
  return admin.context().newPage();
}

test('an incorrect password is explained', async ({ page }) => {
  await signIn(page, TEST_LOGIN.email, 'incorrect-password');

  await expect(page.getByText('Invalid email or password')).toBeVisible();
  await expectAccessible(page);
});

test('a new editor signs in and has no Staff section', async ({ admin }) => {
  await admin.goto('#/staff/create');
  await admin.getByRole('textbox', { name: 'Name' }).fill('News desk');
  await admin.getByRole('textbox', { name: 'Email' }).fill('news@example.org');
  await admin.getByRole('textbox', { name: 'First password' }).fill(PASSWORD);
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(getRow(admin, 'news@example.org')).toBeVisible();
  const editor = await openSignedOutPage(admin);

  await signIn(editor, 'news@example.org', PASSWORD);

  await expect(editor.getByRole('menuitem', { name: 'Audit log' })).toBeVisible();
  await expect(editor.getByRole('menuitem', { name: 'Staff' })).toBeHidden();
});

test('a disabled member cannot sign in', async ({ admin }) => {
  const { id, email } = await createEditor(admin, 'Front desk', 'front@example.org');
  await admin.goto(`#/staff/${id}`);
  await admin.getByRole('switch', { name: 'Disabled' }).check();
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(getRow(admin, email)).toContainText('Disabled');
  const editor = await openSignedOutPage(admin);

  await signIn(editor, email, PASSWORD);

  await expect(editor.getByText('This account is disabled')).toBeVisible();
});

test('a member signs in with the password that an administrator reset', async ({ admin }) => {
  const { id, email } = await createEditor(admin, 'Van desk', 'vans@example.org');
  await admin.goto(`#/staff/${id}`);
  await admin.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await admin.getByRole('button', { name: 'Reset password' }).click();
  await expect(admin.getByText('Password reset')).toBeVisible();
  const editor = await openSignedOutPage(admin);

  await signIn(editor, email, NEW_PASSWORD);

  await expect(editor.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a changed password works after signing out', async ({ admin }) => {
  const { email } = await createEditor(admin, 'Map desk', 'maps@example.org');
  const editor = await openSignedOutPage(admin);
  await signIn(editor, email, PASSWORD);
  await selectAccountAction(editor, 'Change password');
  await editor.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await editor.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await editor.getByRole('button', { name: 'Change password' }).click();
  await expect(editor.getByText('Password changed')).toBeVisible();
  await selectAccountAction(editor, 'Sign out');
  await expect(editor.getByRole('heading', { name: 'Staff sign-in' })).toBeVisible();

  await signIn(editor, email, NEW_PASSWORD);

  await expect(editor.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('the second of two simultaneous edits is refused and keeps its text', async ({
  admin,
  context,
}) => {
  const { id } = await createEditor(admin, 'Lot desk', 'lots@example.org');
  await admin.goto(`#/staff/${id}`);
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
  await createEditor(admin, 'Air desk', 'air@example.org');

  await admin.goto('#/audit');

  await expect(admin.getByRole('cell', { name: 'Added Air desk as an editor' })).toBeVisible();
  await expectAccessible(admin);
});
