import { MICRODEGREES_PER_DEGREE, type Shapes } from '../../gtfs/feed.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import { getLongitudeScale } from '../../streets/geometry.ts';

/** A stop's fit to each segment of a shape. Lengths are in microdegrees of latitude. */
interface SegmentFits {
  /** From the segment's start to the point that is nearest to the stop. */
  alongLengths: Float64Array;
  /** The least sum of squared distances of this stop, on the segment, and of all earlier stops. */
  totals: Float64Array;
  /** The previous stop's segment in that sum. */
  previousSegments: Int32Array;
}

function createFits(segmentCount: number): SegmentFits {
  return {
    alongLengths: new Float64Array(segmentCount),
    totals: new Float64Array(segmentCount),
    previousSegments: new Int32Array(segmentCount),
  };
}

function fitStop(shapes: Shapes, firstPoint: number, stop: Coordinate, previous: SegmentFits) {
  const { lats, lngs } = shapes;
  const lngScale = getLongitudeScale(stop.lat);
  const fits = createFits(previous.totals.length);
  let earlierTotal = Infinity;
  let earlierSegment = 0;
  for (let segment = 0; segment < fits.totals.length; segment++) {
    const point = firstPoint + segment;
    const x = (stop.lng * MICRODEGREES_PER_DEGREE - lngs[point]) * lngScale;
    const y = stop.lat * MICRODEGREES_PER_DEGREE - lats[point];
    const deltaX = (lngs[point + 1] - lngs[point]) * lngScale;
    const deltaY = lats[point + 1] - lats[point];
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const projection = length === 0 ? 0 : (x * deltaX + y * deltaY) / length;
    const along = Math.min(Math.max(projection, 0), length);
    const squaredDistance = x * x + y * y - along * (2 * projection - along);

    // Sharing a segment with the previous stop costs the distance by which the two are out of order.
    const backwardLength = Math.max(previous.alongLengths[segment] - along, 0);
    const sharedTotal = previous.totals[segment] + backwardLength * backwardLength;
    fits.alongLengths[segment] = along;
    fits.totals[segment] = squaredDistance + Math.min(earlierTotal, sharedTotal);
    fits.previousSegments[segment] = sharedTotal < earlierTotal ? segment : earlierSegment;
    if (previous.totals[segment] < earlierTotal) {
      earlierTotal = previous.totals[segment];
      earlierSegment = segment;
    }
  }
  return fits;
}

/**
 * Returns, for each stop, the index of the shape point that starts the stop's segment. The nearest
 * segment alone is wrong where a shape passes a stop twice, so this function minimizes the total
 * squared distance over all assignments that keep the stops in order.
 */
export function matchStops(shapes: Shapes, shapeIndex: number, stops: Coordinate[]): Int32Array {
  const firstPoint = shapes.offsets[shapeIndex];
  let fits = createFits(shapes.offsets[shapeIndex + 1] - firstPoint - 1);
  const previousSegments = stops.map((stop) => {
    fits = fitStop(shapes, firstPoint, stop, fits);
    return fits.previousSegments;
  });

  const points = new Int32Array(stops.length);
  let segment = fits.totals.indexOf(fits.totals.reduce((least, total) => Math.min(least, total)));
  for (let position = stops.length - 1; position >= 0; position--) {
    points[position] = firstPoint + segment;
    segment = previousSegments[position][segment];
  }
  return points;
}
