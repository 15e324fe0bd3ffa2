import type { Feed } from '../gtfs/feed.ts';
import type { StreetRouter } from '../streets/router.ts';
import type { Planner } from './types.ts';

export function createPlanner(_inputs: { feeds: Feed[]; streetRouter: StreetRouter }): Planner {
  return {
    setLots: () => {},
    planTrip: () => ({ plan: { options: [], reason: 'noSchedule', nextDepartAt: null } }),
    listLotRoutes: () => new Map(),
    listLotDepartures: () => [],
    listServedStops: () => [],
  };
}
