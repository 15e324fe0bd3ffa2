import {
  getClamped,
  getDistance,
  getLineHeading,
  listCumulativeMeters,
  RIGHT_ANGLE,
  type Point,
} from '../geometry.ts';
import { isDowntown } from './arterials.ts';
import { getDistrict } from './districts.ts';
import type { NameGenerator } from './names.ts';
import { isSurfaceStreet, type Highway, type Way } from './StreetNetwork.ts';
import { traceStreet, type Site, type StreetStyle } from './traceStreet.ts';

interface Branch {
  start: Point;
  heading: number;
}

interface Layer {
  highway: Highway;
  branchSpacingMeters: number;
  getStyle: (branch: Branch) => StreetStyle;
  listSuffixes: (points: Point[]) => string[];
}

const BUILT_UP_RADIUS_METERS = 11_400;

/** Adds the collector roads that divide the land between the arterials. */
export function addCollectors(site: Site, createName: NameGenerator): void {
  growLayer(site, createName, {
    highway: 'tertiary',
    branchSpacingMeters: 480,
    listSuffixes: (points) =>
      isInGridDistrict(getClamped(points, 0)) ? ['Ave'] : ['Rd', 'Rd', 'Dr'],
    getStyle: ({ start }) => ({
      clearanceMeters: getDistance(start, [0, 0]) < BUILT_UP_RADIUS_METERS ? 460 : 900,
      minimumStepCount: 14,
      maximumStepCount: 90,
      warpRadians: 0.22,
      crossingProbability: 0.75,
      deadEndProbability: 0,
      isAllowedAt: (point) => !isDowntown(point) && getUrbanDepth(site, point) > -2200,
    }),
  });
}

export function addResidentialStreets(site: Site, createName: NameGenerator): void {
  const { random } = site;
  const isAllowedAt = (point: Point) => !isDowntown(point) && getUrbanDepth(site, point) > 0;
  growLayer(site, createName, {
    highway: 'residential',
    branchSpacingMeters: 105,
    listSuffixes: (points) => {
      if (isInGridDistrict(getClamped(points, 0))) {
        return ['St', 'St', 'Ave'];
      }
      return points.length <= 4 ? ['Ct', 'Ct', 'Pl', 'Ter'] : ['Dr', 'Dr', 'Ln', 'Way'];
    },
    getStyle: ({ start, heading }) => {
      const { gridRadians } = getDistrict(start);
      if (gridRadians === undefined) {
        return {
          clearanceMeters: 135,
          minimumStepCount: 2,
          maximumStepCount: random.getBetween(12, 30),
          warpRadians: 0.5,
          crossingProbability: 0.45,
          deadEndProbability: 0.15,
          isAllowedAt,
        };
      }
      const isAlongBlock = Math.abs(Math.cos(heading - gridRadians)) > Math.SQRT1_2;
      return {
        clearanceMeters: isAlongBlock ? 80 : 135,
        minimumStepCount: 2,
        maximumStepCount: 40,
        warpRadians: 0.3,
        crossingProbability: 0.96,
        deadEndProbability: 0,
        isAllowedAt,
      };
    },
  });
}

/** Branches streets off the existing ones, breadth first, until no more fit. */
function growLayer(site: Site, createName: NameGenerator, layer: Layer): void {
  const { network, terrain } = site;
  const queue = network.ways
    .filter(isSurfaceStreet)
    .flatMap((way) => listBranches(way, layer.branchSpacingMeters))
    .filter(({ start }) => !terrain.isInsideArea(start));

  for (const { start, heading } of queue) {
    const style = layer.getStyle({ start, heading });
    const forward = traceStreet(site, start, heading, style);
    const isThroughStreet = forward.length > 0 && site.random.hasChance(style.crossingProbability);
    const backward = isThroughStreet ? traceStreet(site, start, heading + Math.PI, style) : [];
    const points = [...new Set([...backward.reverse(), ...forward])];
    if (points.length > 1) {
      const way = { highway: layer.highway, name: createName(layer.listSuffixes(points)), points };
      network.addWay(way);
      queue.push(...listBranches(way, layer.branchSpacingMeters));
    }
  }
}

function listBranches({ points }: Way, spacingMeters: number): Branch[] {
  const branches: Branch[] = [];
  let previousMeters = 0;
  listCumulativeMeters(points).forEach((meters, index) => {
    if (meters - previousMeters >= spacingMeters) {
      const start = getClamped(points, index);
      const heading = getLineHeading(points, index);
      branches.push(
        { start, heading: heading + RIGHT_ANGLE },
        { start, heading: heading - RIGHT_ANGLE },
      );
      previousMeters = meters;
    }
  });
  return branches;
}

function isInGridDistrict(point: Point): boolean {
  return getDistrict(point).gridRadians !== undefined;
}

/** Returns the meters from `point` to the ragged edge of the built-up area; negative outside it. */
function getUrbanDepth({ random }: Site, point: Point): number {
  const radiusMeters = getDistance(point, [0, 0]);
  const raggedness = 0.14 * random.getNoise(point, 4500) + 0.17 * random.getNoise(point, 1300);
  return BUILT_UP_RADIUS_METERS - radiusMeters * (1 + raggedness);
}
