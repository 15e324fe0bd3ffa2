import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { openMoreEntry } from '../support/riderAlerts.ts';

test('edited details appear on the About screen', async ({ admin, openPhone }) => {
  await admin.goto('#/program');
  await admin.getByRole('textbox', { name: 'Description' }).fill('Free lots and express buses.');
  await expectAccessible(admin);
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByRole('heading', { name: 'Dashboard' })).toBeVisible();

  const phone = await openPhone();
  await openMoreEntry(phone, 'About');

  await expect(phone.getByText('Free lots and express buses.')).toBeVisible();
});

test("the server's refusal appears beside its field", async ({ admin }) => {
  await admin.goto('#/program');
  const website = admin.getByRole('textbox', { name: 'Website' });

  await website.fill('example dot org');
  await admin.getByRole('button', { name: 'Save' }).click();

  await expect(website).toHaveAccessibleDescription('Enter an address that starts with https://');
});
