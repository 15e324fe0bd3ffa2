import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { loadRegionFile } from '../region/testing/loadRegion.ts';
import { createStreet, toGeoJsonBytes } from '../streets/testing/testMap.ts';
import { createBasemapRoutes } from './routes.ts';

const PATH = '/geo/basemap?bbox=-78.01,38.99,-77.99,39.01&zoom=15';

async function createAppWithStreets() {
  const testApp = await createTestApp();
  const bytes = toGeoJsonBytes([createStreet('0,0 500,0', { name: 'Oak Street' })]);
  await loadRegionFile(testApp.dependencies, {
    kind: 'streets',
    fileName: 'streets.geojson',
    bytes,
  });
  return testApp;
}

test('the imported streets are served as compressed GeoJSON', async () => {
  const { dependencies } = await createAppWithStreets();

  const response = await createBasemapRoutes(dependencies).request(PATH, {
    headers: { 'Accept-Encoding': 'gzip' },
  });

  expect(JSON.parse(gunzipSync(await response.arrayBuffer()).toString())).toMatchObject({
    features: [{ properties: { kind: 'minor', name: 'Oak Street' } }],
  });
});

test('a region without streets has an empty basemap', async () => {
  const { client } = await createTestApp();

  expect((await client.get(PATH)).body).toEqual({ type: 'FeatureCollection', features: [] });
});

test('an unchanged basemap answers 304', async () => {
  const { client } = await createTestApp();
  const { headers } = await client.get(PATH);

  const { status } = await client.get(PATH, { 'If-None-Match': headers.get('ETag') });

  expect(status).toBe(304);
});

test('a box with three numbers answers 400', async () => {
  const { client } = await createTestApp();

  expect((await client.get('/geo/basemap?bbox=1,2,3&zoom=12')).status).toBe(400);
});
