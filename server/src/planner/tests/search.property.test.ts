import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createStreetRouter } from '../../streets/createStreetRouter.ts';
import { createRiderContexts } from '../context.ts';
import { searchItineraries } from '../itineraries/searchItineraries.ts';
import { createEndLinks, toEndPoint } from '../itineraries/tripEnds.ts';
import { HOUR_SECONDS, MINUTE_SECONDS } from '../limits.ts';
import { buildNetwork } from '../network/network.ts';
import { createTestFeed, locatePlace, type TestTimetable } from '../testing/createTestFeed.ts';
import { createTestPlanner, toEpochMs } from '../testing/createTestPlanner.ts';
import {
  listParetoOptimal,
  type PlainTimetable,
  type PlainTrip,
  searchExhaustively,
} from '../testing/searchExhaustively.ts';

const PARAMETERS = { seed: 20260610, numRuns: 200 };
const [FROM, TO] = ['A', 'E'];
/** Stops that share a letter are a walk of just under 1 min apart. */
const STOPS = ['A', 'B', 'B+59', 'C', 'C+59', 'E'];
const HOUR_START = toEpochMs('08:00') / 1000;

const mostlyTrue = fc.integer({ min: 0, max: 9 }).map((value) => value < 9);
const stopArbitrary = fc.constantFrom(...STOPS);
const routeArbitrary = fc.array(
  fc.record({ stop: stopArbitrary, canBoard: mostlyTrue, canAlight: mostlyTrue }),
  { minLength: 2, maxLength: 4 },
);
/** Every trip ends within 20 min of 08:00, so the search's detour limit never applies. */
const scheduleArbitrary = fc.record({
  routeIndex: fc.nat(),
  startTime: fc.integer({ min: 0, max: 13 }),
  hopMinutes: fc.array(fc.integer({ min: 1, max: 2 }), { minLength: 3, maxLength: 3 }),
  blockId: fc.constantFrom(undefined, 'x', 'y', 'z'),
});
const tripIdArbitrary = fc.constantFrom(undefined, 't0', 't1', 't2', 't3');

const timetableArbitrary = fc
  .record({
    routes: fc.array(routeArbitrary, { minLength: 5, maxLength: 9 }),
    schedules: fc.uniqueArray(scheduleArbitrary, {
      minLength: 16,
      maxLength: 26,
      selector: ({ blockId, startTime, routeIndex }) => `${blockId ?? routeIndex} ${startTime}`,
    }),
    prohibitions: fc.array(
      fc.record({ stop: stopArbitrary, fromTripId: tripIdArbitrary, toTripId: tripIdArbitrary }),
      { maxLength: 3 },
    ),
  })
  .map(({ routes, schedules, prohibitions }): PlainTimetable => {
    const trips = schedules.map(({ routeIndex, startTime, hopMinutes, blockId }, index) => ({
      id: `t${index}`,
      blockId,
      stopTimes: routes[routeIndex % routes.length].map((visit, position) => ({
        ...visit,
        time: hopMinutes.slice(0, position).reduce((sum, minutes) => sum + minutes, startTime),
      })),
    }));
    const findWalkMinutes = (from: string, to: string) =>
      from[0] === to[0] ? Number(from !== to) : undefined;
    return { trips, prohibitions, findWalkMinutes };
  });

function formatTrip({ id, blockId = '', stopTimes }: PlainTrip): string {
  const visits = stopTimes.map(({ stop, time, canBoard, canAlight }) => {
    const restrictions = `pickup_type=${Number(!canBoard)} drop_off_type=${Number(!canAlight)}`;
    return `${stop} 08:${String(time).padStart(2, '0')} ${restrictions}`;
  });
  return `${id} block_id=${blockId}: ${visits.join(', ')}`;
}

function toTestTimetable({ trips, prohibitions }: PlainTimetable): TestTimetable {
  const rules = prohibitions.map(({ stop, fromTripId = '', toTripId = '' }) => ({
    from_stop_id: stop,
    to_stop_id: stop,
    from_trip_id: fromTripId,
    to_trip_id: toTripId,
    transfer_type: 3,
  }));
  return {
    trips: trips.map(formatTrip),
    stops: Object.fromEntries(STOPS.map((stop) => [stop, {}])),
    files: { 'transfers.txt': rules },
  };
}

function toMinutes(epochSeconds: number): number {
  return (epochSeconds - HOUR_START) / MINUTE_SECONDS;
}

async function searchHour(timetable: PlainTimetable, mode: 'depart' | 'arrive') {
  const network = buildNetwork([await createTestFeed(toTestTimetable(timetable))]);
  const context = createRiderContexts(network, createStreetRouter(undefined))(false);
  const [access, egress] = [FROM, TO].map(locatePlace).map((point) => {
    return createEndLinks(context.walking.listWalks(point, 'outbound', 1), toEndPoint(point));
  });
  const itineraries = searchItineraries(
    context,
    { access, egress },
    {
      mode,
      time: mode === 'depart' ? HOUR_START : HOUR_START + HOUR_SECONDS,
      firstStartOffset: 0,
      lastStartOffset: HOUR_SECONDS,
      maxEndOffset: HOUR_SECONDS,
    },
  );
  return itineraries.map(({ departTime, arriveTime, boardingCount }) => ({
    departTime: toMinutes(departTime),
    arriveTime: toMinutes(arriveTime),
    rideCount: boardingCount,
  }));
}

describe.each(['depart', 'arrive'] as const)('on random timetables, mode=%s', (mode) => {
  test('the search finds the same Pareto set as an exhaustive search', async () => {
    const property = fc.asyncProperty(timetableArbitrary, async (timetable) => {
      const expected = listParetoOptimal(searchExhaustively(timetable, FROM, TO));

      expect(listParetoOptimal(await searchHour(timetable, mode))).toEqual(expected);
    });

    await fc.assert(property, PARAMETERS);
  });

  test('the options include the best time of an exhaustive search', async () => {
    const getBest = (times: { departTime: number; arriveTime: number }[]) =>
      Math.min(...times.map((time) => (mode === 'depart' ? time.arriveTime : -time.departTime)));
    const property = fc.asyncProperty(timetableArbitrary, async (timetable) => {
      const planner = await createTestPlanner(toTestTimetable(timetable));

      const { options } = planner.getPlan(FROM, TO, mode === 'depart' ? '08:00' : '09:00', {
        mode,
      });

      const times = options.map(({ departAt, arriveAt }) => ({
        departTime: toMinutes(Date.parse(departAt) / 1000),
        arriveTime: toMinutes(Date.parse(arriveAt) / 1000),
      }));
      expect(getBest(times)).toBe(getBest(searchExhaustively(timetable, FROM, TO)));
    });

    await fc.assert(property, PARAMETERS);
  });
});
