import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { sendFeedbackRoute } from './contract.ts';

export function createFeedbackRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [sendFeedbackRoute].forEach((route) => router.openAPIRegistry.registerPath(route));
  return router;
}
