import { getDistanceMeters, type Coordinate } from '../lib/coordinate.ts';

/** A rectangle in WGS 84 degrees, in GeoJSON's order. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** Point `i` has its longitude at index `2 * i` and its latitude at `2 * i + 1`. */
export type Polyline = Float64Array;

/** A position on a polyline: `fraction` of the way along the segment that starts at `pointIndex`. */
export interface Projection {
  coordinate: Coordinate;
  pointIndex: number;
  fraction: number;
  /** From the projected point to `coordinate`. */
  distanceMeters: number;
}

/** The length of one degree of latitude. */
export const METERS_PER_DEGREE = 111_195;

/** Returns the length of a degree of longitude relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getPointCount(line: Polyline): number {
  return line.length / 2;
}

export function getPoint(line: Polyline, pointIndex: number): Coordinate {
  return { lat: line[2 * pointIndex + 1], lng: line[2 * pointIndex] };
}

export function listPoints(line: Polyline): Coordinate[] {
  const points: Coordinate[] = [];
  for (let pointIndex = 0; pointIndex < getPointCount(line); pointIndex++) {
    points.push(getPoint(line, pointIndex));
  }
  return points;
}

/** Returns the length from the first point to the point at `endIndex`. */
export function getLengthMeters(line: Polyline, endIndex = getPointCount(line) - 1): number {
  let lengthMeters = 0;
  for (let pointIndex = 0; pointIndex < endIndex; pointIndex++) {
    lengthMeters += getDistanceMeters(getPoint(line, pointIndex), getPoint(line, pointIndex + 1));
  }
  return lengthMeters;
}

export function getBounds(line: Polyline): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < line.length; index += 2) {
    west = Math.min(west, line[index]);
    east = Math.max(east, line[index]);
    south = Math.min(south, line[index + 1]);
    north = Math.max(north, line[index + 1]);
  }
  return [west, south, east, north];
}

export function getBoundsAround({ lat, lng }: Coordinate, radiusMeters: number): BoundingBox {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = latRadius / getLongitudeScale(lat);
  return [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Returns the position on `line` that is nearest to `point`. */
export function projectPoint(line: Polyline, point: Coordinate): Projection {
  const scale = getLongitudeScale(point.lat);
  let nearest = { pointIndex: 0, fraction: 0, squaredDistance: Infinity };
  for (let index = 0; index + 2 < line.length; index += 2) {
    const startX = (line[index] - point.lng) * scale;
    const startY = line[index + 1] - point.lat;
    const deltaX = (line[index + 2] - line[index]) * scale;
    const deltaY = line[index + 3] - line[index + 1];
    const squaredLength = deltaX ** 2 + deltaY ** 2;
    const along = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
    const fraction = Math.min(Math.max(along, 0), 1);
    const squaredDistance = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
    if (squaredDistance < nearest.squaredDistance) {
      nearest = { pointIndex: index / 2, fraction, squaredDistance };
    }
  }
  const { pointIndex, fraction, squaredDistance } = nearest;
  return {
    coordinate: interpolateCoordinate(
      getPoint(line, pointIndex),
      getPoint(line, pointIndex + 1),
      fraction,
    ),
    pointIndex,
    fraction,
    distanceMeters: Math.sqrt(squaredDistance) * METERS_PER_DEGREE,
  };
}

function isLeftOf(point: Coordinate, start: Coordinate, end: Coordinate): boolean {
  return (
    (end.lng - start.lng) * (point.lat - start.lat) >
    (end.lat - start.lat) * (point.lng - start.lng)
  );
}

/** Returns how often the segment between `from` and `to` crosses `line`. */
export function countCrossings(line: Polyline, from: Coordinate, to: Coordinate): number {
  let crossingCount = 0;
  for (let pointIndex = 0; pointIndex + 1 < getPointCount(line); pointIndex++) {
    const start = getPoint(line, pointIndex);
    const end = getPoint(line, pointIndex + 1);
    if (
      isLeftOf(start, from, to) !== isLeftOf(end, from, to) &&
      isLeftOf(from, start, end) !== isLeftOf(to, start, end)
    ) {
      crossingCount++;
    }
  }
  return crossingCount;
}

export function getCentroid(points: Coordinate[]): Coordinate {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}
