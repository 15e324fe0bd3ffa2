import { describe, expect, test } from 'vitest';

import { createTestPlanner } from '../testing/createTestPlanner.ts';

describe('default transfers', () => {
  test('need 2 min of slack', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'tight: B 08:11, C 08:20', 'safe: B 08:12, C 08:25'],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > safe B 08:12 C 08:25',
    ]);
  });

  test('walk at most 600 m', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'far: B+500 08:25, C 08:35', 'near: B-420 08:30, C 08:40'],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > walk 7 min > near B-420 08:30 C 08:40',
    ]);
  });

  test('number at most four', async () => {
    const planner = await createTestPlanner({
      trips: [...'ABCDEF'].map((stop, i) => `t${i}: ${stop} 08:${i}0, ${'BCDEFG'[i]} 08:${i}5`),
    });

    expect(planner.getPlan('A', 'F', '08:00').options).toMatchObject([{ transfers: 4 }]);
    expect(planner.getPlan('A', 'G', '08:00').options).toEqual([]);
  });
});

describe('transfers.txt', () => {
  const trips = ['red: A 08:00, B 08:10', 'blue: B 08:15, C 08:25', 'green: B 08:25, C 08:35'];
  const viaBlue = ['red A 08:00 B 08:10 > blue B 08:15 C 08:25'];
  const viaGreen = ['red A 08:00 B 08:10 > green B 08:25 C 08:35'];
  const atB = { from_stop_id: 'B', to_stop_id: 'B' };
  const createPlanner = (...rules: Record<string, string | number>[]) =>
    createTestPlanner({
      trips,
      stops: { B: { parent_station: 'B+1' }, 'B+1': { location_type: 1 } },
      files: { 'transfers.txt': rules },
    });

  test('applies a minimum time', async () => {
    const planner = await createPlanner({ ...atB, transfer_type: 2, min_transfer_time: 600 });

    expect(planner.departAt('A', 'C', '08:00')).toEqual(viaGreen);
  });

  test('applies a prohibition', async () => {
    const planner = await createPlanner({ ...atB, transfer_type: 3 });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([]);
  });

  test("applies a station's rule to its stops", async () => {
    const station = { from_stop_id: 'B+1', to_stop_id: 'B+1' };
    const planner = await createPlanner({ ...station, transfer_type: 2, min_transfer_time: 600 });

    expect(planner.arriveBy('A', 'C', '09:00')).toEqual(viaGreen);
  });

  test('limits a rule to its routes', async () => {
    const routes = { from_route_id: 'red', to_route_id: 'blue' };
    const planner = await createPlanner({ ...atB, ...routes, transfer_type: 3 });

    expect(planner.departAt('A', 'C', '08:00')).toEqual(viaGreen);
  });

  test('lets a rule for two trips override the rule for the stop', async () => {
    const planner = await createPlanner(
      { ...atB, transfer_type: 3 },
      { ...atB, from_trip_id: 'red', to_trip_id: 'blue', transfer_type: 0 },
    );

    expect(planner.arriveBy('A', 'C', '09:00')).toEqual(viaBlue);
  });

  test('needs no slack at a timed transfer', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'blue: B 08:10, C 08:20'],
      files: { 'transfers.txt': [{ ...atB, transfer_type: 1 }] },
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > blue B 08:10 C 08:20',
    ]);
  });

  test('allows a declared transfer beyond the default walk', async () => {
    const rule = {
      from_stop_id: 'B',
      to_stop_id: 'B+900',
      transfer_type: 2,
      min_transfer_time: 900,
    };
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'blue: B+900 08:30, C 08:40'],
      files: { 'transfers.txt': [rule] },
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > walk 15 min > blue B+900 08:30 C 08:40',
    ]);
  });
});

describe('in-seat transfers', () => {
  const blockTrips = ['red block_id=7: A 08:00, B 08:10', 'blue block_id=7: B 08:10, C 08:20'];
  const stayOnBoard = ['red A 08:00 B 08:10 > stay on blue B 08:10 C 08:20'];
  const tripPair = { from_trip_id: 'red', to_trip_id: 'blue' };

  test('join consecutive trips of a block, without slack, in both directions', async () => {
    const planner = await createTestPlanner({ trips: blockTrips });

    expect(planner.departAt('A', 'C', '08:00')).toEqual(stayOnBoard);
    expect(planner.arriveBy('A', 'C', '08:30')).toEqual(stayOnBoard);
  });

  test('say "Stay on board" and count no transfer', async () => {
    const planner = await createTestPlanner({ trips: blockTrips });

    const [{ transfers, steps }] = planner.getPlan('A', 'C', '08:00').options;

    expect(transfers).toBe(0);
    expect(steps[1].instruction).toMatch(/^Stay on board/);
  });

  test('continue through more trips than the transfer limit allows rides', async () => {
    const stopTimes = [...'ABCDEFGHIJKLM'].map((stop, index) => `${stop} 08:${10 + 4 * index}`);
    const trips = stopTimes
      .slice(1)
      .map((stopTime, index) => `t${index} block_id=7: ${stopTimes[index]}, ${stopTime}`);
    const planner = await createTestPlanner({ trips });

    const { options } = planner.getPlan('A', 'M', '08:00');

    expect(options).toMatchObject([{ transfers: 0, durationMin: 48 }]);
  });

  test('do not span a layover of more than 15 min', async () => {
    const planner = await createTestPlanner({
      trips: [blockTrips[0], 'blue block_id=7: B 08:26, C 08:36'],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > blue B 08:26 C 08:36',
    ]);
  });

  test('do not pass through a layover at which the next trip has no pickup', async () => {
    const planner = await createTestPlanner({
      trips: [blockTrips[0], 'blue block_id=7: B 08:10 pickup_type=1, C 08:20'],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([]);
  });

  test('come from transfer_type 4', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'blue: B 08:10, C 08:20'],
      files: { 'transfers.txt': [{ ...tripPair, transfer_type: 4 }] },
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual(stayOnBoard);
  });

  test('are forbidden by transfer_type 5', async () => {
    const planner = await createTestPlanner({
      trips: blockTrips,
      files: { 'transfers.txt': [{ ...tripPair, transfer_type: 5 }] },
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([]);
  });

  test('are found on a later trip than the first that the rider can catch', async () => {
    const planner = await createTestPlanner({
      trips: [
        'feeder: A 07:30, B 07:50',
        'short: B 08:00, C 08:10',
        'through block_id=7: B 08:20, C 08:30',
        'onward block_id=7: C 08:30, D 08:40',
      ],
    });

    expect(planner.departAt('A', 'D', '07:30')).toEqual([
      'feeder A 07:30 B 07:50 > through B 08:20 C 08:30 > stay on onward C 08:30 D 08:40',
    ]);
  });
});
