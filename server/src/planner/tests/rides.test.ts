import polylineCodec from '@googlemaps/polyline-codec';
import { describe, expect, test } from 'vitest';

import { locatePlace } from '../testing/createTestFeed.ts';
import { createTestPlanner, toInstant } from '../testing/createTestPlanner.ts';

describe('stop times', () => {
  const slowTrip = 'slow: A 08:00, B 08:30, C 09:00, D 09:30';

  test('does not board where pickup_type is 1', async () => {
    const planner = await createTestPlanner({
      trips: ['fast: A 08:20, B 08:35 pickup_type=1, C 08:45', slowTrip],
    });

    expect(planner.departAt('B', 'C', '08:00')).toEqual(['slow B 08:30 C 09:00']);
  });

  test('does not alight where drop_off_type is 1', async () => {
    const planner = await createTestPlanner({
      trips: ['fast: A 08:10, B 08:20 drop_off_type=1, C 08:30', slowTrip],
    });

    expect(planner.arriveBy('A', 'B', '08:40')).toEqual(['slow A 08:00 B 08:30']);
  });

  test('boards at a stop whose time is blank', async () => {
    const planner = await createTestPlanner({ trips: ['red: A 08:00, B, C 08:20'] });

    expect(planner.departAt('B', 'C', '08:00')).toEqual(['red B 08:10 C 08:20']);
  });

  test('lists the stops between boarding and alighting', async () => {
    const planner = await createTestPlanner({ trips: [slowTrip] });

    const [{ steps }] = planner.getPlan('A', 'C', '08:00').options;

    expect(steps[0].transit?.stops).toMatchObject([
      { name: 'Stop B', arriveAt: toInstant('08:30') },
    ]);
  });

  test('finds an express that overtakes a local on the same stops', async () => {
    const planner = await createTestPlanner({
      trips: ['local: A 08:00, B 08:20, C 08:50', 'express: A 08:05, B 08:15, C 08:25'],
    });

    expect(planner.departAt('A', 'C', '07:55')).toEqual(['express A 08:05 C 08:25']);
  });

  test('rides a loop to its second visit of a stop', async () => {
    const planner = await createTestPlanner({
      trips: ['loop: A 08:00, B 08:10, C 08:20, A 08:40'],
    });

    expect(planner.departAt('C', 'A', '08:00')).toEqual(['loop C 08:20 A 08:40']);
  });

  test('boards a loop at its last visit of a stop', async () => {
    const planner = await createTestPlanner({
      trips: ['loop: B 08:00, A 08:10, B 08:20, C 08:30'],
    });

    expect(planner.departAt('B', 'C', '07:55')).toEqual(['loop B 08:20 C 08:30']);
  });
});

describe('frequencies', () => {
  const createTimetable = (exactTimes: number) => ({
    trips: ['metro: A 00:00, B 00:12'],
    files: {
      'frequencies.txt': [
        { trip_id: 'metro', start_time: '08:00:00', end_time: '08:40:00', headway_secs: 1200 },
        { trip_id: 'metro', start_time: '08:45:00', end_time: '09:00:00', headway_secs: 1800 },
      ].map((row) => ({ ...row, exact_times: exactTimes })),
    },
  });

  test('expands each period from its own start_time', async () => {
    const planner = await createTestPlanner(createTimetable(1));

    expect(planner.departAt('A', 'B', '08:01')).toEqual([
      'metro A 08:20 B 08:32',
      'metro A 08:45 B 08:57',
    ]);
  });

  test('gives the headway if times are not exact', async () => {
    const planner = await createTestPlanner(createTimetable(0));

    const [{ steps }] = planner.getPlan('A', 'B', '08:01').options;

    expect(steps[0].transit?.headwayMinutes).toBe(20);
    expect(steps[0].instruction).toContain('about every 20 min');
  });

  test('gives no headway if times are exact', async () => {
    const planner = await createTestPlanner(createTimetable(1));

    const [{ steps }] = planner.getPlan('A', 'B', '08:01').options;

    expect(steps[0].transit?.headwayMinutes).toBeUndefined();
  });
});

describe("a ride's line", () => {
  const encodePlaces = (places: string[]) => polylineCodec.encode(places.map(locatePlace));
  const createShape = (places: string[]) => ({
    'shapes.txt': places.map(locatePlace).map(({ lat, lng }, index) => {
      return { shape_id: 's', shape_pt_lat: lat, shape_pt_lon: lng, shape_pt_sequence: index };
    }),
  });

  test('follows the shape, cut at its stops', async () => {
    const planner = await createTestPlanner({
      trips: ['red shape_id=s: A 08:00, B 08:10, D 08:20, E 08:30'],
      files: createShape(['A', 'B-90', 'B+900', 'D+900', 'D-90', 'E']),
    });

    const [{ steps }] = planner.getPlan('B', 'D', '08:00').options;

    expect(steps[0].polyline).toBe(encodePlaces(['B', 'B+900', 'D+900', 'D']));
  });

  test('follows the right pass of a shape that runs out and back', async () => {
    const planner = await createTestPlanner({
      trips: ['red shape_id=s: A 08:00, B 08:10, D 08:30, C 08:40, A 09:00'],
      files: createShape(['A', 'D', 'E', 'D+20', 'B+20', 'A']),
    });

    const [{ steps }] = planner.getPlan('C', 'A', '08:00').options;

    expect(steps[0].polyline).toBe(encodePlaces(['C', 'B+20', 'A']));
  });

  test('joins the stops if the trip has no shape', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B+900 08:10, C 08:20, D 08:30'],
    });

    const [{ steps }] = planner.getPlan('A', 'C', '08:00').options;

    expect(steps[0].polyline).toBe(encodePlaces(['A', 'B+900', 'C']));
  });
});

test("a ride's instruction uses readable names", async () => {
  const planner = await createTestPlanner({
    trips: ['1: A 08:00, B 08:10'],
    stops: { B: { stop_name: 'BROAD + 9TH' } },
    files: {
      'trips.txt': [
        { trip_id: 1, route_id: 1, service_id: 'daily', trip_headsign: '1     DOWNTOWN STATION' },
      ],
    },
  });

  const [{ steps }] = planner.getPlan('A', 'B', '08:00').options;

  expect(steps[0].instruction).toBe('Take bus 1 toward Downtown Station and ride to Broad + 9th');
});

describe('wheelchair', () => {
  const wheelchair = { wheelchair: true };

  test('excludes an inaccessible trip and allows an unknown one', async () => {
    const planner = await createTestPlanner({
      trips: ['steps wheelchair_accessible=2: A 08:00, B 08:10', 'unknown: A 08:20, B 08:30'],
    });

    expect(planner.departAt('A', 'B', '07:55', wheelchair)).toEqual(['unknown A 08:20 B 08:30']);
  });

  test("rides through a stop that inherits its station's inaccessibility", async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10, B+300 08:12'],
      stops: { B: { parent_station: 'B+1' }, 'B+1': { location_type: 1, wheelchair_boarding: 2 } },
    });

    expect(planner.departAt('A', 'B', '07:55', wheelchair)).toEqual([
      'red A 08:00 B+300 08:12 > walk 5 min',
    ]);
  });

  test('does not transfer at an inaccessible stop', async () => {
    const planner = await createTestPlanner({
      trips: ['red: A 08:00, B 08:10', 'blue: B 08:20, C 08:30'],
      stops: { B: { wheelchair_boarding: 2 } },
    });

    expect(planner.departAt('A', 'C', '07:55', wheelchair)).toEqual([]);
  });
});
