import {
  createSpline,
  evaluateBezier,
  getClamped,
  getDistance,
  getHeading,
  getNearestPoint,
  listPairs,
  movePoint,
  offsetLine,
  parseKilometerPoints,
  RIGHT_ANGLE,
  type Point,
} from '../geometry.ts';
import { isSurfaceStreet, type StreetNetwork, type Way } from './StreetNetwork.ts';

const BELTWAY =
  '-0.9,7 1.6,7.2 4,6.3 6.4,5 7.3,2.6 7.9,-0.4 7.4,-2.8 6,-4.6 4,-6.2 1.6,-6.7 -1,-7.2 -3.8,-6.5 -6.2,-4.6 -6.9,-2.4 -7.3,0.4 -7.2,3 -5.6,5.4 -3.2,6.6 -0.9,7';
const EXPRESSWAY =
  '-10.4,15 -8.2,11.4 -6.4,8.2 -4.5,5.6 -3.3,3.8 -1.7,2 0,1.3 1.8,0.9 3.8,0 6,-0.6 8.4,-1.5 11.4,-1.9 14,-3.2 17.6,-3.8';

const CARRIAGEWAY_OFFSET_METERS = 16;
const RAMP_VERTEX_SPAN = 6;
const RAMP_SEGMENT_COUNT = 8;
const RAMP_TERMINAL_OFFSET_METERS = 100;
const INTERCHANGE_SPACING_METERS = 900;

export function addMotorways(network: StreetNetwork): void {
  const carriageways = [
    ...createCarriageways('Alder Falls Beltway', BELTWAY),
    ...createCarriageways('Governors Expressway', EXPRESSWAY),
  ];
  carriageways.forEach((carriageway) => network.addWay(carriageway));
  const ramps = carriageways.flatMap((carriageway) => createRamps(network, carriageway));
  ramps.forEach((ramp) => network.addWay(ramp));
}

function createCarriageways(name: string, controlPoints: string): Way[] {
  const centerline = createSpline(parseKilometerPoints(controlPoints));
  const isLoop = getDistance(getClamped(centerline, 0), getClamped(centerline, Infinity)) === 0;
  return [centerline, [...centerline].reverse()].map((line) => {
    const shifted = offsetLine(line, () => CARRIAGEWAY_OFFSET_METERS).slice(1, -1);
    // The two directions of an open motorway share their end points, so neither is a dead end.
    const points = isLoop
      ? [...shifted, getClamped(shifted, 0)]
      : [getClamped(line, 0), ...shifted, getClamped(line, Infinity)];
    return { name, highway: 'motorway', isOneway: true, points };
  });
}

/** Creates a flyover to each crossing motorway and half of a diamond at each crossing arterial. */
function createRamps(network: StreetNetwork, carriageway: Way): Way[] {
  const ramps: Way[] = [];
  const interchanges: Point[] = [];
  listPairs(carriageway.points).forEach(([start, end], index) => {
    const exit = getClamped(carriageway.points, index - RAMP_VERTEX_SPAN);
    const entrance = getClamped(carriageway.points, index + 1 + RAMP_VERTEX_SPAN);
    for (const { segment, point } of network.listCrossings(start, end)) {
      const { owner } = segment;
      if (isSurfaceStreet(owner)) {
        if (interchanges.every((other) => getDistance(other, point) > INTERCHANGE_SPACING_METERS)) {
          const right = getHeading(start, end) - RIGHT_ANGLE;
          const target = movePoint(point, right, RAMP_TERMINAL_OFFSET_METERS);
          const terminal = getNearestPoint(owner.points, target);
          ramps.push(createRamp(exit, getClamped(carriageway.points, index - 2), terminal));
          ramps.push(createRamp(terminal, getClamped(carriageway.points, index + 3), entrance));
          interchanges.push(point);
        }
      } else if (owner.name !== carriageway.name) {
        const mergeIndex = owner.points.indexOf(segment.end) + RAMP_VERTEX_SPAN;
        ramps.push(createRamp(exit, point, getClamped(owner.points, mergeIndex)));
      }
    }
  });
  return ramps;
}

function createRamp(start: Point, handle: Point, end: Point): Way {
  const curve = Array.from({ length: RAMP_SEGMENT_COUNT - 1 }, (_, index) =>
    evaluateBezier([start, handle, end], (index + 1) / RAMP_SEGMENT_COUNT),
  );
  return { highway: 'motorway_link', isOneway: true, points: [start, ...curve, end] };
}
