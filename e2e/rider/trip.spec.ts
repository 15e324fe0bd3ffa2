import type { Locator } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';

const WORK_ADDRESS = '1112 Market St';
const OPTION_NAME = /^Leave .*, arrive /;

async function chooseEnd(phone: Locator, address: string) {
  await phone.getByRole('button', { name: /^End, / }).click();
  await phone.getByRole('textbox', { name: 'Search for a place' }).fill(address);
  await phone
    .getByRole('button', { name: new RegExp(`^${address}`) })
    .first()
    .click();
}

test('a rider goes from the lot list to a planned trip', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('button', { name: /^Ashgrove, / }).click();
  await phone.getByRole('button', { name: 'Ride from this lot' }).click();
  await chooseEnd(phone, WORK_ADDRESS);
  await expectAccessible(phone.page());

  await phone.getByRole('button', { name: 'Plan', exact: true }).click();
  const firstOption = phone.getByRole('button', { name: OPTION_NAME }).first();
  await expect(firstOption).toContainText('Park at Ashgrove');
  await expectAccessible(phone.page());

  await firstOption.click();
  await expect(phone.getByRole('button', { name: `Arrive at ${WORK_ADDRESS}` })).toBeVisible();
  await expectAccessible(phone.page());
});

test('a commuter parks, rides, and later plans the trip back to the car', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('tab', { name: 'Trip' }).click();
  await chooseEnd(phone, WORK_ADDRESS);
  await phone.getByRole('radio', { name: 'Park & ride' }).click();
  await phone.getByRole('button', { name: 'Plan', exact: true }).click();
  await phone.getByRole('button', { name: OPTION_NAME }).first().click();
  const lotName = (await phone.getByText(/^Park at /).innerText()).replace('Park at ', '');

  const relaunchedPhone = await openPhone();
  await relaunchedPhone.getByRole('tab', { name: 'Trip' }).click();
  await relaunchedPhone.getByRole('button', { name: 'Plan trip back to my car' }).click();
  await expect(relaunchedPhone.getByText(/^Last trip back leaves /)).toBeVisible();
  await expectAccessible(relaunchedPhone.page());

  await relaunchedPhone.getByRole('button', { name: OPTION_NAME }).first().click();
  await expect(relaunchedPhone.getByText(`Get your car at ${lotName}`)).toBeVisible();
});

test('a search before Sunday service starts leads to the first trips', async ({ openPhone }) => {
  const phone = await openPhone();
  const page = phone.page();
  await phone.getByRole('tab', { name: 'Trip' }).click();
  await chooseEnd(phone, WORK_ADDRESS);
  await phone.getByRole('button', { name: 'Depart now' }).click();
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await page.getByRole('dialog').getByLabel('Date').fill('2027-01-17');
  await page.getByRole('dialog').getByLabel('Time').fill('05:30');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await phone.getByRole('button', { name: 'Plan', exact: true }).click();
  await expect(phone.getByText('No routes found for this time')).toBeVisible();
  await expectAccessible(page);

  await phone.getByRole('button', { name: 'Show next trips' }).click();
  await expect(phone.getByRole('button', { name: OPTION_NAME }).first()).toBeVisible();
});
