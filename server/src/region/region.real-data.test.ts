import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { loadRegionDirectory } from './testing/loadRegion.ts';

test.each([
  ['richmond', '2026-10-26T12:00:00-04:00', 'GRTC'],
  ['portland', '2009-09-21T12:00:00-07:00', 'TriMet'],
])('a server that starts later loads %s from the database', async (name, now, agencyName) => {
  const { dependencies, databaseUrl } = await createTestApp({ now });
  await loadRegionDirectory(dependencies, join(process.env.REAL_DATA_DIRECTORY!, name));

  const { region } = (await createTestApp({ now, databaseUrl })).dependencies;

  const { transitAgencies, mapCenter } = region.getSummary();
  expect(transitAgencies).toEqual([agencyName]);
  expect(await region.reverseGeocode(mapCenter!)).toBeDefined();
});
