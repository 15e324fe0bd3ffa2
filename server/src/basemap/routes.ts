import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { getBasemapRoute } from './contract.ts';

export function createBasemapRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [getBasemapRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
