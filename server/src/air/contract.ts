import { createRoute, z } from '@hono/zod-openapi';

import {
  calendarDateSchema,
  describeJson,
  instantSchema,
  invalidRequestResponse,
} from '../http/schemas.ts';
import { AIR_CATEGORIES, POLLUTANTS } from './category.ts';

export const airForecastSchema = z
  .object({
    id: z.string(),
    forecastDate: calendarDateSchema,
    region: z.string(),
    aqi: z.int().nullable().describe('Null for a category-only forecast. May exceed 500.'),
    category: z.enum(AIR_CATEGORIES).openapi('AirCategory'),
    pollutant: z.enum(POLLUTANTS).openapi('Pollutant'),
    actionDay: z.boolean(),
    agency: z.string(),
    fetchedAt: instantSchema,
  })
  .openapi('AirForecast');

export const listAirForecastsRoute = createRoute({
  method: 'get',
  path: '/air',
  operationId: 'listAirForecasts',
  request: { query: z.object({ limit: z.coerce.number().int().min(1).max(31).default(7) }) },
  responses: {
    200: describeJson(z.array(airForecastSchema), 'Forecasts, newest forecastDate first.'),
    ...invalidRequestResponse,
  },
});
