import type { Feed, Route } from '../../gtfs/feed.ts';
import { getDistanceMeters } from '../../lib/coordinate.ts';
import { getOrInsert, memoize } from '../../lib/collections.ts';
import { DAY_SECONDS } from '../limits.ts';
import type { Network } from '../network/network.ts';
import { canBoard } from '../network/patterns.ts';
import { toInstant } from '../steps/instants.ts';
import { findFeed, getDate } from '../timetable/serviceDays.ts';
import { findEarliestRun, getDepartureTime } from '../timetable/timetable.ts';
import type { LotDeparture, LotRoute, PlannerLot, ServedStop } from '../types.ts';
import type { LotContext } from './lotLinks.ts';

const MAX_DEPARTURE_COUNT = 6;
/** A trip that stays this close to the lot is arriving there, not departing. */
const MIN_RIDE_METERS = 1000;
const routeNameCollator = new Intl.Collator('en', { numeric: true });

/** Maps each feed to the routes that pick up at each node. */
const getBoardingRoutes = memoize((network: Network) => {
  const routesByFeed = new Map<Feed, Map<number, Set<Route>>>();
  for (const pattern of network.patterns) {
    const { feed, trips, nodes } = pattern;
    const routesByNode = getOrInsert(routesByFeed, feed, () => new Map<number, Set<Route>>());
    for (const route of new Set(trips.map(({ trip }) => feed.routes[trip.routeIndex]))) {
      nodes.forEach((node, position) => {
        if (canBoard(pattern, position))
          getOrInsert(routesByNode, node, () => new Set()).add(route);
      });
    }
  }
  return routesByFeed;
});

function toLotRoute({ name, color, mode }: Route): LotRoute {
  return { name, color, mode };
}

/** Returns one route per name, in the order of a timetable's index: 2, 10, 10A. */
function listDistinctRoutes(routes: Route[]): Route[] {
  const routesByName = new Map(routes.map((route) => [route.name, route]));
  return [...routesByName.values()].sort((first, second) =>
    routeNameCollator.compare(first.name, second.name),
  );
}

/** Without a feed for the date, the newest feed says best which routes serve a lot. */
export function listLotRoutes(context: LotContext, now: number): Map<string, LotRoute[]> {
  const { network, lotIndex, walking } = context;
  const feed = findFeed(network.feeds, getDate(now, network.timeZone)) ?? network.feeds.at(-1);
  const routesByNode = feed && getBoardingRoutes(network).get(feed);
  return new Map(
    lotIndex.lots.map((lot) => {
      const walks = lotIndex.listWalks(walking, lot);
      const routes = walks.flatMap(({ node }) => [...(routesByNode?.get(node) ?? [])]);
      return [lot.id, listDistinctRoutes(routes).map(toLotRoute)];
    }),
  );
}

/** Returns the runs from `startTime` in the timetable of `dayTime`, each at its nearest stop. */
function listDepartures(context: LotContext, lot: PlannerLot, startTime: number, dayTime: number) {
  const timetable = context.getTimetable(dayTime);
  const { nodes } = context.network;
  const { offsets, lineIndexes, positions } = timetable.boardings;
  const walks = context.lotIndex
    .listWalks(context.walking, lot)
    .toSorted((first, second) => first.walkSeconds - second.walkSeconds);

  const departuresByRun = new Map<number, { run: number; node: number; time: number }>();
  for (const { node } of walks) {
    for (let index = offsets[node]; index < offsets[node + 1]; index++) {
      const line = timetable.lines[lineIndexes[index]];
      const position = positions[index];
      const leavesArea = line.nodes
        .subarray(position + 1)
        .some((laterNode) => getDistanceMeters(lot, nodes[laterNode].stop) > MIN_RIDE_METERS);
      if (!leavesArea) continue;

      const firstTime = startTime - timetable.epochSeconds;
      const firstRun = findEarliestRun(timetable, line, position, firstTime, line.endRun);
      for (let run = firstRun; run < line.endRun; run++) {
        const time = timetable.epochSeconds + getDepartureTime(timetable, line, run, position);
        getOrInsert(departuresByRun, run, () => ({ run, node, time }));
      }
    }
  }
  return [...departuresByRun.values()]
    .sort((first, second) => first.time - second.time)
    .map(({ run, node, time }) => ({ ...timetable.runTrips[run], node, time }));
}

/** Returns the next departures within 24 hours. */
export function listLotDepartures(context: LotContext, lot: PlannerLot, now: number) {
  const today = listDepartures(context, lot, now, now);
  const startOfRest = (today.at(-1)?.time ?? now - 1) + 1;
  const rest =
    today.length < MAX_DEPARTURE_COUNT
      ? listDepartures(context, lot, startOfRest, now + DAY_SECONDS)
      : [];
  return [...today, ...rest]
    .filter(({ time }) => time <= now + DAY_SECONDS)
    .slice(0, MAX_DEPARTURE_COUNT)
    .map(({ feed, trip, node, time }): LotDeparture => ({
      route: toLotRoute(feed.routes[trip.routeIndex]),
      headsign: trip.headsign,
      stopName: context.network.nodes[node].stop.name,
      departAt: toInstant(time),
    }));
}

/** Returns each stop once, as the newest feed that serves it defines it. */
export function listServedStops(network: Network): ServedStop[] {
  const stopsById = new Map<string, { node: number; routes: Route[] }>();
  for (const { feed, trips, nodes } of network.patterns) {
    const routes = [...new Set(trips.map(({ trip }) => feed.routes[trip.routeIndex]))];
    for (const node of nodes) {
      const { id } = network.nodes[node].stop;
      stopsById.set(id, { node, routes: [...(stopsById.get(id)?.routes ?? []), ...routes] });
    }
  }
  return [...stopsById.values()].map(({ node, routes }) => {
    const { name, lat, lng } = network.nodes[node].stop;
    const routeNames = listDistinctRoutes(routes).map((route) => route.name);
    return { name, lat, lng, mode: routes[0].mode, routeNames };
  });
}
