import { getDistance, getHeading, movePoint, RIGHT_ANGLE, type Point } from '../geometry.ts';
import type { Random } from '../random.ts';
import { getDistrict } from './districts.ts';
import { isMotorway, type StreetNetwork } from './StreetNetwork.ts';
import type { Terrain } from './terrain.ts';

export interface Site {
  network: StreetNetwork;
  terrain: Terrain;
  random: Random;
}

export interface StreetStyle {
  /** The least distance to a parallel street. */
  clearanceMeters: number;
  /** Shorter streets are discarded unless they reach a junction. */
  minimumStepCount: number;
  maximumStepCount: number;
  /** The amplitude of the street's bends, outside the grid districts. */
  warpRadians: number;
  /** The probability of continuing past a junction. */
  crossingProbability: number;
  /** The probability of ending in a cul-de-sac just short of another street. */
  deadEndProbability: number;
  isAllowedAt: (point: Point) => boolean;
}

const STEP_METERS = 55;
const LOOKAHEAD_METERS = 100;
/** Streets that meet at a smaller angle count as parallel. */
const PARALLEL_SINE = Math.sin(0.7);

/** Extends a street from `start` until it meets an obstacle. Returns no points if none fits. */
export function traceStreet(site: Site, start: Point, startHeading: number, style: StreetStyle) {
  const { network, terrain, random } = site;
  const points = [start];
  let position = start;
  let heading = startHeading;
  let hasJunction = false;
  if (
    !hasClearance(
      network,
      movePoint(start, heading, STEP_METERS / 2),
      heading,
      style.clearanceMeters,
    )
  ) {
    return [];
  }

  while (points.length <= style.maximumStepCount) {
    heading = steerHeading(position, heading, style, random);
    const next = movePoint(position, heading, STEP_METERS);
    const lookahead = movePoint(position, heading, LOOKAHEAD_METERS);
    if (!style.isAllowedAt(next) || terrain.listCrossedAreas(position, lookahead).length > 0) {
      break;
    }
    const [crossing] = network.listCrossings(movePoint(position, heading, 1), lookahead);
    if (crossing) {
      const { owner, start: crossedStart, end: crossedEnd } = crossing.segment;
      const isTooClose = position === start && getDistance(start, crossing.point) < STEP_METERS;
      const isBlocked =
        isTooClose || isMotorway(owner) || isParallel(heading, crossedStart, crossedEnd);
      if (isBlocked || random.hasChance(style.deadEndProbability)) {
        break;
      }
      position = network.createJunction(crossing);
      points.push(position);
      hasJunction = true;
      if (!random.hasChance(style.crossingProbability)) {
        break;
      }
    } else if (hasClearance(network, next, heading, style.clearanceMeters)) {
      position = next;
      points.push(position);
    } else {
      break;
    }
  }
  return hasJunction || points.length > style.minimumStepCount ? points : [];
}

/** Turns `heading` toward the nearest axis of the local grid, which the suburbs warp with noise. */
function steerHeading(position: Point, heading: number, style: StreetStyle, random: Random) {
  const axis =
    getDistrict(position).gridRadians ??
    0.9 * random.getNoise(position, 3800) + style.warpRadians * random.getNoise(position, 850);
  return axis + Math.round((heading - axis) / RIGHT_ANGLE) * RIGHT_ANGLE;
}

function isParallel(heading: number, start: Point, end: Point): boolean {
  return Math.abs(Math.sin(heading - getHeading(start, end))) < PARALLEL_SINE;
}

function hasClearance(network: StreetNetwork, point: Point, heading: number, meters: number) {
  const left = movePoint(point, heading + RIGHT_ANGLE, meters);
  const right = movePoint(point, heading - RIGHT_ANGLE, meters);
  return !network
    .listCrossings(left, right)
    .some(({ segment }) => isParallel(heading, segment.start, segment.end));
}
