import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { listNewsPostsRoute, getNewsPostRoute } from './contract.ts';

export function createNewsRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [listNewsPostsRoute, getNewsPostRoute].forEach((route) =>
    router.openAPIRegistry.registerPath(route),
  );
  return router;
}
