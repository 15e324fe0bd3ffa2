import type { Feature } from 'geojson';
import { describe, expect, test } from 'vitest';

import { createStreetRouter } from './createStreetRouter.ts';
import type { Tags } from './import/tags.ts';
import type { TravelProfile } from './router.ts';
import {
  createArea,
  createLine,
  createStreet,
  createTestStreets,
  toCoordinate,
} from './testing/testMap.ts';

const HOUR_SECONDS = 3600;

/** `trip` is two offsets in meters: `0,0 100,0`. */
async function findPath(
  features: Feature[],
  profile: TravelProfile,
  trip: string,
  maxDurationSeconds = HOUR_SECONDS,
) {
  const [fromX, fromY, toX, toY] = trip.split(/[ ,]/).map(Number);
  const router = createStreetRouter(
    features.length > 0 ? await createTestStreets(...features) : undefined,
  );
  return router.findPath(
    profile,
    toCoordinate(fromX, fromY),
    toCoordinate(toX, toY),
    maxDurationSeconds,
  );
}

async function findDistance(features: Feature[], profile: TravelProfile, trip: string) {
  return (await findPath(features, profile, trip))?.distanceMeters;
}

/** A 400 m way with `tags`, and a 1,600 m detour between the same two streets. */
function createShortcutMap(tags: Tags): Feature[] {
  return [createStreet('-100,0 0,0 0,600 400,600 400,0 500,0'), createStreet('0,0 400,0', tags)];
}

describe('costs', () => {
  const street = [createStreet('0,0 2000,0')];

  test.each([
    ['walk', 900],
    ['bike', 260],
    ['drive', 167],
  ] as const)(
    '1,170 m by %s on a residential street takes %i s',
    async (profile, expectedSeconds) => {
      const path = await findPath(street, profile, '100,0 1270,0');

      expect(Math.abs((path?.durationSeconds ?? 0) - expectedSeconds)).toBeLessThanOrEqual(1);
    },
  );

  test('a path joins the street at the nearest position and follows its shape', async () => {
    const path = await findPath([createStreet('0,0 500,0 500,500')], 'walk', '100,-20 520,300');

    expect(path).toMatchObject({ distanceMeters: 740, estimated: false });
    expect(path?.coordinates).toContainEqual(toCoordinate(500, 0));
  });

  test('two points beside each other are joined without a walk to the street', async () => {
    expect(await findDistance(street, 'walk', '100,200 130,200')).toBe(30);
  });

  test('a path longer than maxDurationSeconds is not returned', async () => {
    expect(await findPath(street, 'walk', '0,0 1300,0', 990)).toBeUndefined();
  });

  test('a car takes a longer motorway that is faster', async () => {
    const map = [
      createStreet('-100,0 0,0 2000,0 2100,0'),
      createStreet('0,0 0,500 2000,500 2000,0', { highway: 'motorway' }),
    ];

    expect(await findDistance(map, 'drive', '-100,0 2100,0')).toBe(3200);
  });
});

describe('access', () => {
  const SHORTCUT_METERS = 600;
  const DETOUR_METERS = 1800;

  test.each<[TravelProfile, Tags]>([
    ['walk', { highway: 'steps' }],
    ['walk', { oneway: '-1' }],
    ['walk', { access: 'no', foot: 'yes' }],
    ['bike', { highway: 'cycleway' }],
    ['bike', { oneway: '-1', 'oneway:bicycle': 'no' }],
    ['drive', { oneway: 'yes' }],
    ['drive', { access: 'destination' }],
  ])('%s uses a way with %j', async (profile, tags) => {
    expect(await findDistance(createShortcutMap(tags), profile, '-100,0 500,0')).toBe(
      SHORTCUT_METERS,
    );
  });

  test.each<[TravelProfile, Tags]>([
    ['walk', { highway: 'motorway' }],
    ['walk', { highway: 'trunk', motorroad: 'yes' }],
    ['walk', { foot: 'no' }],
    ['walk', { access: 'private' }],
    ['wheelchair', { highway: 'steps' }],
    ['wheelchair', { highway: 'path', wheelchair: 'no' }],
    ['bike', { highway: 'steps' }],
    ['bike', { highway: 'motorway_link' }],
    ['drive', { oneway: '-1' }],
    ['drive', { highway: 'footway', access: 'yes' }],
    ['drive', { motor_vehicle: 'no' }],
  ])('%s avoids a way with %j', async (profile, tags) => {
    expect(await findDistance(createShortcutMap(tags), profile, '-100,0 500,0')).toBe(
      DETOUR_METERS,
    );
  });

  test('a cyclist pushes the bike along a footway at walking speed', async () => {
    const path = await findPath(
      [createStreet('0,0 130,0', { highway: 'footway' })],
      'bike',
      '0,0 130,0',
    );

    expect(path?.durationSeconds).toBeGreaterThanOrEqual(100);
  });

  test('a car drives around the block to a point behind it on a one-way street', async () => {
    const block = [createStreet('0,0 500,0 500,500 0,500 0,0', { oneway: 'yes' })];

    expect(await findDistance(block, 'drive', '300,0 200,0')).toBe(1900);
  });

  test('a wheelchair has no path to a way that only stairs lead to', async () => {
    const map = [
      createStreet('0,0 2000,0'),
      createStreet('0,0 0,100', { highway: 'steps' }),
      createStreet('0,100 0,200', { highway: 'footway' }),
    ];

    expect(await findPath(map, 'wheelchair', '500,0 0,200')).toBeUndefined();
  });
});

describe('barriers and snapping', () => {
  const river = createArea('-3000,40 3000,100', { natural: 'water' });
  const southBank = createStreet('0,-150 1000,-150');
  const northBank = createStreet('0,110 1000,110');
  const bridge = createStreet('1000,-150 1000,110', { bridge: 'yes' });

  test.each([
    { barrier: 'a river', feature: river },
    {
      barrier: 'a river drawn as a line',
      feature: createLine('-3000,70 3000,70', { waterway: 'river' }),
    },
    { barrier: 'a motorway', feature: createStreet('-3000,70 3000,70', { highway: 'motorway' }) },
  ])(
    'a walk crosses $barrier by the bridge, although the far street is nearer',
    async ({ feature }) => {
      const map = [feature, southBank, northBank, bridge];

      expect(await findDistance(map, 'walk', '0,30 0,110')).toBe(180 + 1000 + 260 + 1000);
    },
  );

  test('a point can snap beneath an elevated motorway', async () => {
    const viaduct = createStreet('-3000,70 3000,70', { highway: 'motorway', bridge: 'yes' });

    expect(await findDistance([viaduct, southBank, northBank, bridge], 'walk', '0,30 0,110')).toBe(
      80,
    );
  });

  test('a point beside a bridge does not snap onto it', async () => {
    const map = [river, southBank, northBank, bridge];

    expect(await findDistance(map, 'walk', '970,20 1000,110')).toBe(170 + 30 + 260);
  });

  test('two banks without a bridge have no path, not an estimate', async () => {
    expect(await findPath([river, southBank, northBank], 'drive', '0,-150 0,110')).toBeUndefined();
  });

  test('a target across the river is not within a short walk', async () => {
    const router = createStreetRouter(await createTestStreets(river, southBank, northBank, bridge));
    const stops = router.createTargetSet('walk', [toCoordinate(0, 110), toCoordinate(300, -150)]);

    const reachable = stops.listReachable(toCoordinate(0, -150), {
      direction: 'outbound',
      maxDurationSeconds: 460,
    });

    expect(reachable).toMatchObject([{ targetIndex: 1, distanceMeters: 300 }]);
  });

  test('a point does not snap to a disconnected fragment', async () => {
    const map = [createStreet('0,0 2000,0'), createStreet('0,100 50,100')];

    expect(await findDistance(map, 'walk', '20,95 520,0')).toBe(595);
  });

  test('a car does not snap to a one-way street that has no way out', async () => {
    const map = [createStreet('0,0 2000,0'), createStreet('0,0 0,100 200,100', { oneway: 'yes' })];

    expect(await findDistance(map, 'drive', '200,95 700,0')).toBe(595);
  });

  test('a car snaps to an ordinary street even from the edge of a motorway', async () => {
    const map = [
      createStreet('0,0 2000,0'),
      createStreet('0,0 0,150 2000,150 2000,0', { highway: 'motorway' }),
    ];

    expect(await findDistance(map, 'drive', '500,148 900,0')).toBe(548);
  });

  test('an estimated walk does not cross a known river', async () => {
    expect(await findPath([river, southBank], 'walk', '0,-150 0,700')).toBeUndefined();
  });

  test('an estimated drive from outside the street data can cross a river', async () => {
    expect(await findPath([river, southBank], 'drive', '0,9000 0,-150')).toMatchObject({
      estimated: true,
    });
  });
});

describe('estimates', () => {
  test('without street data, a path is the straight line times the detour factor', async () => {
    expect(await findPath([], 'walk', '0,0 0,1000')).toMatchObject({
      distanceMeters: 1300,
      estimated: true,
      coordinates: [toCoordinate(0, 0), toCoordinate(0, 1000)],
    });
  });

  test('without street data, only the targets within the duration are listed', () => {
    const stops = createStreetRouter(undefined).createTargetSet('walk', [
      toCoordinate(0, 700),
      toCoordinate(0, 500),
    ]);

    const reachable = stops.listReachable(toCoordinate(0, 0), {
      direction: 'inbound',
      maxDurationSeconds: 600,
    });

    expect(reachable).toMatchObject([{ targetIndex: 1, estimated: true }]);
  });

  test('a trip with one end outside the street data is estimated', async () => {
    const path = await findPath([createStreet('0,0 500,0')], 'walk', '0,0 0,1000');

    expect(path).toMatchObject({ distanceMeters: 1300, estimated: true });
  });
});
