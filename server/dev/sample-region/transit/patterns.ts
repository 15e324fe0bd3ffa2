import {
  createSpline,
  getClamped,
  getHeading,
  listCumulativeMeters,
  listPairs,
  type Point,
} from '../geometry.ts';
import type { StreetNetwork } from '../map/StreetNetwork.ts';
import { BusRouter } from './BusRouter.ts';
import { ROUTE_PLANS, type RoutePlan, type Waypoint } from './routePlans.ts';
import { StopCatalog, type Stop } from './StopCatalog.ts';

/** One direction of a route. */
export interface Pattern {
  id: string;
  route: RoutePlan;
  directionId: number;
  shape: Point[];
  visits: { stop: Stop; elapsedSeconds: number }[];
}

type Itinerary = Pick<Pattern, 'shape' | 'visits'>;

const BUS_DWELL_SECONDS = 20;
const RAIL_DWELL_SECONDS = 60;
const RAIL_METERS_PER_SECOND = 16;

export function createPatterns(network: StreetNetwork): { patterns: Pattern[]; stops: Stop[] } {
  const router = new BusRouter(network.ways);
  const busWaypoints = ROUTE_PLANS.filter((route) => route.kind !== 'rail').flatMap(
    (route) => route.waypoints,
  );
  const catalog = new StopCatalog(network, busWaypoints);

  function createBusItinerary(waypoints: Waypoint[], isExpress: boolean): Itinerary {
    const junctions = waypoints.map((waypoint) => network.getJunction(waypoint.intersection));
    const path = listPairs(junctions).flatMap(([from, to]) => router.getPath(from, to, isExpress));
    const shape = [getClamped(junctions, 0), ...path.map((edge) => edge.end)];
    const visits: Pattern['visits'] = [];
    let elapsedSeconds = 0;
    shape.forEach((point, index) => {
      const { way, start, end, seconds } = getClamped(path, index);
      const mayStop = !isExpress || junctions.includes(point);
      const stop = mayStop && catalog.findBusStop(point, way.name, getHeading(start, end));
      if (stop) {
        visits.push({ stop, elapsedSeconds });
        elapsedSeconds += BUS_DWELL_SECONDS;
      }
      elapsedSeconds += seconds;
    });
    return { shape, visits };
  }

  function createRailItinerary(stations: Waypoint[], directionId: number): Itinerary {
    const platforms = stations.map(({ name, intersection }) =>
      catalog.getPlatform(
        name ?? intersection.join(' & '),
        network.getJunction(intersection),
        directionId,
      ),
    );
    const shape = createSpline(platforms.map((platform) => platform.point));
    const cumulativeMeters = listCumulativeMeters(shape);
    const visits = platforms.map((stop, index) => {
      const meters = getClamped(cumulativeMeters, shape.indexOf(stop.point));
      return { stop, elapsedSeconds: meters / RAIL_METERS_PER_SECOND + index * RAIL_DWELL_SECONDS };
    });
    return { shape, visits };
  }

  const patterns = ROUTE_PLANS.flatMap((route) =>
    [route.waypoints, [...route.waypoints].reverse()].map((waypoints, directionId) => ({
      id: `${route.shortName}-${directionId}`,
      route,
      directionId,
      ...(route.kind === 'rail'
        ? createRailItinerary(waypoints, directionId)
        : createBusItinerary(waypoints, route.kind === 'express')),
    })),
  );
  return { patterns, stops: catalog.listStops() };
}
