import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';

import { createBasemap } from '../basemap/createBasemap.ts';
import type { Coordinate } from '../lib/coordinate.ts';
import { createStreetRouter } from './createStreetRouter.ts';
import { countCrossings, projectPoint } from './geometry.ts';
import { readStreets } from './readStreets.ts';
import { getWayPoints, hasWayFlag, WayFlag } from './streetData.ts';

const fileName = 'richmond/streets.osm.pbf';
const streets = await readStreets(
  await readFile(join(process.env.REAL_DATA_DIRECTORY!, fileName)),
  fileName,
);
const router = createStreetRouter(streets);

const CITY_HALL = { lat: 37.5408, lng: -77.4332 };

test('a drive from the western suburbs to City Hall takes 15 to 30 minutes', () => {
  const path = router.findPath('drive', { lat: 37.648, lng: -77.595 }, CITY_HALL, 1800);

  expect(path?.estimated).toBe(false);
  expect(path?.durationSeconds).toBeGreaterThan(900);
});

test('a drive to a point beside a motorway ramp ends on the ordinary street', () => {
  const path = router.findPath(
    'drive',
    { lat: 37.63895, lng: -77.5733 },
    { lat: 37.648, lng: -77.595 },
    1800,
  );

  expect(path?.distanceMeters).toBeLessThan(5000);
});

test('no walk near downtown crosses the James River except along a mapped way', () => {
  const banks = streets.areas
    .filter(({ name }) => name === 'James River')
    .flatMap(({ rings }) => rings);
  const walkableWays = [...streets.ways.flags.keys()]
    .filter((wayIndex) => hasWayFlag(streets, wayIndex, WayFlag.walk))
    .map((wayIndex) => getWayPoints(streets, wayIndex));
  const isOnWay = (from: Coordinate, to: Coordinate) =>
    walkableWays.some((way) =>
      [from, to].every((point) => projectPoint(way, point).distanceMeters < 1),
    );
  const getFraction = randomLcg(1);
  const createPoint = () => ({
    lat: 37.52 + getFraction() * 0.025,
    lng: -77.47 + getFraction() * 0.05,
  });

  const crossings = Array.from({ length: 300 }).flatMap(() => {
    const points = router.findPath('walk', createPoint(), createPoint(), 7200)?.coordinates ?? [];
    return points
      .slice(1)
      .map((to, index) => ({ from: points[index], to }))
      .filter(
        ({ from, to }) => banks.reduce((sum, bank) => sum + countCrossings(bank, from, to), 0) > 1,
      );
  });

  expect(crossings.length).toBeGreaterThan(0);
  expect(crossings.filter(({ from, to }) => !isOnWay(from, to))).toEqual([]);
});

test('the basemap of the whole city shows the James River', () => {
  const { features } = createBasemap(streets).getFeatures(streets.bounds, 11);

  expect(features.map(({ properties }) => properties)).toContainEqual({
    kind: 'water',
    name: 'James River',
  });
});
