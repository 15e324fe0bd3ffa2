import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { estimateCost, getEstimateRadiusMeters } from './estimate.ts';
import type { StreetRouter } from './router.ts';
import type { StreetData } from './streetData.ts';

export function createStreetRouter(_streets: StreetData | undefined): StreetRouter {
  return {
    createTargetSet(profile, targets) {
      const index = new KDBush(targets.length);
      targets.forEach((target) => index.add(target.lng, target.lat));
      index.finish();
      return {
        listReachable: (point, { maxDurationSeconds }) =>
          around(
            index,
            point.lng,
            point.lat,
            Infinity,
            getEstimateRadiusMeters(profile, maxDurationSeconds) / 1000,
          )
            .map((targetIndex) => ({
              targetIndex,
              ...estimateCost(profile, point, targets[targetIndex]),
            }))
            .filter((target) => target.durationSeconds <= maxDurationSeconds),
      };
    },
    findPath(profile, from, to, maxDurationSeconds) {
      const cost = estimateCost(profile, from, to);
      return cost.durationSeconds <= maxDurationSeconds
        ? { ...cost, coordinates: [from, to] }
        : undefined;
    },
  };
}
