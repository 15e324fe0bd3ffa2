import type { Coordinate } from '../lib/coordinate.ts';

export type TravelProfile = 'walk' | 'wheelchair' | 'bike' | 'drive';

export interface TravelCost {
  distanceMeters: number;
  /** A whole number. */
  durationSeconds: number;
  /** True if street data does not cover an end, so the cost derives from the straight line. */
  estimated: boolean;
}

export interface StreetPath extends TravelCost {
  /** Starts at `from` and ends at `to`. */
  coordinates: Coordinate[];
}

export interface ReachableTarget extends TravelCost {
  targetIndex: number;
}

export interface ReachOptions {
  /** `outbound` travels from the point to each target; `inbound` from each target to the point. */
  direction: 'outbound' | 'inbound';
  maxDurationSeconds: number;
}

/** Fixed destinations, such as stops or lots, snapped to the streets once. */
export interface TargetSet {
  listReachable(point: Coordinate, options: ReachOptions): ReachableTarget[];
}

export interface StreetRouter {
  createTargetSet(profile: TravelProfile, targets: Coordinate[]): TargetSet;
  /** Its cost equals the cost that `listReachable` reports for the same two points. */
  findPath(
    profile: TravelProfile,
    from: Coordinate,
    to: Coordinate,
    maxDurationSeconds: number,
  ): StreetPath | undefined;
}
