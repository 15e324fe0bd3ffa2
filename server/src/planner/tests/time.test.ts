import { describe, expect, test } from 'vitest';

import { createCalendarRow } from '../testing/createTestFeed.ts';
import { createTestPlanner, toEpochMs, toInstant } from '../testing/createTestPlanner.ts';

describe('service past midnight', () => {
  const files = { 'calendar.txt': [createCalendarRow('daily', '0100000', '20260101', '20261231')] };

  test("finds Tuesday's 24:45 trip at 00:30 on Wednesday", async () => {
    const planner = await createTestPlanner({ trips: ['owl: A 24:45, B 25:05'], files });

    expect(planner.departAt('A', 'B', '00:30')).toEqual(['owl A 00:45 B 01:05']);
  });

  test("looks back as far as the feed's largest time", async () => {
    const planner = await createTestPlanner({ trips: ['rail: A 20:00, B 85:00, C 86:00'], files });

    expect(planner.departAt('B', 'C', '2026-06-12T12:30')).toEqual(['rail B 13:00 C 14:00']);
  });

  test("continues a 23:50 query into tomorrow's service", async () => {
    const planner = await createTestPlanner({ trips: ['early: A 00:20, B 00:40'], files });

    expect(planner.departAt('A', 'B', '2026-06-08T23:50')).toEqual(['early A 00:20 B 00:40']);
  });

  test("continues an arrive-by query into yesterday's service", async () => {
    const planner = await createTestPlanner({ trips: ['late: A 23:20, B 23:40'], files });

    expect(planner.arriveBy('A', 'B', '00:10')).toEqual(['late A 23:20 B 23:40']);
  });
});

describe('daylight saving', () => {
  const trips = ['00', '01', '02', '03', '07'].map(
    (hour) => `t${hour}: A ${hour}:45, B ${hour}:55`,
  );

  // The service day starts at 23:00 on the evening before in spring, and at 01:00 in autumn.
  test.each([
    ['2026-03-08T00:30-05:00', 't01', '2026-03-08T00:45-05:00'],
    ['2026-03-08T01:30-05:00', 't02', '2026-03-08T01:45-05:00'],
    ['2026-03-08T03:30-04:00', 't03', '2026-03-08T03:45-04:00'],
    ['2026-03-08T07:30-04:00', 't07', '2026-03-08T07:45-04:00'],
    ['2026-11-01T00:30-04:00', 't00', '2026-11-01T01:45-04:00'],
    ['2026-11-01T01:30-04:00', 't00', '2026-11-01T01:45-04:00'],
    ['2026-11-01T01:30-05:00', 't01', '2026-11-01T01:45-05:00'],
    ['2026-11-01T02:30-05:00', 't02', '2026-11-01T02:45-05:00'],
    ['2026-11-01T07:30-05:00', 't07', '2026-11-01T07:45-05:00'],
  ])('counts from noon minus 12 h: at %s trip %s leaves at %s', async (time, tripId, departAt) => {
    const planner = await createTestPlanner({ trips });

    const [{ steps }] = planner.getPlan('A', 'B', time).options;

    expect(steps).toMatchObject([{ departAt: toInstant(departAt), transit: { tripId } }]);
  });
});

describe('calendars', () => {
  const trips = [
    'weekday service_id=weekdays: A 08:00, B 08:20',
    'sunday service_id=sundays: A 08:30, B 08:50',
  ];

  test('applies holiday exceptions', async () => {
    const files = {
      'calendar.txt': [
        createCalendarRow('weekdays', '1111100', '20260101', '20261231'),
        createCalendarRow('sundays', '0000001', '20260101', '20261231'),
      ],
      'calendar_dates.txt': [
        { service_id: 'weekdays', date: '20261126', exception_type: 2 },
        { service_id: 'sundays', date: '20261126', exception_type: 1 },
      ],
    };
    const planner = await createTestPlanner({ trips, files });

    expect(planner.departAt('A', 'B', '2026-11-26T07:50')).toEqual(['sunday A 08:30 B 08:50']);
  });

  test('plans on a feed that has calendar_dates.txt only', async () => {
    const files = {
      'calendar.txt': [],
      'calendar_dates.txt': [
        { service_id: 'weekdays', date: '20260610', exception_type: 1 },
        { service_id: 'sundays', date: '20260614', exception_type: 1 },
      ],
    };
    const planner = await createTestPlanner({ trips, files });

    expect(planner.departAt('A', 'B', '07:50')).toEqual(['weekday A 08:00 B 08:20']);
  });
});

describe('arrive by', () => {
  const trips = ['t1: A 07:00, B 07:30', 't2: A 07:30, B 08:00', 't3: A 07:31, B 08:01'];

  test('offers the latest departure first, and nothing that arrives late', async () => {
    const planner = await createTestPlanner({ trips });

    expect(planner.arriveBy('A', 'B', '08:00')).toEqual([
      't2 A 07:30 B 08:00',
      't1 A 07:00 B 07:30',
    ]);
  });

  test('offers nothing that departs in the past', async () => {
    const planner = await createTestPlanner({ trips });

    expect(planner.arriveBy('A', 'B', '08:00', { nowMs: toEpochMs('07:01') })).toEqual([
      't2 A 07:30 B 08:00',
    ]);
  });

  test('offers no walk that would have had to start in the past', async () => {
    const planner = await createTestPlanner({ trips });

    expect(planner.arriveBy('A', 'A+600', '08:00', { nowMs: toEpochMs('07:55') })).toEqual([]);
  });
});

describe('choice of feed', () => {
  const createTimetable = (trip: string, weekdays: string, start: string, end: string) => ({
    trips: [trip],
    files: { 'calendar.txt': [createCalendarRow('daily', weekdays, start, end)] },
  });
  const summer = createTimetable('summer: A 24:10, B 24:30', '1111111', '20260601', '20261017');
  const autumn = createTimetable('autumn: A 00:40, B 01:00', '0000001', '20261018', '20270123');

  test("keeps today's trips when next month's feed is imported", async () => {
    const planner = await createTestPlanner([summer, autumn]);

    expect(planner.departAt('A', 'B', '2026-10-11T00:00')).toEqual(['summer A 00:10 B 00:30']);
  });

  test('hands over by service date, although both feeds use one service id', async () => {
    const planner = await createTestPlanner([summer, autumn]);

    expect(planner.departAt('A', 'B', '2026-10-18T00:00')).toEqual([
      'summer A 00:10 B 00:30',
      'autumn A 00:40 B 01:00',
    ]);
  });

  test('prefers the later import where two feeds overlap', async () => {
    const revised = createTimetable('revised: A 24:15, B 24:35', '1111111', '20260605', '20260630');
    const planner = await createTestPlanner([summer, revised]);

    expect(planner.departAt('A', 'B', '00:00')).toEqual(['revised A 00:15 B 00:35']);
  });

  test('reports an expired feed', async () => {
    const planner = await createTestPlanner(summer);

    expect(planner.getPlan('A', 'B', '2026-10-20T08:00')).toMatchObject({
      options: [],
      reason: 'scheduleExpired',
    });
  });

  test('reports a date before the first feed, with its first departure', async () => {
    const planner = await createTestPlanner(autumn);

    expect(planner.getPlan('A', 'B', '2026-10-16T08:00')).toMatchObject({
      reason: 'noSchedule',
      nextDepartAt: toInstant('2026-10-18T00:40'),
    });
  });

  test('reports that no feed is imported', async () => {
    const planner = await createTestPlanner([]);

    expect(planner.getPlan('A', 'B', '08:00').reason).toBe('noSchedule');
  });
});
