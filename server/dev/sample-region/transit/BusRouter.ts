import FlatQueue from 'flatqueue';
import { getDistance, listPairs, type Point } from '../geometry.ts';
import { isDowntown } from '../map/arterials.ts';
import { isMotorway, type Highway, type Way } from '../map/StreetNetwork.ts';

export interface Edge {
  start: Point;
  end: Point;
  way: Way;
  seconds: number;
}

/** Running speeds in meters per second, including signals but not stops. Buses use no other roads. */
const BUS_SPEEDS: Partial<Record<Highway, number>> = {
  motorway: 25,
  motorway_link: 14,
  trunk: 11,
  primary: 10,
  secondary: 9.5,
};
const DOWNTOWN_SPEED = 5;

/** Finds the fastest paths over the main roads. */
export class BusRouter {
  private readonly edgesByStart = new Map<Point, Edge[]>();

  constructor(ways: Way[]) {
    for (const way of ways) {
      const speed = BUS_SPEEDS[way.highway];
      if (speed === undefined) {
        continue;
      }
      for (const [start, end] of listPairs(way.points)) {
        const seconds = getDistance(start, end) / (isDowntown(start) ? DOWNTOWN_SPEED : speed);
        this.addEdge({ start, end, way, seconds });
        if (!way.isOneway) {
          this.addEdge({ start: end, end: start, way, seconds });
        }
      }
    }
  }

  getPath(origin: Point, destination: Point, canUseMotorways: boolean): Edge[] {
    const arrivals = new Map<Point, { seconds: number; edge?: Edge }>([[origin, { seconds: 0 }]]);
    const queue = new FlatQueue<Point>();
    for (let point: Point | undefined = origin; point !== destination; point = queue.pop()) {
      if (!point) {
        throw new Error(`No bus path from (${origin.join()}) to (${destination.join()})`);
      }
      for (const edge of this.edgesByStart.get(point) ?? []) {
        const seconds = (arrivals.get(point)?.seconds ?? 0) + edge.seconds;
        const isFaster = seconds < (arrivals.get(edge.end)?.seconds ?? Infinity);
        if (isFaster && (canUseMotorways || !isMotorway(edge.way))) {
          arrivals.set(edge.end, { seconds, edge });
          queue.push(edge.end, seconds);
        }
      }
    }
    const path: Edge[] = [];
    for (let edge = arrivals.get(destination)?.edge; edge; edge = arrivals.get(edge.start)?.edge) {
      path.push(edge);
    }
    return path.reverse();
  }

  private addEdge(edge: Edge): void {
    this.edgesByStart.set(edge.start, [...(this.edgesByStart.get(edge.start) ?? []), edge]);
  }
}
