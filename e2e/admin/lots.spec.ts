import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { HOME } from '../../server/dev/sample-region/landmarks.ts';
import { expect, expectAccessible, test } from '../support/fixtures.ts';

/** Every lot of this file has this prefix. It is at the rider's home, so first in their list. */
const PREFIX = 'Harrow';
const POSITION = `${HOME.lat},${HOME.lng}`;

async function addLot(admin: Page) {
  const data = {
    name: `${PREFIX} Green`,
    intersection: 'Mill Ln & Oak St',
    lat: HOME.lat,
    lng: HOME.lng,
    spaces: 40,
    lighted: null,
    bikeRacks: null,
    bikeLockers: null,
    bikeNotes: null,
    notes: 'Entered by staff.',
    active: true,
  };
  const lot = await (await admin.request.post('api/lots', { data })).json();
  await admin.goto(`#/lots/${lot.id}`);
  await expect(admin.getByRole('heading', { name: data.name })).toBeVisible();
  return lot;
}

async function saveLot(admin: Page) {
  await admin.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(admin.getByRole('heading', { name: 'Lots', exact: true })).toBeVisible();
}

async function chooseFile(admin: Page, ...lines: string[]) {
  const buffer = Buffer.from(lines.join('\r\n'));
  await admin
    .getByLabel('Lot file')
    .setInputFiles({ name: 'lots.csv', mimeType: 'text/csv', buffer });
}

async function selectOption(admin: Page, label: string, option: string) {
  await admin.getByRole('combobox', { name: label }).click();
  await admin.getByRole('option', { name: option }).click();
}

function getLotRow(phone: Locator): Locator {
  return phone.getByRole('button', { name: new RegExp(`^${PREFIX} Green,`) });
}

test.afterEach(async ({ admin, baseURL }) => {
  const params = { filter: JSON.stringify({ q: PREFIX }) };
  const headers = { Origin: new URL(baseURL!).origin };
  for (const lot of await (await admin.request.get('api/lots', { params })).json()) {
    await admin.request.put(`api/lots/${lot.id}`, { data: { ...lot, active: false } });
    await admin.request.delete(`api/lots/${lot.id}`, { headers, failOnStatusCode: true });
  }
});

test('the table and the map follow the status filter', async ({ admin }) => {
  await admin.goto('#/lots');

  await selectOption(admin, 'Status', 'Inactive');

  await expect(admin.getByRole('row')).toHaveText([/Status/, /Fairgrounds/]);
  await expect(admin.getByText('0 open')).toBeVisible();
  await expectAccessible(admin);
});

test('a lot placed by address search reaches riders', async ({ admin, openPhone }) => {
  await admin.goto('#/lots/create');
  await admin.getByRole('textbox', { name: 'Name' }).fill(`${PREFIX} Green`);
  await admin.getByRole('textbox', { name: 'Nearest intersection' }).fill('Mill Ln & Oak St');
  await admin.getByRole('spinbutton', { name: 'Spaces' }).fill('64');
  await admin.getByRole('group', { name: 'Lighted' }).getByRole('button', { name: 'Yes' }).click();
  await admin.getByRole('combobox', { name: 'Find an address' }).fill(HOME.label);
  await admin.getByRole('option', { name: HOME.label }).first().click();
  await expectAccessible(admin);
  await saveLot(admin);

  const phone = await openPhone();

  await expect(getLotRow(phone)).toHaveAccessibleName(/Mill Ln & Oak St.*64 spaces.*lighted/);
});

test('a click on the map moves the pin', async ({ admin }) => {
  const lot = await addLot(admin);

  // North of the pin, which starts in the middle of the map.
  await admin.getByRole('application').click({ position: { x: 200, y: 60 } });
  await saveLot(admin);

  const { lat } = await (await admin.request.get(`/lots/${lot.id}`)).json();
  expect(lat).toBeGreaterThan(HOME.lat + 0.001);
});

test('a deactivated lot disappears for riders', async ({ admin, openPhone }) => {
  await addLot(admin);

  await admin.getByRole('switch', { name: 'Active' }).uncheck();
  await saveLot(admin);

  const phone = await openPhone();
  await expect(phone.getByRole('button', { name: /^Ashgrove,/ })).toBeVisible();
  await expect(getLotRow(phone)).toBeHidden();
});

test('an inactive lot can be deleted', async ({ admin }) => {
  const lot = await addLot(admin);
  await admin.request.put(`api/lots/${lot.id}`, { data: { ...lot, active: false } });
  await admin.reload();

  await admin.getByRole('button', { name: 'Delete' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(admin.getByRole('cell', { name: /^Ashgrove/ })).toBeVisible();
  await expect(admin.getByRole('cell', { name: PREFIX })).toBeHidden();
});

test("a save does not overwrite a colleague's edit", async ({ admin }) => {
  const lot = await addLot(admin);
  await admin.getByRole('spinbutton', { name: 'Spaces' }).fill('41');
  await admin.request.put(`api/lots/${lot.id}`, { data: { ...lot, spaces: 99 } });

  await admin.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(admin.getByText('Someone else changed this record')).toBeVisible();
  expect((await (await admin.request.get(`/lots/${lot.id}`)).json()).spaces).toBe(99);
});

test('riders see a closure and its reason', async ({ admin, openPhone }) => {
  await addLot(admin);
  await admin.getByRole('button', { name: 'Add closure' }).click();
  await admin.getByLabel('Last day closed').fill('2027-01-20');
  await admin.getByLabel('Reason').fill('Repaving');
  await admin.getByRole('button', { name: 'Save closure' }).click();
  await expect(admin.getByText('Closed now')).toBeVisible();

  const phone = await openPhone();
  await getLotRow(phone).click();

  await expect(phone.getByText(/Closed through .*Jan 20: Repaving/)).toBeVisible();
});

test('a removed closure reopens the lot for riders', async ({ admin, openPhone }) => {
  const lot = await addLot(admin);
  const data = { startDate: '2027-01-13', endDate: '2027-01-20', reason: 'Repaving' };
  await admin.request.post(`api/lots/${lot.id}/closures`, { data });
  await admin.reload();

  await admin.getByRole('button', { name: 'Remove' }).click();
  await admin.getByRole('button', { name: 'Remove closure' }).click();
  await expect(admin.getByText('None planned')).toBeVisible();

  const lotRow = getLotRow(await openPhone());
  await expect(lotRow).toBeVisible();
  await expect(lotRow).not.toHaveAccessibleName(/Closed/);
});

test('an import with a corrected column and value reaches riders', async ({ admin, openPhone }) => {
  await admin.goto('#/lots/import');
  await chooseFile(
    admin,
    'Site,Location,Y,X,PKG_QTY,Lighting',
    `${PREFIX} Green,Mill Ln,${POSITION},75,Near`,
  );
  await selectOption(admin, 'Spaces', 'PKG_QTY');
  await admin.getByRole('group', { name: /near/ }).getByRole('button', { name: 'Yes' }).click();
  await expectAccessible(admin);
  await admin.getByRole('button', { name: 'Review changes' }).click();
  await admin.getByRole('button', { name: 'Import 1 lot' }).click();
  await expect(admin.getByText('Import complete: 1 added, 0 changed')).toBeVisible();

  const phone = await openPhone();

  await expect(getLotRow(phone)).toHaveAccessibleName(/75 spaces.*lighted/);
});

test('the review shows the old and the new value of a changed lot', async ({ admin }) => {
  await addLot(admin);
  await admin.goto('#/lots/import');

  await chooseFile(
    admin,
    'name,intersection,lat,lng,spaces',
    `${PREFIX} Green,Mill Ln & Oak St,${POSITION},55`,
  );
  await admin.getByRole('button', { name: 'Review changes' }).click();

  await expect(admin.getByRole('cell', { name: 'Spaces: 40 → 55', exact: true })).toBeVisible();
  await expectAccessible(admin);
});

test('a rejected row blocks the import until a corrected file is chosen', async ({ admin }) => {
  const header = 'name,WHERE_AT,lat,lng';
  await admin.goto('#/lots/import');
  await chooseFile(admin, header, `${PREFIX} Green,Mill Ln,${HOME.lng},${HOME.lat}`);
  await selectOption(admin, 'Nearest intersection', 'WHERE_AT');
  await admin.getByRole('button', { name: 'Review changes' }).click();
  await expect(admin.getByRole('row', { name: /^2 .*look swapped/ })).toBeVisible();

  await admin.getByRole('button', { name: 'Choose a corrected file' }).click();
  await chooseFile(admin, header, `${PREFIX} Green,Mill Ln,${POSITION}`);
  await admin.getByRole('button', { name: 'Review changes' }).click();

  await expect(admin.getByRole('button', { name: 'Import 1 lot' })).toBeVisible();
});

test('an export imports again with nothing to change', async ({ admin }) => {
  await admin.goto('#/lots');
  const downloadEvent = admin.waitForEvent('download');
  await admin.getByRole('link', { name: 'Export' }).click();
  const text = await readFile(await (await downloadEvent).path(), 'utf8');

  await admin.getByRole('link', { name: 'Import' }).click();
  await chooseFile(admin, text);
  await admin.getByRole('button', { name: 'Review changes' }).click();

  await expect(admin.getByText('There is nothing to import')).toBeVisible();
});
