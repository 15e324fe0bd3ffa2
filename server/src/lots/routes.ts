import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { listLotsRoute, getLotRoute } from './contract.ts';

export function createLotRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [listLotsRoute, getLotRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
