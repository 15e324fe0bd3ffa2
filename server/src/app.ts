import { createAirRoutes } from './air/routes.ts';
import { createAlertRoutes } from './alerts/routes.ts';
import { createBasemapRoutes } from './basemap/routes.ts';
import type { AppDependencies } from './dependencies.ts';
import { createFeedbackRoutes } from './feedback/routes.ts';
import { createGeocoderRoutes } from './geocoder/routes.ts';
import { createRouter } from './http/router.ts';
import { createLotRoutes } from './lots/routes.ts';
import { createNewsRoutes } from './news/routes.ts';
import { createProgramRoutes } from './program/routes.ts';
import { createTripRoutes } from './trips/routes.ts';
import { createVanpoolRoutes } from './vanpools/routes.ts';

export function createApp(dependencies: AppDependencies) {
  const app = createRouter();

  app.route('/', createProgramRoutes(dependencies));
  app.route('/', createLotRoutes(dependencies));
  app.route('/', createAirRoutes(dependencies));
  app.route('/', createNewsRoutes(dependencies));
  app.route('/', createVanpoolRoutes(dependencies));
  app.route('/', createAlertRoutes(dependencies));
  app.route('/', createFeedbackRoutes(dependencies));
  app.route('/', createGeocoderRoutes(dependencies));
  app.route('/', createBasemapRoutes(dependencies));
  app.route('/', createTripRoutes(dependencies));

  return app;
}
