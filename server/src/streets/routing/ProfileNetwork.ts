import type { Coordinate } from '../../lib/coordinate.ts';
import { getLongitudeScale, METERS_PER_DEGREE } from '../geometry.ts';
import type { ReachOptions, TravelProfile } from '../router.ts';
import { DRIVE_METERS_PER_SECOND } from '../speeds.ts';
import {
  createArcCosts,
  getDurationMs,
  MAX_METERS_PER_SECOND,
  reverseArcCosts,
  type ArcCosts,
} from './arcCosts.ts';
import { markConnectedEdges } from './connectivity.ts';
import type { Cost, SearchGoal, Seed } from './GraphSearch.ts';
import type { Anchor, SnappedPoint } from './Snapper.ts';
import { getArc, type StreetGraph } from './StreetGraph.ts';

export type Direction = ReachOptions['direction'];

/** The travel between a point and a node: off the streets to `anchor`, then along its edge. */
export interface Link extends Seed {
  anchor: Anchor;
  /** True if `node` is the end of the anchor's edge rather than its start. */
  isAtEdgeEnd: boolean;
}

/** Keeps the A* heuristic below the true duration despite its planar approximation. */
const HEURISTIC_SAFETY_FACTOR = 0.99;

/** The costs of one travel profile on the streets. */
export class ProfileNetwork {
  readonly costs: Record<Direction, ArcCosts>;
  readonly #graph: StreetGraph;
  readonly #profile: TravelProfile;
  readonly #isConnected: Uint8Array;

  constructor(graph: StreetGraph, profile: TravelProfile) {
    const outbound = createArcCosts(graph, profile);
    this.costs = { outbound, inbound: reverseArcCosts(outbound) };
    this.#graph = graph;
    this.#profile = profile;
    // A way that only stairs lead to is not a mapping error for a wheelchair to snap across.
    const connectingCosts = profile === 'wheelchair' ? createArcCosts(graph, 'walk') : outbound;
    this.#isConnected = markConnectedEdges(graph, connectingCosts);
  }

  isUsable(edgeIndex: number): boolean {
    const arc = getArc(edgeIndex, true);
    const isAllowed = Math.min(this.costs.outbound[arc], this.costs.inbound[arc]) < Infinity;
    return isAllowed && this.#isConnected[edgeIndex] === 1;
  }

  /** Returns the cost of a straight line off the streets. */
  getOffStreetCost(distanceMeters: number): Cost {
    const speed =
      this.#profile === 'drive'
        ? DRIVE_METERS_PER_SECOND.path
        : MAX_METERS_PER_SECOND[this.#profile];
    return { distanceMeters, durationMs: getDurationMs(distanceMeters, speed) };
  }

  /** Returns the links by which travel leaves `point` (outbound) or arrives at it (inbound). */
  listLinks(point: SnappedPoint, direction: Direction): Link[] {
    const links: Link[] = [];
    for (const anchor of point.anchors) {
      for (const isAtEdgeEnd of [false, true]) {
        const arc = getArc(anchor.edgeIndex, isAtEdgeEnd);
        const edgeMeters = isAtEdgeEnd
          ? this.#graph.getLengthMeters(arc) - anchor.offsetMeters
          : anchor.offsetMeters;
        const durationMs =
          this.getOffStreetCost(anchor.distanceMeters).durationMs +
          this.#getPartialMs(direction, arc, edgeMeters);
        if (durationMs < Infinity) {
          const distanceMeters = anchor.distanceMeters + edgeMeters;
          links.push({
            node: this.#graph.heads[arc],
            durationMs,
            distanceMeters,
            anchor,
            isAtEdgeEnd,
          });
        }
      }
    }
    return links;
  }

  /** Returns the cost between two points whose anchors are on the same edge. */
  getSameEdgeCost(start: Anchor, end: Anchor): Cost {
    const arc = getArc(start.edgeIndex, start.offsetMeters <= end.offsetMeters);
    const edgeMeters = Math.abs(end.offsetMeters - start.offsetMeters);
    const offStreet = this.getOffStreetCost(start.distanceMeters + end.distanceMeters);
    return {
      durationMs: offStreet.durationMs + this.#getPartialMs('outbound', arc, edgeMeters),
      distanceMeters: offStreet.distanceMeters + edgeMeters,
    };
  }

  createGoal(destination: Coordinate, links: Link[]): SearchGoal {
    const { nodes, bounds } = this.#graph.streets;
    const minLngScale = Math.min(getLongitudeScale(bounds[1]), getLongitudeScale(bounds[3]));
    const msPerDegree =
      (HEURISTIC_SAFETY_FACTOR * 1000 * METERS_PER_DEGREE) / MAX_METERS_PER_SECOND[this.#profile];
    return {
      getRemainingMs(node) {
        const deltaX = (nodes[2 * node] - destination.lng) * minLngScale;
        const deltaY = nodes[2 * node + 1] - destination.lat;
        return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * msPerDegree;
      },
      getFinalMs(node) {
        let finalMs = Infinity;
        for (const link of links) {
          finalMs = link.node === node ? Math.min(finalMs, link.durationMs) : finalMs;
        }
        return finalMs;
      },
    };
  }

  /** Returns the duration of `distanceMeters` of `arc`. */
  #getPartialMs(direction: Direction, arc: number, distanceMeters: number): number {
    const share = distanceMeters / this.#graph.getLengthMeters(arc);
    return distanceMeters === 0 ? 0 : Math.ceil(this.costs[direction][arc] * share);
  }
}
