import type { Feed } from '../gtfs/feed.ts';
import type { StreetRouter } from '../streets/router.ts';
import { createRiderContexts } from './context.ts';
import { createLotIndex } from './lots/lotIndex.ts';
import { listLotDepartures, listLotRoutes, listServedStops } from './lots/lotService.ts';
import { buildNetwork } from './network/network.ts';
import { planTrip } from './planTrip.ts';
import type { Planner } from './types.ts';

export interface PlannerInputs {
  /** Oldest import first. A service date uses the last feed that covers it. */
  feeds: Feed[];
  streetRouter: StreetRouter;
}

export function createPlanner({ feeds, streetRouter }: PlannerInputs): Planner {
  const network = buildNetwork(feeds);
  const getRiderContext = createRiderContexts(network, streetRouter);
  let lotIndex = createLotIndex([], streetRouter);
  const getContext = (wheelchair: boolean) => ({ ...getRiderContext(wheelchair), lotIndex });

  return {
    setLots(lots) {
      lotIndex = createLotIndex(lots, streetRouter);
    },
    planTrip: (query) => planTrip(getContext(query.wheelchair), query),
    listLotRoutes: (nowMs) => listLotRoutes(getContext(false), Math.floor(nowMs / 1000)),
    listLotDepartures(lotId, nowMs) {
      const lot = lotIndex.findLot(lotId);
      return lot ? listLotDepartures(getContext(false), lot, Math.floor(nowMs / 1000)) : [];
    },
    listServedStops: () => listServedStops(network),
  };
}
