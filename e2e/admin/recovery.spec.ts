import type { Page } from '@playwright/test';

import { TEST_LOGIN } from '../../server/dev/testLogin.ts';
import { expect, test } from '../support/fixtures.ts';
import { confirmDialog, deleteRecords, getRow } from '../support/staffActions.ts';

const TITLE = 'Snow routes this winter';

async function fillDraft(admin: Page) {
  await admin.goto('#/news/create');
  await admin.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await admin.getByRole('textbox', { name: 'Summary' }).fill('Three routes change in snow.');
  await admin.getByRole('textbox', { name: 'Full text' }).fill('A long text.');
  await admin.getByRole('radio', { name: 'Keep as a draft' }).check();
}

test.afterEach(({ admin }) => deleteRecords(admin, 'news', TITLE));

test('a post survives a session that ends while it is written', async ({ admin, context }) => {
  await fillDraft(admin);
  await context.clearCookies();
  await admin.getByRole('button', { name: 'Save draft' }).click();

  await admin.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGIN.password);
  await confirmDialog(admin, 'Sign in');
  await admin.getByRole('button', { name: 'Save draft' }).click();

  await expect(getRow(admin, TITLE)).toContainText('Draft');
});

test('leaving after a failed save asks first', async ({ admin }) => {
  await fillDraft(admin);
  await admin.route('**/api/news', (route) => route.fulfill({ status: 408 }));
  await admin.getByRole('button', { name: 'Save draft' }).click();
  await expect(admin.getByText('Not saved. The server did not answer.')).toBeVisible();
  const questions: string[] = [];
  admin.on('dialog', (dialog) => {
    questions.push(dialog.message());
    return dialog.dismiss();
  });

  await admin.getByRole('menuitem', { name: 'Dashboard' }).click();

  await expect.poll(() => questions).toEqual([expect.stringContaining('not saved')]);
  await expect(admin.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
});
