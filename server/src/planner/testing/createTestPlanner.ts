import { Temporal } from 'temporal-polyfill';

import { createStreetRouter } from '../../streets/createStreetRouter.ts';
import type { StreetData } from '../../streets/streetData.ts';
import { createPlanner } from '../createPlanner.ts';
import type { PlannerLot, TripPlan, TripQuery } from '../types.ts';
import {
  createTestFeed,
  locatePlace,
  TEST_TIME_ZONE,
  type TestTimetable,
} from './createTestFeed.ts';
import { formatOption } from './formatOption.ts';

/** A Wednesday. */
const TEST_DATE = '2026-06-10';

interface TestRegion {
  /** Each key is the lot's id and its place. */
  lots?: Record<string, Partial<PlannerLot>>;
  streets?: StreetData;
}

type QueryOptions = Partial<TripQuery>;

/** `time` is `08:00` on `TEST_DATE`, or `2026-11-01T01:30` with an optional offset. */
export function toEpochMs(time: string): number {
  const dateTime = time.includes('T') ? time : `${TEST_DATE}T${time}`;
  return Temporal.ZonedDateTime.from(`${dateTime}[${TEST_TIME_ZONE}]`).epochMilliseconds;
}

export function toInstant(time: string): string {
  return new Date(toEpochMs(time)).toISOString();
}

/** Several timetables are several feeds, oldest import first. */
export async function createTestPlanner(
  timetables: TestTimetable | TestTimetable[],
  { lots = {}, streets }: TestRegion = {},
) {
  const feeds = await Promise.all([timetables].flat().map(createTestFeed));
  const planner = createPlanner({ feeds, streetRouter: createStreetRouter(streets) });
  const defaults = { active: true, bikeRacks: false, bikeLockers: false, closures: [] };
  planner.setLots(
    Object.entries(lots).map(([id, lot]) => {
      return { id, name: `Lot ${id}`, ...locatePlace(id), ...defaults, ...lot };
    }),
  );

  function getResult(from: string, to: string, time: string, options?: QueryOptions) {
    return planner.planTrip({
      from: locatePlace(from),
      to: locatePlace(to),
      mode: 'depart',
      timeMs: toEpochMs(time),
      nowMs: Date.parse('2025-01-01T00:00:00Z'),
      access: 'walk',
      wheelchair: false,
      ...options,
    });
  }

  function getPlan(...query: Parameters<typeof getResult>): TripPlan {
    const result = getResult(...query);
    if ('invalidFields' in result) throw new Error(JSON.stringify(result.invalidFields));
    return result.plan;
  }

  return {
    ...planner,
    getResult,
    getPlan,
    departAt: (from: string, to: string, time: string, options?: QueryOptions) =>
      getPlan(from, to, time, options).options.map(formatOption),
    arriveBy: (from: string, to: string, time: string, options?: QueryOptions) =>
      getPlan(from, to, time, { mode: 'arrive', ...options }).options.map(formatOption),
  };
}
