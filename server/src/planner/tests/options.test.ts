import { describe, expect, test } from 'vitest';

import { createCalendarRow } from '../testing/createTestFeed.ts';
import { createTestPlanner, toInstant } from '../testing/createTestPlanner.ts';

describe('the search window', () => {
  test('gives at most five options, by arrival time', async () => {
    const minutes = ['50', '40', '30', '20', '10', '00'];
    const planner = await createTestPlanner({
      trips: minutes.map((minute) => `t${minute}: A 08:${minute}, B 09:${minute}`),
    });

    const { options } = planner.getPlan('A', 'B', '08:00');

    expect(options.map(({ steps }) => steps[0].transit?.tripId).join()).toBe('t00,t10,t20,t30,t40');
  });

  test('widens to 3 h if service is infrequent', async () => {
    const planner = await createTestPlanner({
      trips: ['t1: A 08:10, B 08:30', 't2: A 10:50, B 11:10', 't3: A 11:10, B 11:30'],
    });

    expect(planner.departAt('A', 'B', '08:00')).toEqual([
      't1 A 08:10 B 08:30',
      't2 A 10:50 B 11:10',
    ]);
  });

  test('leaves the start as late as the first ride allows', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:30, B 08:50'] });

    const [{ departAt }] = planner.getPlan('A+299', 'B', '08:00').options;

    expect(departAt).toBe(toInstant('08:25:01'));
  });

  test('takes the last first ride that makes the connection', async () => {
    const planner = await createTestPlanner({
      trips: ['early: A 08:00, B 08:10', 'late: A 08:20, B 08:30', 'blue: B 08:40, C 08:50'],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'late A 08:20 B 08:30 > blue B 08:40 C 08:50',
    ]);
  });
});

describe('alternatives', () => {
  const fastTrips = ['red: A 08:00, B 08:10', 'blue: B 08:15, C 08:25'];
  const fastOption = 'red A 08:00 B 08:10 > blue B 08:15 C 08:25';

  test('include a slightly slower trip with fewer transfers', async () => {
    const planner = await createTestPlanner({ trips: [...fastTrips, 'direct: A 08:00, C 08:35'] });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([fastOption, 'direct A 08:00 C 08:35']);
  });

  test('exclude a long detour that saves one transfer', async () => {
    const planner = await createTestPlanner({ trips: [...fastTrips, 'direct: A 08:00, C 09:05'] });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([fastOption]);
  });

  test('include a slightly slower trip with less walking', async () => {
    const planner = await createTestPlanner({
      trips: ['far: A 08:00, B+900 08:10', 'near: A 08:00, B 08:30'],
    });

    expect(planner.departAt('A', 'B', '08:00')).toEqual([
      'far A 08:00 B+900 08:10 > walk 15 min',
      'near A 08:00 B 08:30',
    ]);
  });

  test('exclude the same rides from or to another stop', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A-600 08:20, A 08:22, A+600 08:24, B-600 08:40, B 08:42, B+600 08:44'],
    });

    expect(planner.departAt('A', 'B', '08:00')).toEqual(['red A 08:22 B 08:42']);
  });

  test('include a walk that is competitive', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:15, A+1200 08:18'] });

    expect(planner.departAt('A', 'A+1200', '08:00')).toEqual([
      'red A 08:15 A+1200 08:18',
      'walk 20 min',
    ]);
  });

  test('exclude a walk that is much slower than a ride', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:00, A+2000 08:05'] });

    expect(planner.departAt('A', 'A+2000', '08:00')).toEqual(['red A 08:00 A+2000 08:05']);
  });
});

describe('needless steps', () => {
  test('a one-stop ride is not offered where walking is as quick', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:05, A+240 08:09'] });

    expect(planner.departAt('A', 'A+240', '08:00')).toEqual(['walk 4 min']);
  });

  test('a one-stop ride does not bridge a walk that is just over the limit', async () => {
    const planner = await createTestPlanner({
      trips: [
        'red: A 08:00, B 08:10',
        'hop: B+300 08:18, B+360 08:19',
        'blue: B+660 08:30, C 08:40',
      ],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > walk 11 min > blue B+660 08:30 C 08:40',
    ]);
  });

  test('a rider does not leave a vehicle and board it again', async () => {
    const planner = await createTestPlanner({
      trips: ['loop: A 08:00, B 08:10, C 08:20, B+120 08:30, D 08:45'],
    });

    expect(planner.departAt('A', 'D', '08:00')).toEqual(['loop A 08:00 D 08:45']);
  });

  test('a transfer uses a shared stop, not a walk to an earlier one', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'blue: B+300 08:20, B 08:22, C 08:30'],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B 08:10 > blue B 08:22 C 08:30',
    ]);
  });

  test('a rider does not board early only to stay on board at a shared stop', async () => {
    const planner = await createTestPlanner({
      trips: [
        'red: A 08:00, B 08:10, B+900 08:14',
        'inbound block_id=7: B 08:15, B+900 08:19',
        'outbound block_id=7: B+900 08:25, C 08:40',
      ],
    });

    expect(planner.departAt('A', 'C', '08:00')).toEqual([
      'red A 08:00 B+900 08:14 > outbound B+900 08:25 C 08:40',
    ]);
  });

  test('a one-stop ride does not extend the last walk beyond its limit', async () => {
    const planner = await createTestPlanner({
      trips: [
        'red: A 08:00, B+1900 08:10',
        'hop: B+1600 08:18, B+1540 08:19',
        'slow: A 08:00, B 08:50',
      ],
    });

    expect(planner.departAt('A', 'B', '08:00')).toEqual(['slow A 08:00 B 08:50']);
  });

  test('no walk leads to a stop a few meters away', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:00, B 08:10'] });

    expect(planner.departAt('A+3', 'B+3', '08:00')).toEqual(['red A 08:00 B 08:10']);
  });
});

describe('with no option', () => {
  const weekdays = {
    'calendar.txt': [createCalendarRow('daily', '1111100', '20260101', '20261231')],
  };

  test('gives the next departure within three days', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:00, B 08:10'], files: weekdays });

    expect(planner.getPlan('A', 'B', '2026-06-12T20:00')).toMatchObject({
      options: [],
      reason: 'noService',
      nextDepartAt: toInstant('2026-06-15T08:00'),
    });
  });

  test('gives no next departure beyond three days', async () => {
    const files = {
      'calendar.txt': [createCalendarRow('daily', '1000000', '20260101', '20261231')],
    };
    const planner = await createTestPlanner({ trips: ['red: A 08:00, B 08:10'], files });

    expect(planner.getPlan('A', 'B', '20:00').nextDepartAt).toBeNull();
  });

  test('suggests the morning in place of a night at a transfer stop', async () => {
    const planner = await createTestPlanner({
      trips: [
        'last: A 23:30, B 23:50',
        'red: A 06:00, B 06:20',
        'b1: B 05:00, C 05:10',
        'b2: B 06:30, C 06:40',
      ],
    });

    expect(planner.getPlan('A', 'C', '23:00')).toMatchObject({
      options: [],
      nextDepartAt: toInstant('2026-06-11T06:00'),
    });
  });

  test('reports an end that is far from every stop', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:00, B 08:10'] });

    expect(planner.getPlan('A', 'D', '08:00')).toMatchObject({
      reason: 'outsideArea',
      nextDepartAt: null,
    });
  });
});
