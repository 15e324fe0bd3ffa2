import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { createWorkbook } from '../tabular/testing/createWorkbook.ts';
import { importLotFile } from './importLotFile.ts';
import { lots } from './tables.ts';
import { ASHGROVE_ROW, createCsv, ELM_ROW, REQUIRED_HEADER } from './testing/sampleLots.ts';

const LOT_FILE = createCsv(REQUIRED_HEADER, ASHGROVE_ROW, ELM_ROW);

test('importing the same file again changes nothing', async () => {
  const { clock, database, dependencies } = await createTestApp();
  await importLotFile(dependencies, LOT_FILE, 'lots.csv');
  const rowsBefore = await database.select().from(lots);
  clock.advance(60_000);

  const result = await importLotFile(dependencies, LOT_FILE, 'lots.csv');

  expect(result).toMatchObject({ addedCount: 0, changedCount: 0, unchangedCount: 2 });
  expect(await database.select().from(lots)).toEqual(rowsBefore);
});

test('two simultaneous imports of one file add each lot once', async () => {
  const { database, dependencies } = await createTestApp();

  await Promise.all([1, 2].map(() => importLotFile(dependencies, LOT_FILE, 'lots.csv')));

  expect(await database.$count(lots)).toBe(2);
});

test('one invalid row stops the whole import', async () => {
  const { database, dependencies } = await createTestApp();
  const bytes = createCsv(REQUIRED_HEADER, ASHGROVE_ROW, 'Oak,Oak St,-78,39');

  await expect(importLotFile(dependencies, bytes, 'lots.csv')).rejects.toThrow(
    'row 3: Latitude -78 and longitude 39 look swapped.',
  );
  expect(await database.$count(lots)).toBe(0);
});

test('a missing required column is named', async () => {
  const { dependencies } = await createTestApp();
  const bytes = createCsv('name,intersection,northing,lng', ASHGROVE_ROW);

  await expect(importLotFile(dependencies, bytes, 'lots.csv')).rejects.toThrow(
    "lots.csv: no column was found for latitude. The file's columns are: name, intersection, northing, lng.",
  );
});

test('a workbook at the row limit is imported', async () => {
  const { database, dependencies } = await createTestApp();
  const rows = Array.from({ length: 5000 }, (_, index) => [`Lot ${index}`, 'Ash St', 39, -78]);
  const workbook = await createWorkbook([REQUIRED_HEADER.split(','), ...rows]);

  await importLotFile(dependencies, workbook, 'lots.xlsx');

  expect(await database.$count(lots)).toBe(5000);
});
