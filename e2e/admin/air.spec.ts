import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { getBanner, subscribeToAlerts } from '../support/riderAlerts.ts';
import { callAdminApi, confirmDialog, getRow, selectOption } from '../support/staffActions.ts';

const TODAY = '2027-01-13';
const TOMORROW = '2027-01-14';

async function saveAqi(admin: Page, aqi: number) {
  await admin.getByRole('spinbutton', { name: 'AQI' }).fill(String(aqi));
  await admin.getByRole('button', { name: 'Save forecast' }).click();
}

// Restores the agency's forecasts.
test.afterEach(async ({ admin }) => {
  for (const { id, issueDate } of await callAdminApi(admin, 'GET', 'forecasts')) {
    if (issueDate === null) await callAdminApi(admin, 'DELETE', `forecasts/${id}`);
  }
  await callAdminApi(admin, 'POST', 'forecast-fetches');
});

test('an entered forecast appears on the Air tab', async ({ admin, openPhone }) => {
  await callAdminApi(admin, 'DELETE', `forecasts/${TOMORROW}`);
  await admin.goto('#/forecasts/create');
  await expect(admin.getByLabel('Date')).toHaveValue(TOMORROW);
  await expectAccessible(admin);

  await saveAqi(admin, 163);

  await expect(getRow(admin, 'Tomorrow')).toContainText('Entered by staff');
  const phone = await openPhone();
  await phone.getByRole('tab', { name: 'Air' }).click();
  await expect(
    phone.getByRole('group', { name: 'Tomorrow, Thursday, January 14: AQI 163' }),
  ).toBeVisible();
});

test('a missing forecast is pointed out, and can be entered as a category alone', async ({
  admin,
}) => {
  await callAdminApi(admin, 'DELETE', `forecasts/${TODAY}`);
  await admin.goto('#/forecasts');

  await admin.getByRole('link', { name: 'Enter it' }).click();
  await selectOption(admin, 'Category', 'Very Unhealthy');
  await admin.getByRole('button', { name: 'Save forecast' }).click();

  await expect(getRow(admin, 'Today')).toContainText('Very Unhealthy');
});

test('"Fetch now" brings in the agency’s forecast', async ({ admin }) => {
  await callAdminApi(admin, 'DELETE', `forecasts/${TOMORROW}`);
  await admin.goto('#/forecasts');

  await admin.getByRole('button', { name: 'Fetch now' }).click();

  await expect(getRow(admin, 'Tomorrow')).toContainText('Agency');
  await expectAccessible(admin);
});

test('a correction shows a banner on the phone, and a tap opens Air', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();
  await subscribeToAlerts(phone, 'Air quality');
  await admin.goto(`#/forecasts/${TOMORROW}`);
  await saveAqi(admin, 342);

  await getRow(admin, 'Tomorrow').getByRole('button', { name: /^Send/ }).click();
  await confirmDialog(admin, /^Send to/);
  await getBanner(phone).getByText('Hazardous').click();

  await expect(
    phone.getByRole('group', { name: 'Tomorrow, Thursday, January 14: AQI 342' }),
  ).toBeVisible();
});
