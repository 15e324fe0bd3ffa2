import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createStreetRouter } from './createStreetRouter.ts';
import { getLengthMeters } from './geometry.ts';
import type { Tags } from './import/tags.ts';
import { createStreet, createTestStreets, toCoordinate } from './testing/testMap.ts';

const GRID_SIZE = 4;
const BLOCK_METERS = 200;
const MAX_DURATION_SECONDS = 600;

const BLOCK_SIDES = Array.from({ length: GRID_SIZE ** 2 }).flatMap((_, index) => {
  const x = (index % GRID_SIZE) * BLOCK_METERS;
  const y = Math.floor(index / GRID_SIZE) * BLOCK_METERS;
  return [
    `${x},${y} ${x + 80},${y + 15} ${x + BLOCK_METERS},${y}`,
    `${x},${y} ${x},${y + BLOCK_METERS}`,
  ];
});

const tagsArbitrary = fc.constantFrom<Tags>(
  {},
  { highway: 'primary' },
  { oneway: 'yes' },
  { oneway: '-1' },
  { highway: 'footway' },
  { highway: 'steps' },
  { highway: 'motorway' },
  { access: 'private' },
);
const offsetArbitrary = fc.integer({ min: -500, max: GRID_SIZE * BLOCK_METERS + 100 });
const pointArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([x, y]) => toCoordinate(x, y));
const tripArbitrary = fc.record({
  tagsBySide: fc.array(tagsArbitrary, {
    minLength: BLOCK_SIDES.length,
    maxLength: BLOCK_SIDES.length,
  }),
  profile: fc.constantFrom('walk', 'wheelchair', 'bike', 'drive'),
  from: pointArbitrary,
  to: pointArbitrary,
});

async function createGridRouter(tagsBySide: Tags[]) {
  const features = BLOCK_SIDES.map((offsets, index) => createStreet(offsets, tagsBySide[index]));
  return createStreetRouter(await createTestStreets(...features));
}

test('findPath and listReachable in both directions agree on the duration', async () => {
  const property = fc.asyncProperty(tripArbitrary, async ({ tagsBySide, profile, from, to }) => {
    const router = await createGridRouter(tagsBySide);
    const maxDurationSeconds = MAX_DURATION_SECONDS;

    const expected = router.findPath(profile, from, to, maxDurationSeconds)?.durationSeconds;
    const outbound = router
      .createTargetSet(profile, [to])
      .listReachable(from, { direction: 'outbound', maxDurationSeconds });
    const inbound = router
      .createTargetSet(profile, [from])
      .listReachable(to, { direction: 'inbound', maxDurationSeconds });

    expect([outbound[0]?.durationSeconds, inbound[0]?.durationSeconds]).toEqual([
      expected,
      expected,
    ]);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the line of a path has the length that the path reports', async () => {
  const property = fc.asyncProperty(tripArbitrary, async ({ tagsBySide, profile, from, to }) => {
    const path = (await createGridRouter(tagsBySide)).findPath(
      profile,
      from,
      to,
      MAX_DURATION_SECONDS,
    );
    fc.pre(path !== undefined && !path.estimated);

    const line = Float64Array.from(path.coordinates.flatMap(({ lat, lng }) => [lng, lat]));
    expect(Math.abs(getLengthMeters(line) - path.distanceMeters)).toBeLessThan(1);
  });

  await fc.assert(property, { seed: 2, numRuns: 300 });
});
