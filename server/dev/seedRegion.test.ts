import { expect, test } from 'vitest';

import { lots } from '../src/lots/tables.ts';
import { listActiveFiles } from '../src/region/files/queries.ts';
import { loadRegionFile } from '../src/region/testing/loadRegion.ts';
import {
  createAddresses,
  createSchedule,
  LOTS_CSV,
  writeRegionDirectory,
} from '../src/region/testing/regionFiles.ts';
import { createTestApp } from '../test/createTestApp.ts';
import { seedRegion } from './seedRegion.ts';

test('a region directory replaces the region that was seeded before', async () => {
  const { dependencies, database } = await createTestApp();
  const { bytes } = await createSchedule('10');
  await seedRegion(
    dependencies,
    await writeRegionDirectory({ 'gtfs.zip': bytes, 'lots.csv': LOTS_CSV }),
  );

  await seedRegion(
    dependencies,
    await writeRegionDirectory({ 'addresses.csv': createAddresses('Maple Ave').bytes }),
  );

  expect(await listActiveFiles(database)).toMatchObject([{ fileName: 'addresses.csv' }]);
  expect(await database.$count(lots)).toBe(0);
});

test('a restart keeps edits to the seeded lots', async () => {
  const { dependencies, database } = await createTestApp();
  const directory = await writeRegionDirectory({ 'lots.csv': LOTS_CSV });
  await seedRegion(dependencies, directory);
  await database.update(lots).set({ name: 'Renamed' });

  await seedRegion(dependencies, directory);

  expect(await database.select().from(lots)).toMatchObject([{ name: 'Renamed' }]);
});

test('the sample region does not replace a region that was imported by hand', async () => {
  const { dependencies, database } = await createTestApp();
  await loadRegionFile(dependencies, createAddresses('Maple Ave'));

  await seedRegion(dependencies);

  expect(await listActiveFiles(database)).toMatchObject([{ fileName: 'Maple Ave.csv' }]);
});
