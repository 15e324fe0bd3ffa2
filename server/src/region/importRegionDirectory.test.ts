import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { formatImportSummary } from './formatImportSummary.ts';
import { importRegionDirectory } from './importRegionDirectory.ts';
import { listRegionDirectory } from './listRegionDirectory.ts';
import { createSchedule, writeRegionDirectory } from './testing/regionFiles.ts';

async function importBesideSchedule(fileName: string, text: string): Promise<string> {
  const { dependencies } = await createTestApp();
  const { bytes } = await createSchedule('10');
  const directory = await writeRegionDirectory({ 'gtfs.zip': bytes, [fileName]: text });
  const entries = await listRegionDirectory(directory);
  return formatImportSummary(await importRegionDirectory(dependencies, entries));
}

test('an address file without its minus signs gets a warning', async () => {
  const summary = await importBesideSchedule('addresses.csv', 'address,lat,lng\n9 Ash St,39,78');

  expect(summary).toMatch(/addresses.csv: activated.*\n {2}Warning: .*different area/);
});

test('a first lot file without its minus signs gets a warning', async () => {
  const summary = await importBesideSchedule('lots.csv', 'name,street,lat,lng\nAsh,Ash St,39,78');

  expect(summary).toMatch(/Lots: 1 added.*\n {2}Warning: .*missing minus signs/);
});
