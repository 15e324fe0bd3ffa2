import { expect, test } from 'vitest';

import { createTestApp } from '../../../test/createTestApp.ts';
import { loadRegionFile } from '../../region/testing/loadRegion.ts';
import { createAddresses } from '../../region/testing/regionFiles.ts';
import { listStoredLots } from '../queries.ts';
import { createLotAdmin } from '../testing/createLotAdmin.ts';
import {
  ASHGROVE_LOT,
  ASHGROVE_ROW,
  createCsv,
  ELM_ROW,
  REQUIRED_HEADER,
} from '../testing/sampleLots.ts';

const PREVIEW_PATH = '/admin/api/lot-imports/preview';
const IMPORT_PATH = '/admin/api/lot-imports';
const LOT_FILE = createCsv(`${REQUIRED_HEADER},lit`, `${ASHGROVE_ROW},N`, `${ELM_ROW},Near`);

function createForm(fields: Record<string, string> = {}, bytes = LOT_FILE): FormData {
  const form = new FormData();
  form.set('file', new File([new Uint8Array(bytes)], 'lots.csv'));
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  return form;
}

test('a preview stores nothing', async () => {
  const { staff, database } = await createLotAdmin();

  const { body } = await staff.post(PREVIEW_PATH, createForm());

  expect(body).toMatchObject({ added: [{ rowNumber: 3 }], changed: [{ rowNumber: 2 }] });
  expect(await listStoredLots(database)).toEqual([ASHGROVE_LOT]);
});

test('an import applies the corrections of its preview', async () => {
  const { staff, database } = await createLotAdmin();
  const mapping = JSON.stringify({
    yesNoMeanings: [{ field: 'lighted', text: 'near', meaning: true }],
  });
  const { checksum } = (await staff.post(PREVIEW_PATH, createForm({ mapping }))).body;

  await staff.post(IMPORT_PATH, createForm({ mapping, checksum }));

  expect(await listStoredLots(database)).toMatchObject([
    { ...ASHGROVE_LOT, lighted: false },
    { name: 'Elm Park', lighted: true },
  ]);
});

test('an import is a 409 if a lot that it changes was edited after the preview', async () => {
  const { staff } = await createLotAdmin();
  const { checksum } = (await staff.post(PREVIEW_PATH, createForm())).body;
  await staff.put('/admin/api/lots/ashgrove', { ...ASHGROVE_LOT, lighted: null, version: 1 });

  expect((await staff.post(IMPORT_PATH, createForm({ checksum }))).status).toBe(409);
});

test('a form that was opened before an import cannot overwrite it', async () => {
  const { staff } = await createLotAdmin();
  const { checksum } = (await staff.post(PREVIEW_PATH, createForm())).body;
  await staff.post(IMPORT_PATH, createForm({ checksum }));

  const response = await staff.put('/admin/api/lots/ashgrove', { ...ASHGROVE_LOT, version: 1 });

  expect(response.status).toBe(409);
});

test('an unreadable file is a 400 that names the file and the cause', async () => {
  const { staff } = await createLotAdmin();

  expect(await staff.post(PREVIEW_PATH, createForm({}, createCsv('')))).toMatchObject({
    status: 400,
    body: { error: { message: 'lots.csv: the file is empty.' } },
  });
});

test('a file past the size limit is a 413', async () => {
  const { staff } = await createLotAdmin();

  const response = await staff.post(PREVIEW_PATH, createForm({}, Buffer.alloc(11_000_000)));

  expect(response.status).toBe(413);
});

test.each([
  ['no file', new FormData()],
  ['a mapping that is not JSON', createForm({ mapping: '{' })],
  ['an incomplete mapping', createForm({ mapping: '{"columnIndexes":{"name":0}}' })],
])('a request with %s is a 400', async (_description, form) => {
  const { staff } = await createLotAdmin();

  expect((await staff.post(PREVIEW_PATH, form)).status).toBe(400);
});

test('the region files reveal missing minus signs in the first lot file', async () => {
  const { dependencies, signIn } = await createTestApp();
  await loadRegionFile(dependencies, createAddresses('Maple Ave'));
  const form = createForm({}, createCsv(REQUIRED_HEADER, 'Oak Park,Oak St,39.2,78.1'));

  const { body } = await (await signIn()).post(PREVIEW_PATH, form);

  expect(body.warnings).toEqual([expect.stringContaining('missing minus signs')]);
});
