import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { openMoreEntry } from '../support/riderAlerts.ts';
import { runConfirmedAction, selectOption } from '../support/staffActions.ts';

/** Sends a message as a phone does, and opens the list. */
async function receiveFeedback(admin: Page, message: string) {
  await admin.request.post('/feedback', {
    failOnStatusCode: true,
    data: {
      id: crypto.randomUUID(),
      deviceId: crypto.randomUUID(),
      category: 'Bug',
      message,
      replyEmail: 'rider@example.com',
      appVersion: '1.0.0',
      platform: 'ios',
      createdAt: new Date().toISOString(),
    },
  });
  await admin.goto('#/feedback');
  return admin.getByRole('row', { name: message });
}

test("a rider's message reaches staff through the dashboard", async ({ admin, openPhone }) => {
  const phone = await openPhone();
  await openMoreEntry(phone, 'Feedback');
  await phone.getByRole('textbox', { name: 'Message' }).fill('The shelter light is out');
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(phone.getByRole('group', { name: /Sent/ })).toBeVisible();

  await admin.goto('');
  await expect(admin.getByRole('link', { name: 'Read feedback' })).toBeVisible();
  await expectAccessible(admin);
  await admin.getByRole('link', { name: 'Read feedback' }).click();

  await expect(admin.getByRole('cell', { name: 'The shelter light is out' })).toBeVisible();
});

test('a message opens from the keyboard', async ({ admin }) => {
  const row = await receiveFeedback(admin, 'The bench needs paint');

  await row.getByRole('link').press('Enter');

  await expect(admin.getByRole('heading', { name: 'Bug report' })).toBeVisible();
  await expectAccessible(admin);
});

test('search narrows the list', async ({ admin }) => {
  const row = await receiveFeedback(admin, 'A pothole at the entrance');

  await admin.getByRole('textbox', { name: 'Search' }).fill('pothole');

  await expect(admin.getByRole('row')).toHaveCount(2);
  await expect(row).toBeVisible();
  await expectAccessible(admin);
});

test('a handled message leaves the list of new ones', async ({ admin }) => {
  const row = await receiveFeedback(admin, 'The timetable case is cracked');
  await selectOption(admin, 'Status', 'New');

  await row.getByRole('button', { name: 'Mark handled' }).click();

  await expect(row).toBeHidden();
});

test("the reply link keeps the rider's text out of the mail's headers", async ({ admin }) => {
  const message = 'More racks &bcc=other@example.com';
  await (await receiveFeedback(admin, message)).getByText(message).click();

  const link = await admin.getByRole('link', { name: 'Reply by email' }).getAttribute('href');

  const { pathname, searchParams } = new URL(link!);
  expect([pathname, ...searchParams.keys()]).toEqual(['rider@example.com', 'subject', 'body']);
});

test('a deleted message leaves the list', async ({ admin }) => {
  const row = await receiveFeedback(admin, 'Please forget this message');
  await row.getByText('Please forget').click();

  await runConfirmedAction(admin, 'Delete');

  await expect(admin.getByRole('link', { name: 'Export CSV' })).toBeVisible();
  await expect(row).toBeHidden();
});

test('the export downloads a file in which a formula is text', async ({ admin }) => {
  await receiveFeedback(admin, '=1+2+3+4+5+6');

  const download = admin.waitForEvent('download');
  await admin.getByRole('link', { name: 'Export CSV' }).click();

  expect(await text(await (await download).createReadStream())).toContain(`"'=1+2+3+4+5+6"`);
});
