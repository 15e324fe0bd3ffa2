import { createAdminRoutes } from './admin/routes.ts';
import { createAirRoutes } from './air/routes.ts';
import { createAlertRoutes } from './alerts/routes.ts';
import { createBasemapRoutes } from './basemap/routes.ts';
import type { AppDependencies } from './dependencies.ts';
import { createFeedbackRoutes } from './feedback/routes.ts';
import { createGeocoderRoutes } from './geocoder/routes.ts';
import { createHealthRoutes } from './health/routes.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { ApiError } from './http/errors.ts';
import { limitBodySize, limitRequestRate } from './http/limits.ts';
import { logRequests } from './http/requestLog.ts';
import { createRouter } from './http/router.ts';
import { createLotRoutes } from './lots/routes.ts';
import { createNewsRoutes } from './news/routes.ts';
import { createProgramRoutes } from './program/routes.ts';
import { createTripRoutes } from './trips/routes.ts';
import { createVanpoolRoutes } from './vanpools/routes.ts';

const MAX_RIDER_BODY_BYTES = 32_000;

export function createApp(dependencies: AppDependencies) {
  const { config, logger } = dependencies;
  const app = createRouter();

  app.use(logRequests(logger), limitRequestRate(config));
  app.on(['POST', 'PUT'], ['/feedback', '/devices/*'], limitBodySize(MAX_RIDER_BODY_BYTES));
  app.onError(createErrorHandler(logger));
  app.notFound((context) => {
    const message = `No route matches ${context.req.method} ${context.req.path}.`;
    return context.json(new ApiError(404, 'notFound', message).toBody(), 404);
  });

  app.route('/', createHealthRoutes(dependencies));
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
  app.route('/', createAdminRoutes(dependencies));

  return app;
}
