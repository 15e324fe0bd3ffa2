import type { Coordinate } from '../../lib/coordinate.ts';
import { PointIndex } from '../PointIndex.ts';
import type { StreetPath, StreetRouter, TargetSet, TravelProfile } from '../router.ts';
import { estimateCost, getEstimateRadiusMeters } from './estimate.ts';

/** The router of a region without street data. */
export class EstimateRouter implements StreetRouter {
  createTargetSet(profile: TravelProfile, targets: Coordinate[]): TargetSet {
    const index = new PointIndex(targets.length, (targetIndex) => targets[targetIndex]);
    return {
      listReachable: (point, { maxDurationSeconds }) =>
        index
          .listNearest(point, getEstimateRadiusMeters(profile, maxDurationSeconds))
          .map((targetIndex) => ({
            targetIndex,
            ...estimateCost(profile, point, targets[targetIndex]),
          }))
          .filter(({ durationSeconds }) => durationSeconds <= maxDurationSeconds),
    };
  }

  findPath(
    profile: TravelProfile,
    from: Coordinate,
    to: Coordinate,
    maxDurationSeconds: number,
  ): StreetPath | undefined {
    const cost = estimateCost(profile, from, to);
    return cost.durationSeconds <= maxDurationSeconds
      ? { coordinates: [from, to], ...cost }
      : undefined;
  }
}
