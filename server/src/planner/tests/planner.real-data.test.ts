import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { randomInt, randomLcg } from 'd3-random';
import { beforeAll, describe, expect, test } from 'vitest';

import type { Feed } from '../../gtfs/feed.ts';
import { readFeed } from '../../gtfs/readFeed.ts';
import { createStreetRouter } from '../../streets/createStreetRouter.ts';
import { readStreets } from '../../streets/readStreets.ts';
import { createPlanner } from '../createPlanner.ts';
import { listPlanFaults } from '../testing/listPlanFaults.ts';
import { findServiceDay } from '../timetable/serviceDays.ts';
import type { Planner, TripPlan, TripQuery } from '../types.ts';

const QUERY_COUNT = 60;
const BASE_QUERY = { mode: 'depart', nowMs: 0, access: 'walk', wheelchair: false } as const;

function readData(path: string): Promise<Buffer> {
  return readFile(join(process.env.REAL_DATA_DIRECTORY!, path));
}

async function loadPlanner(feedPaths: string[], streetsPath?: string) {
  const feeds = await Promise.all(
    feedPaths.map(async (path) => readFeed(await readData(path), path)),
  );
  const streets = streetsPath
    ? await readStreets(await readData(streetsPath), streetsPath)
    : undefined;
  return { feeds, planner: createPlanner({ feeds, streetRouter: createStreetRouter(streets) }) };
}

function getPlan(planner: Planner, query: TripQuery): TripPlan {
  const result = planner.planTrip(query);
  if ('invalidFields' in result) throw new Error(JSON.stringify(result.invalidFields));
  return result.plan;
}

/** Returns random rides from the feed's own rows, each as two queries that it answers. */
function listRideQueries(feed: Feed, date: string) {
  const { startTime, isServiceActive } = findServiceDay([feed], date)!;
  const { stopIndexes, arrivalTimes, departureTimes, restrictions } = feed.stopTimes;
  const trips = feed.trips.filter((trip) => isServiceActive[trip.serviceIndex]);
  const getTripIndex = randomInt.source(randomLcg(1))(trips.length);
  return Array.from({ length: QUERY_COUNT }, () => trips[getTripIndex()]).flatMap((trip) => {
    const first = trip.firstStopTimeIndex;
    const last = first + Math.ceil(trip.stopTimeCount / 2);
    if (trip.stopTimeCount < 4 || restrictions[first] === 1 || restrictions[last] !== 0) return [];

    const tripStart = trip.frequencies?.[0].startTime ?? departureTimes[first];
    const departMs = (startTime + tripStart) * 1000;
    const arriveMs = departMs + (arrivalTimes[last] - departureTimes[first]) * 1000;
    const ends = { from: feed.stops[stopIndexes[first]], to: feed.stops[stopIndexes[last]] };
    const queries: TripQuery[] = [
      { ...BASE_QUERY, ...ends, mode: 'depart', timeMs: departMs },
      { ...BASE_QUERY, ...ends, mode: 'arrive', timeMs: arriveMs },
    ];
    return queries.map((query) => ({ query, departMs, arriveMs }));
  });
}

test.each([
  ['richmond/gtfs.zip', '2026-10-28', 'richmond/streets.osm.pbf'],
  ['richmond/gtfs.zip', '2026-11-01', undefined],
  ['richmond/gtfs.zip', '2026-11-26', undefined],
  ['portland/gtfs.zip', '2009-09-23', 'portland/streets.osm.pbf'],
  ['gtfs/grtc_2026-07-12.zip', '2026-07-22', undefined],
  ['gtfs/wmata.zip', '2018-04-25', undefined],
  ['gtfs/sao_paulo_sptrans.zip', '2019-05-08', undefined],
  ['gtfs/barta.zip', '2021-05-05', undefined],
  ['gtfs/amtrak.zip', '2022-01-12', undefined],
  ['gtfs/kanawha_valley.zip', '2023-02-22', undefined],
])(
  '%s on %s: plans are valid and no slower than a direct ride',
  async (path, date, streetsPath) => {
    const { feeds, planner } = await loadPlanner([path], streetsPath);
    const rides = listRideQueries(feeds[0], date);
    expect(rides.length).toBeGreaterThan(QUERY_COUNT / 2);

    for (const { query, departMs, arriveMs } of rides) {
      const plan = getPlan(planner, query);

      const matchesRide = plan.options.some(
        ({ departAt, arriveAt }) =>
          Date.parse(departAt) >= departMs && Date.parse(arriveAt) <= arriveMs,
      );
      expect(listPlanFaults(feeds[0], query, plan), JSON.stringify(query)).toEqual([]);
      expect(matchesRide, JSON.stringify(query)).toBe(true);
    }
  },
);

describe('a commute in Richmond', () => {
  const home = { lat: 37.648, lng: -77.595 };
  const office = { lat: 37.5407, lng: -77.433 };
  const lot = { id: 'west', name: 'West', lat: 37.639, lng: -77.5733 };
  let richmond: Awaited<ReturnType<typeof loadPlanner>>;

  beforeAll(async () => {
    const feedPaths = ['gtfs/grtc_2026-07-12.zip', 'richmond/gtfs.zip'];
    richmond = await loadPlanner(feedPaths, 'richmond/streets.osm.pbf');
    richmond.planner.setLots([
      { ...lot, active: true, bikeRacks: null, bikeLockers: null, closures: [] },
    ]);
  });

  function planCommute(time: string, options: Partial<TripQuery>): TripPlan {
    const query = { ...BASE_QUERY, from: home, to: office, timeMs: Date.parse(time), ...options };
    return getPlan(richmond.planner, query);
  }

  test('parks and rides in the morning', () => {
    const [option] = planCommute('2026-10-28T06:45:00-04:00', { access: 'drive' }).options;

    expect(option).toMatchObject({
      modes: ['drive', 'park', 'walk', 'bus'],
      hasAfternoonReturn: true,
    });
  });

  test('returns through the same lot in the afternoon', () => {
    const returnTrip = { from: office, to: home, returnLotId: lot.id };

    const [{ steps }] = planCommute('2026-10-28T16:00:00-04:00', returnTrip).options;

    expect(steps.at(-1)).toMatchObject({ mode: 'drive', from: { lotId: lot.id } });
  });

  test.each([
    ['2026-10-17', 0],
    ['2026-10-18', 1],
  ])('on %s rides the trips of feed %i', (date, feedIndex) => {
    const query = {
      ...BASE_QUERY,
      from: home,
      to: office,
      timeMs: Date.parse(`${date}T16:00:00Z`),
    };

    const plan = getPlan(richmond.planner, query);

    expect(plan.options).not.toEqual([]);
    expect(listPlanFaults(richmond.feeds[feedIndex], query, plan)).toEqual([]);
  });
});
