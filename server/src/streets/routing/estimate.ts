import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import type { TravelCost, TravelProfile } from '../router.ts';
import { BIKE_METERS_PER_SECOND, WALK_METERS_PER_SECOND } from '../speeds.ts';

/** The typical ratio of street distance to straight-line distance. */
const DETOUR_FACTOR = 1.3;

const ESTIMATE_METERS_PER_SECOND: Record<TravelProfile, number> = {
  walk: WALK_METERS_PER_SECOND,
  wheelchair: WALK_METERS_PER_SECOND,
  bike: BIKE_METERS_PER_SECOND,
  drive: 13,
};

/** Returns the cost between two points for which there is no street data. */
export function estimateCost(profile: TravelProfile, from: Coordinate, to: Coordinate): TravelCost {
  const distanceMeters = getDistanceMeters(from, to) * DETOUR_FACTOR;
  return {
    distanceMeters: Math.round(distanceMeters),
    durationSeconds: Math.ceil(distanceMeters / ESTIMATE_METERS_PER_SECOND[profile]),
    estimated: true,
  };
}

/** Returns the straight-line distance beyond which an estimate exceeds `durationSeconds`. */
export function getEstimateRadiusMeters(profile: TravelProfile, durationSeconds: number): number {
  return (durationSeconds * ESTIMATE_METERS_PER_SECOND[profile]) / DETOUR_FACTOR;
}
