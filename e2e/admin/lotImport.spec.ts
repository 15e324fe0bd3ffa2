import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { HOME } from '../../server/dev/sample-region/landmarks.ts';
import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { selectOption } from '../support/staffActions.ts';
import { createTestLot, deleteTestLots, getTestLotRow, TEST_LOT } from '../support/testLots.ts';

const POSITION = `${HOME.lat},${HOME.lng}`;

async function chooseFile(admin: Page, ...lines: string[]) {
  const buffer = Buffer.from(lines.join('\r\n'));
  await admin
    .getByLabel('Lot file')
    .setInputFiles({ name: 'lots.csv', mimeType: 'text/csv', buffer });
}

test.afterEach(({ admin }) => deleteTestLots(admin));

test('an import with a corrected column and value reaches riders', async ({ admin, openPhone }) => {
  await admin.goto('#/lots/import');
  await chooseFile(
    admin,
    'Site,Location,Y,X,PKG_QTY,Lighting',
    `${TEST_LOT.name},Mill Ln,${POSITION},75,Near`,
  );
  await selectOption(admin, 'Spaces', 'PKG_QTY');
  await admin.getByRole('group', { name: /near/ }).getByRole('button', { name: 'Yes' }).click();
  await expectAccessible(admin);
  await admin.getByRole('button', { name: 'Review changes' }).click();
  await admin.getByRole('button', { name: 'Import 1 lot' }).click();
  await expect(admin.getByText('Import complete: 1 added, 0 changed')).toBeVisible();

  const phone = await openPhone();

  await expect(getTestLotRow(phone)).toHaveAccessibleName(/75 spaces.*lighted/);
});

test('the review shows the old and the new value of a changed lot', async ({ admin }) => {
  await createTestLot(admin);
  await admin.goto('#/lots/import');

  await chooseFile(
    admin,
    'name,intersection,lat,lng,spaces',
    `${TEST_LOT.name},Mill Ln & Oak St,${POSITION},55`,
  );
  await admin.getByRole('button', { name: 'Review changes' }).click();

  await expect(admin.getByRole('cell', { name: 'Spaces: 40 → 55', exact: true })).toBeVisible();
  await expectAccessible(admin);
});

test('a rejected row blocks the import until a corrected file is chosen', async ({ admin }) => {
  const header = 'name,WHERE_AT,lat,lng';
  await admin.goto('#/lots/import');
  await chooseFile(admin, header, `${TEST_LOT.name},Mill Ln,${HOME.lng},${HOME.lat}`);
  await selectOption(admin, 'Nearest intersection', 'WHERE_AT');
  await admin.getByRole('button', { name: 'Review changes' }).click();
  await expect(admin.getByRole('row', { name: /^2 .*look swapped/ })).toBeVisible();

  await admin.getByRole('button', { name: 'Choose a corrected file' }).click();
  await chooseFile(admin, header, `${TEST_LOT.name},Mill Ln,${POSITION}`);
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
