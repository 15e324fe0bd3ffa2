/** Meters from the city center, along the axes of the downtown grid. */
export type Point = [x: number, y: number];

export const RIGHT_ANGLE = Math.PI / 2;
const EPSILON = 1e-9;

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Returns radians counterclockwise from the x axis. */
export function getHeading(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function movePoint([x, y]: Point, heading: number, meters: number): Point {
  return [x + Math.cos(heading) * meters, y + Math.sin(heading) * meters];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Returns `items[index]`, with `index` clamped to the bounds of the array. */
export function getClamped<Item>(items: readonly Item[], index: number): Item {
  const item = items[Math.max(0, Math.min(items.length - 1, index))];
  if (item === undefined) {
    throw new RangeError(`Cannot read index ${index} of an empty array`);
  }
  return item;
}

export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [getClamped(items, index), item]);
}

export function getNearestPoint(points: readonly Point[], target: Point): Point {
  return points.reduce((nearest, point) =>
    getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
  );
}

export function getLineHeading(line: readonly Point[], index: number): number {
  return getHeading(getClamped(line, index - 1), getClamped(line, index + 1));
}

/** Returns the distance along `line` to each of its vertices. */
export function listCumulativeMeters(line: readonly Point[]): number[] {
  let totalMeters = 0;
  return line.map((point, index) => {
    totalMeters += getDistance(getClamped(line, index - 1), point);
    return totalMeters;
  });
}

/** Shifts each vertex to the right of the direction of travel; negative meters shift it left. */
export function offsetLine(line: readonly Point[], getMeters: (point: Point) => number): Point[] {
  return line.map((point, index) =>
    movePoint(point, getLineHeading(line, index) - RIGHT_ANGLE, getMeters(point)),
  );
}

/** Returns the fraction of the way from `start` to `end` at which the other segment crosses. */
export function findCrossingFraction(
  start: Point,
  end: Point,
  otherStart: Point,
  otherEnd: Point,
): number | undefined {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const otherDeltaX = otherEnd[0] - otherStart[0];
  const otherDeltaY = otherEnd[1] - otherStart[1];
  const gapX = otherStart[0] - start[0];
  const gapY = otherStart[1] - start[1];
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  const fraction = (gapX * otherDeltaY - gapY * otherDeltaX) / determinant;
  const otherFraction = (gapX * deltaY - gapY * deltaX) / determinant;
  return isOnSegment(fraction) && isOnSegment(otherFraction) ? fraction : undefined;
}

function isOnSegment(fraction: number): boolean {
  return fraction >= -EPSILON && fraction <= 1 + EPSILON;
}

/** Samples the cubic Hermite spline through `controlPoints` about every `stepMeters`. */
export function createSpline(controlPoints: readonly Point[], stepMeters = 60): Point[] {
  const points = listPairs(controlPoints).flatMap(([start, end], index) => {
    const meters = getDistance(start, end);
    const startHandle = movePoint(start, getLineHeading(controlPoints, index), meters / 3);
    const endHandle = movePoint(end, getLineHeading(controlPoints, index + 1), -meters / 3);
    const stepCount = Math.ceil(meters / stepMeters);
    return Array.from({ length: stepCount }, (_, step) =>
      step === 0 ? start : evaluateBezier([start, startHandle, endHandle, end], step / stepCount),
    );
  });
  return [...points, getClamped(controlPoints, Infinity)];
}

export function evaluateBezier(controlPoints: readonly Point[], fraction: number): Point {
  if (controlPoints.length === 1) {
    return getClamped(controlPoints, 0);
  }
  const reduced = listPairs(controlPoints).map(([from, to]) =>
    interpolatePoint(from, to, fraction),
  );
  return evaluateBezier(reduced, fraction);
}

/** Parses a list of "x,y" pairs in kilometers, separated by spaces. */
export function parseKilometerPoints(text: string): Point[] {
  return text.split(' ').map(parseKilometerPoint);
}

export function parseKilometerPoint(text: string): Point {
  const [x, y] = text.split(',');
  return [Number(x) * 1000, Number(y) * 1000];
}
