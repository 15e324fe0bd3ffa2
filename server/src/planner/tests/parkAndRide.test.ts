import { describe, expect, test } from 'vitest';

import { createTestPlanner, toEpochMs, toInstant } from '../testing/createTestPlanner.ts';

// The rider lives at A and works at F. Without streets, driving 5 km takes 8 min and cycling 24.
const trips = [
  'in: B 07:30, F 08:00',
  'back1: F 17:15, B 17:45',
  'back2: F 18:15, B 18:45',
  'other: F 17:10, C 17:25',
];
const drive = { access: 'drive' } as const;
const closures = [{ startDate: '2026-06-10', endDate: '2026-06-10' }];

describe('access=drive', () => {
  test('drives, parks once, walks to the stop and rides, in both directions', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { 'B+120': {} } });

    const expected = ['drive 8 min > park B+120 > walk 2 min > in B 07:30 F 08:00'];
    expect(planner.departAt('A', 'F', '07:00', drive)).toEqual(expected);
    expect(planner.arriveBy('A', 'F', '08:30', drive)).toEqual(expected);
  });

  test('parks for 5 min at the named lot', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { B: {} } });

    const [{ steps }] = planner.getPlan('A', 'F', '07:00', drive).options;

    const lot = { name: 'Lot B', lotId: 'B' };
    expect(steps[1]).toMatchObject({ mode: 'park', durationMin: 5, from: lot, to: lot });
  });

  test('offers another lot whose trip is slightly slower', async () => {
    const planner = await createTestPlanner(
      { trips: ['red: B 07:30, F 08:00', 'blue: B+3000 07:30, F 08:05'] },
      { lots: { B: {}, 'B+3000': {} } },
    );

    expect(planner.departAt('A', 'F', '07:00', drive)).toEqual([
      'drive 8 min > park B > red B 07:30 F 08:00',
      'drive 10 min > park B+3000 > blue B+3000 07:30 F 08:05',
    ]);
  });

  test.each([
    ['closed on the date', 'A', { B: { closures } }],
    ['inactive', 'A', { B: { active: false } }],
    ['more than a 500 m walk from the stop', 'A', { 'B+450': {} }],
    ['less than a 500 m drive away', 'B+300', { B: {} }],
  ])('avoids a lot that is %s', async (_, from, lots) => {
    const planner = await createTestPlanner({ trips }, { lots });

    expect(planner.departAt(from, 'F', '07:00', drive)).toEqual([]);
  });

  test('uses a lot again on the day after its closure', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { B: { closures } } });

    const { nextDepartAt } = planner.getPlan('A', 'F', '07:00', drive);

    expect(nextDepartAt).toBe(toInstant('2026-06-11T07:16:40'));
  });

  describe('with a lot beyond 75% of the direct drive', () => {
    const timetable = { trips: ['red: E 08:00, F 08:10'] };

    test('avoids the lot', async () => {
      const planner = await createTestPlanner(timetable, { lots: { E: {} } });

      expect(planner.getPlan('A', 'F', '07:00', drive).reason).toBe('noService');
    });

    test('parks there if the rider chose it', async () => {
      const planner = await createTestPlanner(timetable, { lots: { E: {} } });

      expect(planner.departAt('A', 'F', '07:00', { ...drive, lotId: 'E' })).toEqual([
        'drive 33 min > park E > red E 08:00 F 08:10',
      ]);
    });
  });

  test.each([
    [true, trips],
    [false, ['in: B 07:30, F 08:00', 'back: F 09:00, B 09:30']],
  ])('sets hasAfternoonReturn to %s on a morning option', async (hasAfternoonReturn, lines) => {
    const planner = await createTestPlanner({ trips: lines }, { lots: { B: {} } });

    expect(planner.getPlan('A', 'F', '07:00', drive).options).toMatchObject([
      { hasAfternoonReturn },
    ]);
  });

  test.each([
    [true, '07:00'],
    [false, '11:00'],
  ])(
    'sets isParkAndRideAvailable to %s when transit alone finds nothing at %s',
    async (expected, time) => {
      const planner = await createTestPlanner({ trips }, { lots: { B: {} } });

      expect(planner.getPlan('A', 'F', time).isParkAndRideAvailable).toBe(expected);
    },
  );
});

describe('access=bike', () => {
  test.each([{ bikeRacks: true }, { bikeLockers: true }])('parks at a lot with %o', async (lot) => {
    const planner = await createTestPlanner({ trips }, { lots: { B: lot } });

    expect(planner.departAt('A', 'F', '06:45', { access: 'bike' })).toEqual([
      'bike 24 min > park B > in B 07:30 F 08:00',
    ]);
  });

  test('avoids a lot whose bike parking is unknown', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { B: { bikeRacks: null } } });

    expect(planner.departAt('A', 'F', '06:45', { access: 'bike' })).toEqual([]);
  });
});

describe('returnLotId', () => {
  const returnToB = { returnLotId: 'B' };

  test('rides to that very lot and drives home', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { B: {}, C: {} } });

    expect(planner.departAt('F', 'A', '17:00', returnToB)).toEqual([
      'back1 F 17:15 B 17:45 > drive 8 min',
      'back2 F 18:15 B 18:45 > drive 8 min',
    ]);
  });

  test('cycles home with access=bike', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { B: {} } });

    expect(planner.arriveBy('F', 'A', '18:30', { ...returnToB, access: 'bike' })).toEqual([
      'back1 F 17:15 B 17:45 > bike 24 min',
    ]);
  });

  test('returns to a lot that has since closed', async () => {
    const planner = await createTestPlanner(
      { trips },
      { lots: { B: { active: false, closures } } },
    );

    expect(planner.departAt('F', 'A', '18:00', returnToB)).toEqual([
      'back2 F 18:15 B 18:45 > drive 8 min',
    ]);
  });

  test('walks to a lot that is near', async () => {
    const planner = await createTestPlanner({ trips }, { lots: { B: {} } });

    expect(planner.departAt('B+600', 'A', '12:00', returnToB)).toEqual([
      'walk 10 min > drive 8 min',
    ]);
  });

  test.each(['17:00', '21:00'])("gives the day's last trip back at %s", async (time) => {
    const planner = await createTestPlanner({ trips }, { lots: { B: {} } });

    expect(planner.getPlan('F', 'A', time, returnToB).lastReturnAt).toBe(toInstant('18:15'));
  });
});

test.each([
  [{ lotId: 'X' }, { lotId: 'No active lot has the id "X"' }],
  [{ lotId: 'C' }, { lotId: 'The lot "Lot C" is closed on that date' }],
  [{ lotId: 'D' }, { lotId: 'The lot "Lot D" has no transit stop within a 500 m walk' }],
  [{ lotId: 'B', access: 'bike' }, { lotId: 'The lot "Lot B" has no bike racks or lockers' }],
  [{ lotId: 'B', returnLotId: 'B' }, { lotId: 'Cannot be combined with returnLotId' }],
  [{ returnLotId: 'X' }, { returnLotId: 'No lot has the id "X"' }],
] as const)('refuses %o', async (options, invalidFields) => {
  const planner = await createTestPlanner({ trips }, { lots: { B: {}, C: { closures }, D: {} } });

  expect(planner.getResult('A', 'F', '07:00', options)).toEqual({ invalidFields });
});

describe('service at a lot', () => {
  const timetable = {
    trips: [
      '10: B+200 08:00, B 08:01, F 08:30',
      '2: B+200 07:00, F 07:30',
      'ending: F 07:30, B 08:05, B+600 08:08',
      'distant: B+900 08:10, F 08:40',
      'dropOff: A 08:00, B 08:10 pickup_type=1, F 08:40',
    ],
  };

  test('lists the routes that pick up within a 500 m walk, in numeric order', async () => {
    const planner = await createTestPlanner(timetable, { lots: { B: {} } });

    const routes = planner.listLotRoutes(toEpochMs('07:30')).get('B');

    expect(routes?.map((route) => route.name)).toEqual(['2', '10', 'ending']);
  });

  test('lists each departing trip of the next 24 h once, at the nearest stop', async () => {
    const planner = await createTestPlanner(timetable, { lots: { B: {} } });

    expect(planner.listLotDepartures('B', toEpochMs('07:30'))).toMatchObject([
      { route: { name: '10' }, stopName: 'Stop B', departAt: toInstant('08:01') },
      { route: { name: '2' }, stopName: 'Stop B+200', departAt: toInstant('2026-06-11T07:00') },
    ]);
  });

  test('lists each served stop with its routes', async () => {
    const planner = await createTestPlanner(timetable);

    const stop = planner.listServedStops().find(({ name }) => name === 'Stop B+200');

    expect(stop).toMatchObject({ mode: 'bus', routeNames: ['2', '10'] });
  });
});
