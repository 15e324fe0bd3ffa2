import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { savePreferencesRoute, listAlertsRoute, acknowledgeAlertsRoute } from './contract.ts';

export function createAlertRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [savePreferencesRoute, listAlertsRoute, acknowledgeAlertsRoute].forEach((route) =>
    router.openAPIRegistry.registerPath(route),
  );
  return router;
}
