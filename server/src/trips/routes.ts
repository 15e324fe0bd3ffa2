import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { planTripRoute } from './contract.ts';

export function createTripRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [planTripRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
