import type { Coordinate } from '../../lib/coordinate.ts';
import type { RiderContext } from '../context.ts';
import { MAX_END_WALK_METERS } from '../limits.ts';
import type { NodeWalk } from '../network/transfers.ts';
import type { NodeLink } from '../raptor/rangeRaptor.ts';
import type { PlannerLot, StepPoint } from '../types.ts';
import { type StreetLeg, sumDurations } from './itinerary.ts';

/** A way between an end of the trip and a node. `durationSeconds` covers the walk and the legs. */
export interface EndLink extends NodeLink {
  /** The other end of the walk: the trip's own end, or a lot. */
  walkPoint: StepPoint;
  walkSeconds: number;
  /** The legs between the trip's end and `walkPoint`. */
  vehicleLegs: StreetLeg[];
  /** The lot at which the rider parks. */
  lot?: PlannerLot;
}

export interface TripEnds {
  access: EndLink[];
  egress: EndLink[];
}

export function toEndPoint({ lat, lng }: Coordinate): StepPoint {
  return { name: '', lat, lng };
}

export function createEndLinks(
  walks: NodeWalk[],
  walkPoint: StepPoint,
  vehicleLegs: StreetLeg[] = [],
  lot?: PlannerLot,
): EndLink[] {
  const vehicleSeconds = sumDurations(vehicleLegs);
  return walks.map(({ node, walkSeconds }) => ({
    node,
    durationSeconds: vehicleSeconds + walkSeconds,
    walkPoint,
    walkSeconds,
    vehicleLegs,
    lot,
  }));
}

export function listWalkLinks(
  { walking }: RiderContext,
  point: Coordinate,
  direction: 'outbound' | 'inbound',
): EndLink[] {
  return createEndLinks(
    walking.listWalks(point, direction, MAX_END_WALK_METERS),
    toEndPoint(point),
  );
}

/** Keeps the quickest link of each node, since several lots may be near one stop. */
export function indexQuickestLinks(links: EndLink[]): Map<number, EndLink> {
  const linksByNode = new Map<number, EndLink>();
  for (const link of links) {
    if (link.durationSeconds < (linksByNode.get(link.node)?.durationSeconds ?? Infinity)) {
      linksByNode.set(link.node, link);
    }
  }
  return linksByNode;
}
