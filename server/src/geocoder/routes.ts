import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { searchPlacesRoute, reverseGeocodeRoute } from './contract.ts';

export function createGeocoderRoutes(_dependencies: AppDependencies) {
  const router = createRouter();
  [searchPlacesRoute, reverseGeocodeRoute].forEach((route) =>
    router.openAPIRegistry.registerPath(route),
  );
  return router;
}
