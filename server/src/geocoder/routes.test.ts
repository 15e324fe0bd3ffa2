import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { loadRegionFile } from '../region/testing/loadRegion.ts';
import { toAddressFileBytes } from './testing/createTestGeocoder.ts';

async function createClientWithAddresses() {
  const { client, dependencies } = await createTestApp();
  const bytes = toAddressFileBytes([
    ['900 E Broad St', 1800, 0],
    ['900 W Broad St', 0, 0],
  ]);
  await loadRegionFile(dependencies, { kind: 'addresses', fileName: 'addresses.csv', bytes });
  return client;
}

test('a search lists the imported addresses, nearest first', async () => {
  const client = await createClientWithAddresses();

  const { body } = await client.get('/geo/search?q=900+broad&near=39,-78');

  expect(body).toEqual([
    { label: '900 W Broad St', detail: 'Richmond', kind: 'address', lat: 39, lng: -78 },
    expect.objectContaining({ label: '900 E Broad St' }),
  ]);
});

test('reverse geocoding returns the nearest imported address', async () => {
  const client = await createClientWithAddresses();

  const { body } = await client.get('/geo/reverse?coordinate=39.0001,-78');

  expect(body.label).toBe('900 W Broad St');
});

test('reverse geocoding answers 404 where no place is near', async () => {
  const { client } = await createTestApp();

  expect((await client.get('/geo/reverse?coordinate=0,0')).status).toBe(404);
});

test.each([
  { fault: 'a blank query', parameters: 'q=+', field: 'q' },
  { fault: 'a query of 201 characters', parameters: `q=${'a'.repeat(201)}`, field: 'q' },
  { fault: 'a latitude of 91', parameters: 'q=oak&near=91,0', field: 'near.lat' },
])('a search with $fault answers 400', async ({ parameters, field }) => {
  const { client } = await createTestApp();

  const { status, body } = await client.get(`/geo/search?${parameters}`);

  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});
