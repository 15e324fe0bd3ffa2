import type { TravelProfile } from '../router.ts';
import {
  BIKE_METERS_PER_SECOND,
  DRIVE_METERS_PER_SECOND,
  WALK_METERS_PER_SECOND,
} from '../speeds.ts';
import { getRoadClass, hasWayFlag, WayFlag, type StreetData } from '../streetData.ts';
import { getEdgeIndex, getOppositeArc, isForwardArc, type StreetGraph } from './StreetGraph.ts';

/**
 * The duration of each arc in milliseconds, or Infinity where travel is not allowed. Durations are
 * whole numbers, so that a path's sum does not depend on the direction of the search.
 */
export type ArcCosts = Float32Array;

export const MAX_METERS_PER_SECOND: Record<TravelProfile, number> = {
  walk: WALK_METERS_PER_SECOND,
  wheelchair: WALK_METERS_PER_SECOND,
  bike: BIKE_METERS_PER_SECOND,
  drive: DRIVE_METERS_PER_SECOND.motorway,
};

/** Returns 0 where `profile` is not allowed. */
function getMetersPerSecond(streets: StreetData, profile: TravelProfile, arc: number): number {
  const wayIndex = streets.edges.wayIndexes[getEdgeIndex(arc)];
  const isForward = isForwardArc(arc);
  switch (profile) {
    case 'walk':
    case 'wheelchair':
      return hasWayFlag(streets, wayIndex, WayFlag[profile]) ? WALK_METERS_PER_SECOND : 0;
    case 'bike':
      // Where riding is not allowed, a cyclist can push the bike along any step-free way.
      return hasWayFlag(streets, wayIndex, isForward ? WayFlag.bikeForward : WayFlag.bikeBackward)
        ? BIKE_METERS_PER_SECOND
        : getMetersPerSecond(streets, 'wheelchair', arc);
    case 'drive':
      return hasWayFlag(streets, wayIndex, isForward ? WayFlag.driveForward : WayFlag.driveBackward)
        ? DRIVE_METERS_PER_SECOND[getRoadClass(streets, wayIndex)]
        : 0;
  }
}

export function getDurationMs(distanceMeters: number, metersPerSecond: number): number {
  return metersPerSecond === 0 ? Infinity : Math.ceil((1000 * distanceMeters) / metersPerSecond);
}

export function createArcCosts(graph: StreetGraph, profile: TravelProfile): ArcCosts {
  return new Float32Array(graph.arcCount).map((_, arc) =>
    getDurationMs(graph.getLengthMeters(arc), getMetersPerSecond(graph.streets, profile, arc)),
  );
}

/** Returns the costs for a search that runs against the direction of travel. */
export function reverseArcCosts(costs: ArcCosts): ArcCosts {
  return costs.map((_, arc) => costs[getOppositeArc(arc)]);
}
