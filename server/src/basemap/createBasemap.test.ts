import type { Feature } from 'geojson';
import { expect, test } from 'vitest';

import { getBoundsAround } from '../streets/geometry.ts';
import {
  createArea,
  createStreet,
  createTestStreets,
  toCoordinate,
} from '../streets/testing/testMap.ts';
import { createBasemap } from './createBasemap.ts';

const VIEW = getBoundsAround(toCoordinate(0, 0), 1000);

const CITY = [
  createStreet('0,0 3000,0', { highway: 'motorway' }),
  createStreet('0,100 3000,100', { highway: 'primary' }),
  createStreet('0,200 3000,200', { name: 'Oak Street' }),
  createStreet('0,300 3000,300', { highway: 'footway' }),
  createArea('0,400 3000,900', { natural: 'water' }),
  createArea('0,-900 3000,-100', { leisure: 'park' }),
];

async function listFeatures(features: Feature[], zoom: number, bbox = VIEW) {
  return createBasemap(await createTestStreets(...features)).getFeatures(bbox, zoom).features;
}

async function listKinds(...parameters: Parameters<typeof listFeatures>) {
  return (await listFeatures(...parameters)).map(({ properties }) => properties.kind);
}

test('features come in paint order', async () => {
  expect(await listKinds(CITY, 16)).toEqual(['park', 'water', 'path', 'minor', 'major', 'highway']);
});

test('a regional zoom leaves out minor streets and paths', async () => {
  expect(await listKinds(CITY, 9)).toEqual(['park', 'water', 'major', 'highway']);
});

test('a box too large for its zoom gets the detail of a lower zoom', async () => {
  const state = getBoundsAround(toCoordinate(0, 0), 300_000);

  expect(await listKinds(CITY, 18, state)).toEqual(['park', 'water', 'major', 'highway']);
});

test('features outside the box are left out', async () => {
  expect(await listKinds([createStreet('5000,0 6000,0')], 16)).toEqual([]);
});

test('a street that spans only a few pixels is left out at a city zoom', async () => {
  expect(await listKinds([createStreet('0,0 50,0')], 11)).toEqual([]);
});

test.each([
  [11, 2],
  [16, 3],
])('at zoom %i, a street with a 10 m bend has %i points', async (zoom, pointCount) => {
  const [street] = await listFeatures([createStreet('0,0 500,10 1000,0')], zoom);

  expect(street.geometry.coordinates).toHaveLength(pointCount);
});

test('a minor street is named only at a close zoom', async () => {
  const [[far], [close]] = await Promise.all([12, 16].map((zoom) => listFeatures([CITY[2]], zoom)));

  expect([far.properties.name, close.properties.name]).toEqual([undefined, 'Oak Street']);
});
