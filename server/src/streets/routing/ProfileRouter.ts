import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import { PointIndex } from '../PointIndex.ts';
import type {
  ReachableTarget,
  StreetPath,
  TargetSet,
  TravelCost,
  TravelProfile,
} from '../router.ts';
import { MAX_METERS_PER_SECOND } from './arcCosts.ts';
import type { BarrierIndex } from './BarrierIndex.ts';
import { estimateCost } from './estimate.ts';
import type { Cost, GraphSearch } from './GraphSearch.ts';
import {
  listArcPoints,
  listLinkPoints,
  listSameEdgePoints,
  removeRepeatedPoints,
} from './pathGeometry.ts';
import { ProfileNetwork, type Link } from './ProfileNetwork.ts';
import type { SnappedPoint, Snapper } from './Snapper.ts';
import type { StreetGraph } from './StreetGraph.ts';

/** What the routers of all profiles share. */
export interface RoutingContext {
  graph: StreetGraph;
  barriers: BarrierIndex;
  snapper: Snapper;
  search: GraphSearch;
}

/** One way between two points. `listPoints` excludes the two points themselves. */
interface Connection extends Cost {
  estimated?: boolean;
  listPoints(): Coordinate[];
}

function getFaster(first: Connection | undefined, second: Connection | undefined) {
  return second && second.durationMs < (first?.durationMs ?? Infinity) ? second : first;
}

function toTravelCost({ distanceMeters, durationMs, estimated = false }: Connection): TravelCost {
  return {
    distanceMeters: Math.round(distanceMeters),
    durationSeconds: Math.ceil(durationMs / 1000),
    estimated,
  };
}

function isCovered(point: SnappedPoint): boolean {
  return point.anchors.length > 0;
}

/** Routes one travel profile on the streets. */
export class ProfileRouter {
  readonly #context: RoutingContext;
  readonly #profile: TravelProfile;
  readonly #network: ProfileNetwork;

  constructor(context: RoutingContext, profile: TravelProfile) {
    this.#context = context;
    this.#profile = profile;
    this.#network = new ProfileNetwork(context.graph, profile);
  }

  createTargetSet(coordinates: Coordinate[]): TargetSet {
    const targets = coordinates.map((coordinate) => this.#snapPoint(coordinate));
    const index = new PointIndex(targets.length, (targetIndex) => coordinates[targetIndex]);
    return {
      listReachable: (coordinate, { direction, maxDurationSeconds }) => {
        const maxDurationMs = 1000 * Math.floor(maxDurationSeconds);
        const radiusMeters = maxDurationSeconds * MAX_METERS_PER_SECOND[this.#profile];
        const isOutbound = direction === 'outbound';
        const point = this.#snapPoint(coordinate);
        const seeds = this.#network.listLinks(point, direction);
        this.#context.search.run(this.#network.costs[direction], seeds, maxDurationMs);

        const reachable: ReachableTarget[] = [];
        for (const targetIndex of index.listNearest(coordinate, radiusMeters)) {
          const target = targets[targetIndex];
          const links = this.#network.listLinks(target, isOutbound ? 'inbound' : 'outbound');
          const connection = getFaster(
            isOutbound
              ? this.#connectDirectly(point, target)
              : this.#connectDirectly(target, point),
            this.#connectThroughGraph(seeds, links),
          );
          if (connection && connection.durationMs <= maxDurationMs) {
            reachable.push({ targetIndex, ...toTravelCost(connection) });
          }
        }
        return reachable;
      },
    };
  }

  findPath(from: Coordinate, to: Coordinate, maxDurationSeconds: number): StreetPath | undefined {
    const maxDurationMs = 1000 * Math.floor(maxDurationSeconds);
    const start = this.#snapPoint(from);
    const end = this.#snapPoint(to);
    let connection = this.#connectDirectly(start, end);
    if (isCovered(start) && isCovered(end)) {
      const seeds = this.#network.listLinks(start, 'outbound');
      const links = this.#network.listLinks(end, 'inbound');
      const boundMs = Math.min(maxDurationMs, connection?.durationMs ?? Infinity);
      this.#context.search.run(
        this.#network.costs.outbound,
        seeds,
        boundMs,
        this.#network.createGoal(to, links),
      );
      connection = getFaster(connection, this.#connectThroughGraph(seeds, links));
    }
    if (!connection || connection.durationMs > maxDurationMs) {
      return undefined;
    }
    const coordinates = [...removeRepeatedPoints([from, ...connection.listPoints()]), to];
    return { coordinates, ...toTravelCost(connection) };
  }

  #snapPoint(coordinate: Coordinate): SnappedPoint {
    return this.#context.snapper.snapPoint(coordinate, (edgeIndex) =>
      this.#network.isUsable(edgeIndex),
    );
  }

  /** Returns the fastest connection that passes no junction. */
  #connectDirectly(start: SnappedPoint, end: SnappedPoint): Connection | undefined {
    if (!isCovered(start) || !isCovered(end)) {
      return this.#estimateConnection(start, end);
    }
    let fastest: Connection | undefined;
    const straightMeters = getDistanceMeters(start.coordinate, end.coordinate);
    const isNearerThanStreets =
      straightMeters <= start.anchors[0].distanceMeters + end.anchors[0].distanceMeters;
    if (
      isNearerThanStreets &&
      !this.#context.barriers.isObstructed(start.coordinate, end.coordinate)
    ) {
      fastest = { listPoints: () => [], ...this.#network.getOffStreetCost(straightMeters) };
    }
    for (const startAnchor of start.anchors) {
      const endAnchor = end.anchors.find(({ edgeIndex }) => edgeIndex === startAnchor.edgeIndex);
      if (endAnchor) {
        fastest = getFaster(fastest, {
          listPoints: () => listSameEdgePoints(this.#context.graph.streets, startAnchor, endAnchor),
          ...this.#network.getSameEdgeCost(startAnchor, endAnchor),
        });
      }
    }
    return fastest;
  }

  /**
   * A walk is too short for the detour factor to cover the way to a bridge, so it must not cross a
   * known barrier. A ride or a drive may, unless barriers enclose one of its ends.
   */
  #estimateConnection(start: SnappedPoint, end: SnappedPoint): Connection | undefined {
    const isOnFoot = this.#profile === 'walk' || this.#profile === 'wheelchair';
    const obeysBarriers = isOnFoot || start.isEnclosed || end.isEnclosed;
    if (obeysBarriers && this.#context.barriers.isObstructed(start.coordinate, end.coordinate)) {
      return undefined;
    }
    const { distanceMeters, durationSeconds } = estimateCost(
      this.#profile,
      start.coordinate,
      end.coordinate,
    );
    return {
      distanceMeters,
      durationMs: 1000 * durationSeconds,
      estimated: true,
      listPoints: () => [],
    };
  }

  /** Returns the fastest connection that the last search found from `seeds` to one of `links`. */
  #connectThroughGraph(seeds: Link[], links: Link[]): Connection | undefined {
    const { search } = this.#context;
    let fastest: Connection | undefined;
    for (const link of links) {
      const durationMs = search.getDurationMs(link.node) + link.durationMs;
      if (durationMs < (fastest?.durationMs ?? Infinity)) {
        const distanceMeters = search.getDistanceMeters(link.node) + link.distanceMeters;
        fastest = { durationMs, distanceMeters, listPoints: () => this.#tracePoints(seeds, link) };
      }
    }
    return fastest;
  }

  #tracePoints(seeds: Link[], endLink: Link): Coordinate[] {
    const { streets } = this.#context.graph;
    const { startNode, arcs } = this.#context.search.tracePath(endLink.node);
    const [startLink] = seeds
      .filter(({ node }) => node === startNode)
      .sort((first, second) => first.durationMs - second.durationMs);
    return [
      ...listLinkPoints(streets, startLink),
      ...arcs.flatMap((arc) => listArcPoints(streets, arc)),
      ...listLinkPoints(streets, endLink).reverse(),
    ];
  }
}
