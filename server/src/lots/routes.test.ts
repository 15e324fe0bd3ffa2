import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { createFeedZip, SMALL_FEED_FILES } from '../gtfs/testing/createFeedZip.ts';
import { loadRegionFile } from '../region/testing/loadRegion.ts';
import { lotClosures } from './tables.ts';
import { insertLots } from './testing/insertLots.ts';
import { ASHGROVE_LOT } from './testing/sampleLots.ts';

test('GET /lots lists the active lots with their unknown values as null', async () => {
  const { client, dependencies } = await createTestApp({ now: '2027-01-13T12:00:00Z' });
  await insertLots(dependencies, { spaces: null }, { id: 'retired', active: false });

  expect((await client.get('/lots')).body).toEqual([
    {
      ...ASHGROVE_LOT,
      spaces: null,
      updatedAt: '2027-01-13T12:00:00.000Z',
      routes: [],
      closure: null,
    },
  ]);
});

test.each([
  ['the next closure', '2027-01-05T12:00:00-05:00', 'Repaving'],
  [
    "a closure until its last day ends in the program's zone",
    '2027-01-12T23:30:00-05:00',
    'Repaving',
  ],
  ['the following closure after that', '2027-01-13T00:30:00-05:00', 'Fair'],
  ['no closure once all have ended', '2027-02-03T12:00:00-05:00', undefined],
])('GET /lots gives %s', async (_description, now, reason) => {
  const { client, database, dependencies } = await createTestApp({ now });
  await insertLots(dependencies, {});
  await database.insert(lotClosures).values([
    { lotId: 'ashgrove', startDate: '2027-02-01', endDate: '2027-02-02', reason: 'Fair' },
    { lotId: 'ashgrove', startDate: '2027-01-10', endDate: '2027-01-12', reason: 'Repaving' },
  ]);

  const [lot] = (await client.get('/lots')).body;
  expect(lot.closure?.reason).toBe(reason);
});

test('a lot gains its routes and departures when a schedule that serves it is activated', async () => {
  const { client, dependencies } = await createTestApp({ now: '2026-06-03T07:00:00-04:00' });
  await insertLots(dependencies, { lat: 39, lng: -78.001 });
  await client.get('/lots');

  const bytes = await createFeedZip(SMALL_FEED_FILES);
  await loadRegionFile(dependencies, { kind: 'schedule', fileName: 'gtfs.zip', bytes });

  expect((await client.get('/lots')).body[0].routes).toMatchObject([{ name: '10', mode: 'bus' }]);
  const [departure] = (await client.get('/lots/ashgrove')).body.departures;
  expect(new Date(departure.departAt)).toEqual(new Date('2026-06-03T08:00:00-04:00'));
});

test.each(['retired', 'unknown'])('GET /lots/%s is a 404', async (id) => {
  const { client, dependencies } = await createTestApp();
  await insertLots(dependencies, { id: 'retired', active: false });

  expect((await client.get(`/lots/${id}`)).status).toBe(404);
});
