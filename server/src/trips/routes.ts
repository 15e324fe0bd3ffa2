import type { AppDependencies } from '../dependencies.ts';
import { createValidationError } from '../http/errors.ts';
import { createRouter } from '../http/router.ts';
import { getDistanceMeters } from '../lib/coordinate.ts';
import { planTripRoute } from './contract.ts';

const MIN_TRIP_METERS = 100;

export function createTripRoutes(dependencies: AppDependencies) {
  return createRouter().openapi(planTripRoute, async (context) => {
    const { time, ...query } = context.req.valid('query');
    if (getDistanceMeters(query.from, query.to) <= MIN_TRIP_METERS) {
      throw createValidationError({
        to: `Must be more than ${MIN_TRIP_METERS} m away from "from"`,
      });
    }

    const nowMs = dependencies.clock.now();
    const timeMs = Math.max(Date.parse(time), nowMs);
    const result = await dependencies.region.planTrip({ ...query, timeMs, nowMs });
    if ('invalidFields' in result) throw createValidationError(result.invalidFields);
    return context.json(result.plan, 200);
  });
}
