import { LRUCache } from 'lru-cache';

import type { CalendarDate } from '../lib/calendar.ts';
import type { StreetRouter } from '../streets/router.ts';
import { createLazy } from '../lib/collections.ts';
import type { Network } from './network/network.ts';
import { buildTimetable } from './timetable/buildTimetable.ts';
import { getDate } from './timetable/serviceDays.ts';
import type { DateTimetable } from './timetable/timetable.ts';
import { createWalking, type Walking } from './walking.ts';

const CACHED_TIMETABLE_COUNT = 8;

/** The schedule and the streets as one kind of rider can use them. */
export interface RiderContext {
  network: Network;
  streetRouter: StreetRouter;
  walking: Walking;
  /** Returns the timetable for searches from an instant. */
  getTimetable(epochSeconds: number): DateTimetable;
}

function createRiderContext(
  network: Network,
  streetRouter: StreetRouter,
  wheelchair: boolean,
): RiderContext {
  const walking = createWalking(network.nodes, streetRouter, wheelchair);
  const timetables = new LRUCache<CalendarDate, DateTimetable>({
    max: CACHED_TIMETABLE_COUNT,
    memoMethod: (date) =>
      buildTimetable(network, { date, transfers: walking.transfers, wheelchair }),
  });
  return {
    network,
    streetRouter,
    walking,
    getTimetable(epochSeconds) {
      return timetables.memo(getDate(epochSeconds, network.timeZone));
    },
  };
}

/** The wheelchair context needs its own transfers, which are computed on first use. */
export function createRiderContexts(network: Network, streetRouter: StreetRouter) {
  const standardContext = createRiderContext(network, streetRouter, false);
  const getWheelchairContext = createLazy(() => createRiderContext(network, streetRouter, true));
  return (wheelchair: boolean) => (wheelchair ? getWheelchairContext() : standardContext);
}
