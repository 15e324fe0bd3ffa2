import type { AppDependencies } from '../dependencies.ts';
import { createResponseCache } from '../http/responseCache.ts';
import { createRouter } from '../http/router.ts';
import { listAirForecastsRoute } from './contract.ts';
import { listForecasts, type AirForecast } from './queries.ts';

function toPublicForecast(forecast: AirForecast) {
  const { issueDate, alertedCategory, version, ...fields } = forecast;
  return { id: forecast.forecastDate, ...fields };
}

export function createAirRoutes(dependencies: AppDependencies) {
  const cache = createResponseCache(dependencies, ['airChanged']);

  const router = createRouter();
  router.get(listAirForecastsRoute.path, cache.respondIfCached);

  return router.openapi(listAirForecastsRoute, (context) => {
    const { limit } = context.req.valid('query');
    return cache.respond(context, async () => {
      const forecasts = await listForecasts(dependencies.database, limit);
      return { value: forecasts.map(toPublicForecast) };
    });
  });
}
