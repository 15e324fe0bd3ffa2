import { MICRODEGREES_PER_DEGREE } from '../../gtfs/feed.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import { getOrInsert, memoize } from '../../lib/collections.ts';
import type { StopNode } from '../network/nodes.ts';
import type { RideLeg } from '../itineraries/itinerary.ts';
import { getLine } from '../timetable/timetable.ts';
import { matchStops } from './matchStops.ts';

/** Maps a stop sequence and a shape index to the result of `matchStops`. */
const getMatchCache = memoize<Int32Array, Map<number, Int32Array>>(() => new Map());

/** Returns the trip's shape between the ride's stops, or the stops if the trip has no shape. */
export function getRideLine(nodes: StopNode[], ride: RideLeg): Coordinate[] {
  const line = getLine(ride.timetable, ride.run);
  const { feed, trip } = ride.timetable.runTrips[ride.run];
  const { shapeIndex } = trip;
  const { offsets, lats, lngs } = feed.shapes;
  const listStops = () => Array.from(line.nodes, (node) => nodes[node].stop);
  if (shapeIndex === undefined || offsets[shapeIndex + 1] - offsets[shapeIndex] < 2) {
    return listStops().slice(ride.boardPosition, ride.alightPosition + 1);
  }

  const points = getOrInsert(getMatchCache(line.nodes), shapeIndex, () =>
    matchStops(feed.shapes, shapeIndex, listStops()),
  );
  const coordinates: Coordinate[] = [ride.from];
  for (let point = points[ride.boardPosition] + 1; point <= points[ride.alightPosition]; point++) {
    coordinates.push({
      lat: lats[point] / MICRODEGREES_PER_DEGREE,
      lng: lngs[point] / MICRODEGREES_PER_DEGREE,
    });
  }
  coordinates.push(ride.to);
  return coordinates;
}
