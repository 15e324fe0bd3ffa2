import { describe, expect, test } from 'vitest';

import { createLine, createStreet, createTestStreets } from '../../streets/testing/testMap.ts';
import { createTestPlanner } from '../testing/createTestPlanner.ts';

// Positions are meters east and north of place A. Each bank has a street, at x=0 and at x=200.
const banks = [createStreet('0,-100 0,0 0,400'), createStreet('200,-100 200,0 200,400')];
const river = createLine('100,-2000 100,2000', { waterway: 'river' });

describe('across a river', () => {
  const createStreets = () =>
    createTestStreets(...banks, river, createStreet('0,400 200,400', { bridge: 'yes' }));

  test('the walk to the first stop takes the bridge', async () => {
    const timetable = { trips: ['red: A+200 08:30, B 08:40'] };
    const planner = await createTestPlanner(timetable, { streets: await createStreets() });

    expect(planner.departAt('A', 'B', '08:00')).toEqual(['walk 13 min > red A+200 08:30 B 08:40']);
  });

  test('the walk from the last stop takes the bridge', async () => {
    const timetable = { trips: ['red: B 08:30, A+200 08:40'] };
    const planner = await createTestPlanner(timetable, { streets: await createStreets() });

    expect(planner.departAt('B', 'A', '08:00')).toEqual(['red B 08:30 A+200 08:40 > walk 13 min']);
  });

  test('there is no transfer if the bridge is too far', async () => {
    const timetable = { trips: ['red: B 08:00, A 08:10', 'blue: A+200 08:40, C 09:00'] };
    const planner = await createTestPlanner(timetable, { streets: await createStreets() });

    expect(planner.departAt('B', 'C', '08:00')).toEqual([]);
  });
});

test('a wheelchair user goes around stairs', async () => {
  const streets = await createTestStreets(
    ...banks,
    createStreet('0,400 200,400'),
    createStreet('0,-100 200,-100', { highway: 'steps' }),
  );
  const planner = await createTestPlanner({ trips: ['red: A+200 08:30, B 08:40'] }, { streets });
  const getWalkMeters = (wheelchair: boolean) =>
    planner.getPlan('A', 'B', '08:00', { wheelchair }).options[0].steps[0].distanceMeters;

  expect(getWalkMeters(false)).toBeCloseTo(400, -1);
  expect(getWalkMeters(true)).toBeCloseTo(1000, -1);
});

test('only a walk outside the streets is marked as estimated', async () => {
  const streets = await createTestStreets(...banks, createStreet('0,400 200,400'));
  const planner = await createTestPlanner({ trips: ['red: A+200 08:30, B 08:40'] }, { streets });

  const [{ steps }] = planner.getPlan('A', 'B+300', '08:00').options;

  expect(steps.map((step) => step.estimated)).toEqual([false, false, true]);
});
