import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { getBanner, openMoreEntry, subscribeToAlerts } from '../support/riderAlerts.ts';
import {
  callAdminApi,
  confirmDialog,
  deleteRecords,
  getRow,
  runConfirmedAction,
} from '../support/staffActions.ts';

const OPENING = {
  originArea: 'Highland Square',
  destinationArea: 'Belmont',
  schedule: 'Weekdays, leaving at 6:15 am',
  contactNote: 'Call (540) 555-0199',
  seatsOpen: 2,
  expiresAt: '2027-01-20T23:59:00-05:00',
};

async function listSavedOpening(admin: Page): Promise<Locator> {
  await callAdminApi(admin, 'POST', 'vanpools', OPENING);
  await admin.goto('#/vanpools');
  return getRow(admin, OPENING.originArea);
}

test.afterEach(({ admin }) => deleteRecords(admin, 'vanpools', OPENING.originArea));

test('a new opening shows a banner on the phone, and a tap opens the openings', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();
  await subscribeToAlerts(phone, 'Vanpool availability');
  await admin.goto('#/vanpools/create');
  await admin.getByRole('textbox', { name: 'From' }).fill(OPENING.originArea);
  await admin.getByRole('textbox', { name: /^To/ }).fill(OPENING.destinationArea);
  await admin.getByRole('textbox', { name: 'Schedule' }).fill(OPENING.schedule);
  await admin.getByRole('textbox', { name: 'How to get in touch' }).fill(OPENING.contactNote);
  await expectAccessible(admin);

  await admin.getByRole('button', { name: 'Publish opening' }).click();
  await getBanner(phone).getByText('1 vanpool seat open').click();

  await expect(phone.getByRole('button', { name: 'Call (540) 555-0199' })).toBeVisible();
});

test('an edit appears in the app', async ({ admin, openPhone }) => {
  const row = await listSavedOpening(admin);
  await row.getByText(OPENING.schedule).click();

  await admin.getByRole('textbox', { name: 'Schedule' }).fill('Weekends only');
  await admin.getByRole('button', { name: 'Save changes' }).click();

  await expect(row).toContainText('Weekends only');
  const phone = await openPhone();
  await openMoreEntry(phone, 'Vanpool openings');
  await expect(phone.getByText('Weekends only')).toBeVisible();
});

test('a filled opening leaves the app', async ({ admin, openPhone }) => {
  const row = await listSavedOpening(admin);

  await runConfirmedAction(row, 'Mark filled');

  await expect(row.getByText('Filled', { exact: true })).toBeVisible();
  const phone = await openPhone();
  await openMoreEntry(phone, 'Vanpool openings');
  await expect(
    phone.getByRole('group', { name: 'Cedar Hollow to University Heights' }),
  ).toBeVisible();
  await expect(phone.getByText(OPENING.schedule)).toBeHidden();
});

test('extending an opening adds 30 days', async ({ admin }) => {
  const row = await listSavedOpening(admin);

  await runConfirmedAction(row, 'Extend');

  await expect(row).toContainText('Feb 19, 2027, 11:59 PM');
  await expectAccessible(admin);
});

test('sending the alert again reaches a phone that subscribed later', async ({
  admin,
  openPhone,
}) => {
  const row = await listSavedOpening(admin);
  const phone = await openPhone();
  await subscribeToAlerts(phone, 'Vanpool availability');

  await row.getByRole('button', { name: 'Send alert again' }).click();
  await confirmDialog(admin, /^Send to/);

  await expect(getBanner(phone)).toContainText('Highland Square to Belmont');
});
