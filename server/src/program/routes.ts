import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { getProgramRoute } from './contract.ts';

export function createProgramRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [getProgramRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
