import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { getBanner, subscribeToAlerts } from '../support/riderAlerts.ts';
import {
  callAdminApi,
  deleteRecords,
  getRow,
  runConfirmedAction,
} from '../support/staffActions.ts';

const POST = {
  title: 'New shelter at Eastfield',
  summary: 'A heated shelter opens beside the bus bay.',
  body: 'It seats twelve people.',
  category: 'General',
};

async function fillNewPost(admin: Page) {
  await admin.goto('#/news/create');
  await admin.getByRole('textbox', { name: 'Title' }).fill(POST.title);
  await admin.getByRole('textbox', { name: 'Summary' }).fill(POST.summary);
  await admin.getByRole('textbox', { name: 'Full text' }).fill(POST.body);
}

async function openSavedPost(admin: Page, status: 'draft' | 'published') {
  const { id } = await callAdminApi(admin, 'POST', 'news', { ...POST, status, shouldAlert: false });
  await admin.goto(`#/news/${id}`);
  await expect(admin.getByRole('textbox', { name: 'Title' })).toHaveValue(POST.title);
  return id;
}

async function openNewsTab(phone: Locator) {
  await phone.getByRole('tab', { name: 'News' }).click();
  await expect(phone.getByText('A ride home when plans change')).toBeVisible();
}

test.afterEach(({ admin }) => deleteRecords(admin, 'news', POST.title));

test('a published post shows a banner on the phone, and a tap opens the post', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();
  await subscribeToAlerts(phone, 'News');
  await fillNewPost(admin);

  await admin.getByRole('button', { name: 'Publish', exact: true }).click();
  await getBanner(phone).getByText(POST.title).click();

  await expect(phone.getByText(POST.body)).toBeVisible();
});

test('the previews and the counter follow the typed text', async ({ admin }) => {
  await fillNewPost(admin);

  await expect(admin.getByRole('region', { name: 'The alert' })).toContainText(POST.summary);
  await expect(admin.getByRole('region', { name: 'The post in the app' })).toContainText(POST.body);
  await expect(admin.getByText(`${POST.title.length} / 120`)).toBeVisible();
  await expectAccessible(admin);
});

test('Enter in a field does not publish', async ({ admin }) => {
  await fillNewPost(admin);

  await admin.getByRole('textbox', { name: 'Title' }).press('Enter');
  await admin.getByRole('radio', { name: 'Keep as a draft' }).check();
  await admin.getByRole('button', { name: 'Save draft' }).click();

  await expect(getRow(admin, POST.title)).toContainText('Draft');
});

test('a past publication time is explained beside its field', async ({ admin }) => {
  await fillNewPost(admin);
  await admin.getByRole('radio', { name: 'Publish at a set time' }).check();
  await admin.getByLabel('Publish at *').fill('2027-01-01T09:00');

  await admin.getByRole('button', { name: 'Schedule' }).click();

  await expect(admin.getByLabel('Publish at *')).toHaveAccessibleDescription(
    /Choose a time in the future/,
  );
});

test('a published draft appears in the app', async ({ admin, openPhone }) => {
  await openSavedPost(admin, 'draft');

  await admin.getByRole('radio', { name: 'Publish now' }).check();
  await admin.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(getRow(admin, POST.title)).toContainText('Published');
  await expectAccessible(admin);
  const phone = await openPhone();
  await openNewsTab(phone);
  await expect(phone.getByText(POST.title)).toBeVisible();
});

test('the dashboard names the latest post that riders see', async ({ admin }) => {
  await callAdminApi(admin, 'POST', 'news', { ...POST, status: 'published', shouldAlert: false });

  await admin.goto('');

  await expect(admin.getByRole('region', { name: 'What riders see now' })).toContainText(
    POST.title,
  );
});

test('an unpublished post leaves the app', async ({ admin, openPhone }) => {
  await openSavedPost(admin, 'published');

  await admin.getByRole('radio', { name: 'Unpublish' }).check();
  await admin.getByRole('button', { name: 'Unpublish' }).click();

  await expect(getRow(admin, POST.title)).toContainText('Draft');
  const phone = await openPhone();
  await openNewsTab(phone);
  await expect(phone.getByText(POST.title)).toBeHidden();
});

test('an edit after a colleague’s is refused and keeps its text', async ({ admin }) => {
  const id = await openSavedPost(admin, 'published');
  await admin.getByRole('textbox', { name: 'Summary' }).fill('My summary');
  await callAdminApi(admin, 'PUT', `news/${id}`, { ...POST, status: 'published', version: 1 });

  await admin.getByRole('button', { name: 'Save changes' }).click();

  await expect(admin.getByText('Someone else changed this record')).toBeVisible();
  await expect(admin.getByRole('textbox', { name: 'Summary' })).toHaveValue('My summary');
});

test('a deleted post leaves the list', async ({ admin }) => {
  await openSavedPost(admin, 'draft');

  await runConfirmedAction(admin, 'Delete');

  await expect(getRow(admin, 'A ride home when plans change')).toBeVisible();
  await expect(getRow(admin, POST.title)).toBeHidden();
});

test.describe('on a computer in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a post is scheduled in the program’s time zone', async ({ admin }) => {
    await fillNewPost(admin);
    await admin.getByRole('radio', { name: 'Publish at a set time' }).check();
    await admin.getByLabel('Publish at *').fill('2027-02-01T09:00');

    await admin.getByRole('button', { name: 'Schedule' }).click();

    const time = getRow(admin, POST.title).getByRole('time');
    await expect(time).toHaveAttribute('datetime', '2027-02-01T14:00:00.000Z');
    await expect(time).toHaveText('Feb 1, 2027, 9:00 AM');
  });
});
