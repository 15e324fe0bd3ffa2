import type { Shapes } from '../../gtfs/feed.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import { getOrInsert, memoize } from '../collections.ts';
import type { StopNode } from '../network/nodes.ts';
import type { RideLeg } from '../itineraries/itinerary.ts';
import { getLine } from '../timetable/timetable.ts';

const MICRODEGREES_PER_DEGREE = 1e6;

/** Maps a stop sequence and a shape index to the result of `matchStops`. */
const getMatchCache = memoize<Int32Array, Map<number, Int32Array>>(() => new Map());

/** Returns the squared distance from (0, 0) to the segment that starts at (x, y). */
function getSquaredDistance(x: number, y: number, deltaX: number, deltaY: number): number {
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(x * deltaX + y * deltaY) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  return (x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2;
}

/**
 * Returns, for each stop, the index of the shape point that starts the stop's segment. The nearest
 * segment alone is wrong where a shape passes a stop twice, so this function minimizes the total
 * squared distance over all assignments that keep the stops in order.
 */
function matchStops({ offsets, lats, lngs }: Shapes, shapeIndex: number, stops: Coordinate[]) {
  const firstPoint = offsets[shapeIndex];
  const segmentCount = offsets[shapeIndex + 1] - firstPoint - 1;
  // After each stop, entry s holds the least total with that stop on segment s or an earlier one.
  const totals = new Float64Array(segmentCount);
  const choices = stops.map((stop) => {
    const lngScale = Math.cos((stop.lat * Math.PI) / 180);
    const bestSegments = new Int32Array(segmentCount);
    let bestTotal = Infinity;
    let bestSegment = 0;
    for (let segment = 0; segment < segmentCount; segment++) {
      const point = firstPoint + segment;
      const total =
        totals[segment] +
        getSquaredDistance(
          (lngs[point] - stop.lng * MICRODEGREES_PER_DEGREE) * lngScale,
          lats[point] - stop.lat * MICRODEGREES_PER_DEGREE,
          (lngs[point + 1] - lngs[point]) * lngScale,
          lats[point + 1] - lats[point],
        );
      if (total < bestTotal) {
        bestTotal = total;
        bestSegment = segment;
      }
      totals[segment] = bestTotal;
      bestSegments[segment] = bestSegment;
    }
    return bestSegments;
  });

  const points = new Int32Array(stops.length);
  let segment = segmentCount - 1;
  for (let position = stops.length - 1; position >= 0; position--) {
    segment = choices[position][segment];
    points[position] = firstPoint + segment;
  }
  return points;
}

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
