import type { Feed } from '../../gtfs/feed.ts';
import { createPlanner } from '../../planner/createPlanner.ts';
import type { TripQuery } from '../../planner/types.ts';
import { createStreetRouter } from '../../streets/createStreetRouter.ts';
import type { StreetData } from '../../streets/streetData.ts';
import type { RegionLot } from './indexTask.ts';
import { readSharedValue, type SharedValue, shareValue } from './sharedValue.ts';

export interface TripSources {
  feeds: SharedValue<Feed>[];
  streets?: SharedValue<StreetData>;
}

export function buildTripIndex({ feeds, streets }: TripSources) {
  const planner = createPlanner({
    feeds: feeds.map((feed) => readSharedValue(feed)),
    streetRouter: createStreetRouter(streets && readSharedValue(streets)),
  });
  return {
    setLots: (lots: RegionLot[]) => planner.setLots(lots),
    queries: {
      planTrip: (query: TripQuery) => planner.planTrip(query),
      listLotRoutes: (nowMs: number) => planner.listLotRoutes(nowMs),
      listLotDepartures: (lotId: string, nowMs: number) => planner.listLotDepartures(lotId, nowMs),
      shareServedStops: () => shareValue(planner.listServedStops()),
    },
  };
}

export type TripQueries = ReturnType<typeof buildTripIndex>['queries'];
