import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { listVanpoolOpeningsRoute } from './contract.ts';

export function createVanpoolRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [listVanpoolOpeningsRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
