import type { Page } from '@playwright/test';

import { HOME } from '../../server/dev/sample-region/landmarks.ts';
import { expect, expectAccessible, test } from '../support/fixtures.ts';
import {
  callAdminApi,
  getRow,
  runConfirmedAction,
  searchRecords,
  selectOption,
} from '../support/staffActions.ts';
import { createTestLot, deleteTestLots, getTestLotRow, TEST_LOT } from '../support/testLots.ts';

async function openLot(admin: Page, { id }: { id: string }) {
  await admin.goto(`#/lots/${id}`);
  await expect(admin.getByRole('heading', { name: TEST_LOT.name })).toBeVisible();
}

async function saveLot(admin: Page) {
  await admin.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(admin.getByRole('heading', { name: 'Lots', exact: true })).toBeVisible();
}

test.afterEach(({ admin }) => deleteTestLots(admin));

test('the table and the map follow the status filter', async ({ admin }) => {
  await admin.goto('#/lots');

  await selectOption(admin, 'Status', 'Inactive');

  await expect(admin.getByRole('row')).toHaveText([/Status/, /Fairgrounds/]);
  await expect(admin.getByText('0 open')).toBeVisible();
  await expectAccessible(admin);
});

test('a lot placed by address search reaches riders', async ({ admin, openPhone }) => {
  await admin.goto('#/lots/create');
  await admin.getByRole('textbox', { name: 'Name' }).fill(TEST_LOT.name);
  await admin.getByRole('textbox', { name: 'Nearest intersection' }).fill(TEST_LOT.intersection);
  await admin.getByRole('spinbutton', { name: 'Spaces' }).fill('64');
  await admin.getByRole('group', { name: 'Lighted' }).getByRole('button', { name: 'Yes' }).click();
  await admin.getByRole('combobox', { name: 'Find an address' }).fill(HOME.label);
  await admin.getByRole('option', { name: HOME.label }).first().click();
  await expectAccessible(admin);
  await saveLot(admin);

  const phone = await openPhone();

  await expect(getTestLotRow(phone)).toHaveAccessibleName(/Mill Ln & Oak St.*64 spaces.*lighted/);
});

test('a double click on Save adds one lot', async ({ admin }) => {
  await admin.goto('#/lots/create');
  await admin.getByRole('textbox', { name: 'Name' }).fill(TEST_LOT.name);
  await admin.getByRole('textbox', { name: 'Nearest intersection' }).fill(TEST_LOT.intersection);
  await admin.getByRole('application').click();

  await admin.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(getRow(admin, TEST_LOT.name)).toBeVisible();
  expect(await searchRecords(admin, 'lots', TEST_LOT.name)).toHaveLength(1);
});

test('a click on the map moves the pin', async ({ admin }) => {
  const lot = await createTestLot(admin);
  await openLot(admin, lot);

  // North of the pin, which starts in the middle of the map.
  await admin.getByRole('application').click({ position: { x: 200, y: 60 } });
  await saveLot(admin);

  const { lat } = await (await admin.request.get(`/lots/${lot.id}`)).json();
  expect(lat).toBeGreaterThan(HOME.lat + 0.001);
});

test('a deactivated lot disappears for riders', async ({ admin, openPhone }) => {
  await openLot(admin, await createTestLot(admin));

  await admin.getByRole('switch', { name: 'Active' }).uncheck();
  await saveLot(admin);

  const phone = await openPhone();
  await expect(phone.getByRole('button', { name: /^Ashgrove,/ })).toBeVisible();
  await expect(getTestLotRow(phone)).toBeHidden();
});

test('an inactive lot can be deleted', async ({ admin }) => {
  await openLot(admin, await createTestLot(admin, { active: false }));

  await runConfirmedAction(admin, 'Delete');

  await expect(admin.getByRole('cell', { name: /^Ashgrove/ })).toBeVisible();
  await expect(admin.getByRole('cell', { name: TEST_LOT.name })).toBeHidden();
});

test("a save does not overwrite a colleague's edit", async ({ admin }) => {
  const lot = await createTestLot(admin);
  await openLot(admin, lot);
  await admin.getByRole('spinbutton', { name: 'Spaces' }).fill('41');
  await callAdminApi(admin, 'PUT', `lots/${lot.id}`, { ...lot, spaces: 99 });

  await admin.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(admin.getByText('Someone else changed this record')).toBeVisible();
  expect((await (await admin.request.get(`/lots/${lot.id}`)).json()).spaces).toBe(99);
});

test('riders see a closure and its reason', async ({ admin, openPhone }) => {
  await openLot(admin, await createTestLot(admin));
  await admin.getByRole('button', { name: 'Add a closure' }).click();
  await admin.getByLabel('Last day closed').fill('2027-01-20');
  await admin.getByLabel('Reason').fill('Repaving');
  await admin.getByRole('button', { name: 'Save closure' }).click();
  await expect(admin.getByText('Closed now')).toBeVisible();

  const phone = await openPhone();
  await getTestLotRow(phone).click();

  await expect(phone.getByText(/Closed through .*Jan 20: Repaving/)).toBeVisible();
});

test('a removed closure reopens the lot for riders', async ({ admin, openPhone }) => {
  const lot = await createTestLot(admin);
  const closure = { startDate: '2027-01-13', endDate: '2027-01-20', reason: 'Repaving' };
  await callAdminApi(admin, 'POST', `lots/${lot.id}/closures`, closure);
  await openLot(admin, lot);

  await runConfirmedAction(admin, 'Remove');
  await expect(admin.getByText('None planned')).toBeVisible();

  const lotRow = getTestLotRow(await openPhone());
  await expect(lotRow).toBeVisible();
  await expect(lotRow).not.toHaveAccessibleName(/Closed/);
});
