import type { Stop } from '../gtfs/feed.ts';
import { type Coordinate, getDistanceMeters } from '../lib/coordinate.ts';
import type { ReachOptions, StreetRouter, TravelProfile } from '../streets/router.ts';
import { WALK_METERS_PER_SECOND } from '../streets/speeds.ts';
import { MAX_END_WALK_METERS, MAX_TRANSFER_WALK_METERS, MIN_STEP_METERS } from './limits.ts';
import type { StopNode } from './network/nodes.ts';
import { listLinkedStops } from './network/transferRules.ts';
import { buildTransferTable, type NodeWalk, type TransferTable } from './network/transfers.ts';

/** The walks that one kind of rider can make. */
export interface Walking {
  profile: TravelProfile;
  transfers: TransferTable;
  listWalks(point: Coordinate, direction: ReachOptions['direction'], maxMeters: number): NodeWalk[];
  findWalkSeconds(from: Coordinate, to: Coordinate, maxSeconds: number): number | undefined;
}

export function getWalkSeconds(meters: number): number {
  return Math.ceil(meters / WALK_METERS_PER_SECOND);
}

export function isSamePlace(first: Coordinate, second: Coordinate): boolean {
  // The latitudes alone settle most pairs, without trigonometry.
  return (
    Math.abs(first.lat - second.lat) < 0.001 && getDistanceMeters(first, second) < MIN_STEP_METERS
  );
}

export function createWalking(
  nodes: StopNode[],
  streetRouter: StreetRouter,
  wheelchair: boolean,
): Walking {
  const profile = wheelchair ? 'wheelchair' : 'walk';
  const isUsable = (stop: Stop) => !wheelchair || stop.allowsWheelchair;
  const usableNodes = [...nodes.keys()].filter((node) => isUsable(nodes[node].stop));
  const targets = streetRouter.createTargetSet(
    profile,
    usableNodes.map((node) => nodes[node].stop),
  );

  const listWalks: Walking['listWalks'] = (point, direction, maxMeters) =>
    targets
      .listReachable(point, { direction, maxDurationSeconds: getWalkSeconds(maxMeters) })
      .map(({ targetIndex, durationSeconds }) => {
        const node = usableNodes[targetIndex];
        return { node, walkSeconds: isSamePlace(point, nodes[node].stop) ? 0 : durationSeconds };
      });

  /** A transfer that transfers.txt declares may be as long as a walk at an end of the trip. */
  function listTransferWalks({ stop, scope }: StopNode): NodeWalk[] {
    if (!isUsable(stop)) return [];
    const linkedStops = scope ? listLinkedStops(scope) : [];
    if (linkedStops.length === 0) return listWalks(stop, 'outbound', MAX_TRANSFER_WALK_METERS);

    return listWalks(stop, 'outbound', MAX_END_WALK_METERS).filter(
      ({ node, walkSeconds }) =>
        walkSeconds <= getWalkSeconds(MAX_TRANSFER_WALK_METERS) ||
        linkedStops.includes(nodes[node].stop),
    );
  }

  return {
    profile,
    transfers: buildTransferTable(nodes, listTransferWalks),
    listWalks,
    findWalkSeconds: (from, to, maxSeconds) =>
      isSamePlace(from, to)
        ? 0
        : streetRouter.findPath(profile, from, to, maxSeconds)?.durationSeconds,
  };
}
