import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { openMoreEntry } from '../support/riderAlerts.ts';

test('the menu is accessible in the dark theme', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('tab', { name: 'More' }).click();

  await phone.getByRole('radio', { name: 'Dark' }).click();

  await expect(phone.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expectAccessible(phone.page());
});

test('feedback written offline is sent when the network returns', async ({ openPhone }) => {
  const phone = await openPhone({ network: 'offline' });
  await openMoreEntry(phone, 'Feedback');
  await phone.getByRole('textbox', { name: 'Message' }).fill('Written in the tunnel');
  await expectAccessible(phone.page());
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(phone.getByRole('group', { name: /^Suggestion, Queued/ })).toBeVisible();

  await phone.page().getByLabel('Network').selectOption('online');

  await expect(phone.getByRole('group', { name: /^Suggestion, Sent/ })).toBeVisible();
  await expectAccessible(phone.page());
});

test("a vanpool opening's Call button dials its number", async ({ openPhone }) => {
  const phone = await openPhone();
  await openMoreEntry(phone, 'Vanpool openings');
  const callButton = phone.getByRole('button', { name: /^Call / }).first();

  await callButton.click();

  await expect(phone.page().getByLabel('Last opened link')).toContainText(/tel:\d{10}/);
  await expectAccessible(phone.page());
});

test("About shows the program's contacts, the version and the credits", async ({ openPhone }) => {
  const phone = await openPhone();

  await openMoreEntry(phone, 'About');

  await expect(phone.getByRole('link', { name: /^Email, / })).toBeVisible();
  await expect(phone.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(phone.getByRole('link', { name: /OpenStreetMap contributors/ })).toBeVisible();
  await expectAccessible(phone.page());
});
