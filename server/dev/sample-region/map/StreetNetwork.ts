import { getDistance, getNearestPoint, listPairs, type Point } from '../geometry.ts';
import { SegmentIndex, type Crossing } from './SegmentIndex.ts';

export type Highway =
  | 'motorway'
  | 'motorway_link'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'residential'
  | 'footway'
  | 'cycleway'
  | 'steps';

/** Two ways connect where they hold the same `Point` object. */
export interface Way {
  highway: Highway;
  name?: string;
  isOneway?: boolean;
  points: Point[];
}

/** The names of two streets that meet. */
export type Intersection = readonly [string, string];

const SNAP_METERS = 12;

export function isMotorway({ highway }: Way): boolean {
  return highway === 'motorway' || highway === 'motorway_link';
}

function isPath({ highway }: Way): boolean {
  return highway === 'footway' || highway === 'cycleway' || highway === 'steps';
}

export function isSurfaceStreet(way: Way): boolean {
  return !isMotorway(way) && !isPath(way);
}

export class StreetNetwork {
  readonly ways: Way[] = [];
  private readonly index = new SegmentIndex<Way>();

  /** Adds `way` without connecting it to the ways that it crosses. */
  addWay(way: Way): void {
    this.ways.push(way);
    for (const [start, end] of listPairs(way.points)) {
      this.index.addSegment({ owner: way, start, end });
    }
  }

  /** Adds `way` with a junction wherever it meets a way other than a motorway. */
  addConnectedWay(way: Way): void {
    const points: Point[] = [];
    for (const [start, end] of listPairs(way.points)) {
      const junctions = this.listCrossings(start, end)
        .filter((crossing) => !isMotorway(crossing.segment.owner))
        .map((crossing) => this.createJunction(crossing));
      const isDistinct = (point: Point) =>
        junctions.every((junction) => getDistance(junction, point) > SNAP_METERS);
      if (points.length === 0 && isDistinct(start)) {
        points.push(start);
      }
      points.push(...junctions, ...[end].filter(isDistinct));
    }
    this.addWay({ ...way, points: [...new Set(points)] });
  }

  listCrossings(start: Point, end: Point): Crossing<Way>[] {
    return this.index.listCrossings(start, end);
  }

  /** Returns a vertex of the crossed way at the crossing, inserting one if none is near. */
  createJunction({ segment, point }: Crossing<Way>): Point {
    const { owner, start, end } = segment;
    const nearestVertex = getNearestPoint([start, end], point);
    if (getDistance(nearestVertex, point) < SNAP_METERS) {
      return nearestVertex;
    }
    owner.points.splice(owner.points.indexOf(start) + 1, 0, point);
    segment.end = point;
    this.index.addSegment({ owner, start: point, end });
    return point;
  }

  getWay(name: string): Way {
    const way = this.ways.find((candidate) => candidate.name === name);
    if (!way) {
      throw new Error(`No way is named "${name}"`);
    }
    return way;
  }

  getJunction([firstName, secondName]: Intersection): Point {
    const secondPoints = new Set(this.getWay(secondName).points);
    const junction = this.getWay(firstName).points.find((point) => secondPoints.has(point));
    if (!junction) {
      throw new Error(`"${firstName}" and "${secondName}" do not intersect`);
    }
    return junction;
  }
}
