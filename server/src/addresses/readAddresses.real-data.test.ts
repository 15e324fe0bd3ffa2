import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import { readAddresses } from './readAddresses.ts';

async function readRealFile(path: string) {
  const bytes = await readFile(join(process.env.REAL_DATA_DIRECTORY!, path));
  return readAddresses(bytes, basename(path));
}

test.each([
  ['addresses/oa_santa_clara.csv', 4913, 4738, 37.3, -121.9],
  ['addresses/oa_batch_fixture.ndjson.geojson', 100, 83, 40.1, -75],
  ['portland/addresses.csv', 767, 767, 45.5, -122.7],
])('%s gives every numbered address', async (path, rowCount, addressCount, lat, lng) => {
  const data = await readRealFile(path);

  expect(data).toMatchObject({ rowCount, addressCount });
  expect(data.lats.every((value) => Math.abs(value - lat) < 1)).toBe(true);
  expect(data.lngs.every((value) => Math.abs(value - lng) < 1)).toBe(true);
});

test('Santa Clara reports its one projected coordinate', async () => {
  const { warnings } = await readRealFile('addresses/oa_santa_clara.csv');

  expect(warnings[1]).toContain('Skipped row 4914, which has projected coordinates.');
});

test('Richmond splits into addresses, ranges and intersections, with few rows skipped', async () => {
  const data = await readRealFile('richmond/addresses.csv');
  const ranges = data.houseNumbers.filter((number, index) => data.lastHouseNumbers[index] > number);

  expect(data.rowCount).toBe(45_666);
  expect(data.intersections.length).toBeGreaterThanOrEqual(3408);
  expect(ranges.length).toBeGreaterThan(1400);
  expect(data.skippedRowCount).toBeLessThan(200);
});

test('Richmond has no unit left in a street name', async () => {
  const { streetNames } = await readRealFile('richmond/addresses.csv');

  expect(streetNames.filter((name) => /\b(Apt|Unit|Ste|Fl) /.test(name))).toEqual([]);
});
