import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { exportLots } from './exportLots.ts';
import { importLotFile } from './importLotFile.ts';
import type { StoredLot } from './lotValues.ts';
import { listStoredLots } from './queries.ts';

const MASSACHUSETTS = 'lots/massdot_lots.geojson';
const MICHIGAN = 'lots/michigan_dot_carpool_lots.csv';
const RICHMOND = 'richmond/lots.csv';

async function importInventory(path: string) {
  const { database, dependencies } = await createTestApp();
  const bytes = await readFile(join(process.env.REAL_DATA_DIRECTORY!, path));
  const { warnings } = await importLotFile(dependencies, bytes, basename(path));
  return { dependencies, bytes, warnings, lots: await listStoredLots(database) };
}

function countValues(lots: StoredLot[], field: 'lighted' | 'bikeRacks' | 'bikeLockers' | 'active') {
  const count = (value: boolean | null) => lots.filter((lot) => lot[field] === value).length;
  return { yes: count(true), no: count(false), unknown: count(null) };
}

const sumSpaces = (lots: StoredLot[]) => lots.reduce((sum, lot) => sum + (lot.spaces ?? 0), 0);

test('Massachusetts keeps its unknown values unknown and its closed lots inactive', async () => {
  const { lots } = await importInventory(MASSACHUSETTS);

  expect(countValues(lots, 'active')).toEqual({ yes: 70, no: 10, unknown: 0 });
  expect(countValues(lots, 'lighted')).toEqual({ yes: 53, no: 16, unknown: 11 });
  expect(countValues(lots, 'bikeRacks')).toEqual({ yes: 20, no: 48, unknown: 12 });
  expect(countValues(lots, 'bikeLockers').unknown).toBe(80);
  expect(lots.filter((lot) => lot.spaces === null)).toHaveLength(7);
  expect(sumSpaces(lots)).toBe(14888);
});

test('Massachusetts names its lots after their towns', async () => {
  const { lots } = await importInventory(MASSACHUSETTS);

  expect(new Set(lots.map((lot) => lot.name)).size).toBe(58);
  expect(new Set(lots.map((lot) => lot.intersection)).size).toBe(80);
});

test('Michigan is read from its coded columns', async () => {
  const { lots, warnings } = await importInventory(MICHIGAN);

  expect(countValues(lots, 'lighted')).toEqual({ yes: 128, no: 65, unknown: 69 });
  expect(warnings).toEqual([expect.stringContaining('"near" for 69 lots')]);
  expect(sumSpaces(lots)).toBe(11093);
  expect(lots.filter((lot) => lot.intersection.includes(' & '))).toHaveLength(257);
  expect(lots.filter((lot) => lot.notes !== null)).toHaveLength(240);
  expect(lots.every(({ lat, lng }) => lat > 41 && lat < 48 && lng > -91 && lng < -82)).toBe(true);
});

test('Richmond keeps its ids and its inactive lot', async () => {
  const { lots } = await importInventory(RICHMOND);

  expect(countValues(lots, 'active')).toEqual({ yes: 10, no: 1, unknown: 0 });
  expect(lots.find((lot) => lot.id === 'commonwealth')).toMatchObject({
    spaces: 250,
    bikeLockers: true,
  });
});

test.each([MASSACHUSETTS, MICHIGAN, RICHMOND])(
  '%s and its export both import again as unchanged',
  async (path) => {
    const { dependencies, bytes, lots } = await importInventory(path);
    const unchanged = { addedCount: 0, changedCount: 0, unchangedCount: lots.length };

    expect(await importLotFile(dependencies, bytes, basename(path))).toMatchObject(unchanged);
    const exportBytes = Buffer.from(exportLots(lots));
    expect(await importLotFile(dependencies, exportBytes, 'lots.csv')).toMatchObject(unchanged);
  },
);
