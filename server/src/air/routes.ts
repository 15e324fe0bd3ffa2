import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { listAirForecastsRoute } from './contract.ts';

export function createAirRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [listAirForecastsRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
