import { createRoute, z } from '@hono/zod-openapi';

import { createListQuerySchema, describeList } from '../admin/list.ts';
import { editErrorResponses, versionSchema } from '../admin/versions.ts';
import {
  calendarDateSchema,
  createTextSchema,
  describeJson,
  describeJsonBody,
  idParamsSchema,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { AIR_CATEGORIES, MAX_AQI, POLLUTANTS } from './category.ts';
import { airForecastSchema } from './contract.ts';

const forecastInputSchema = z.object({
  aqi: z.int('Enter a whole number').min(0).max(MAX_AQI).nullable().default(null),
  category: z.enum(AIR_CATEGORIES).nullish().describe('Read only when aqi is null.'),
  pollutant: z.enum(POLLUTANTS),
  actionDay: z.boolean().default(false),
  region: createTextSchema(1, 200),
  agency: createTextSchema(1, 200),
});

export type ForecastInput = z.infer<typeof forecastInputSchema>;

const adminForecastSchema = z
  .object({
    ...airForecastSchema.shape,
    issueDate: calendarDateSchema.nullable().describe('Null if staff entered or corrected it.'),
    alertedCategory: z.enum(AIR_CATEGORIES).optional(),
    version: z.int(),
  })
  .openapi('AdminForecast');

const forecastStatusSchema = z
  .object({
    today: calendarDateSchema,
    tomorrow: calendarDateSchema,
    isSourceConfigured: z.boolean(),
    attemptedAt: instantSchema.nullable(),
    succeededAt: instantSchema.nullable(),
    fetchError: z.string().nullable(),
    missingDates: z.array(calendarDateSchema),
    worsenedDates: z.array(calendarDateSchema).describe('Worse now than in their latest alert.'),
  })
  .openapi('ForecastStatus');

const forecastResponse = { 200: describeJson(adminForecastSchema, 'The forecast.') };

export const listForecastsRoute = createRoute({
  method: 'get',
  path: '/forecasts',
  request: { query: createListQuerySchema(['forecastDate'], z.object({})) },
  responses: describeList(adminForecastSchema),
});

export const getForecastRoute = createRoute({
  method: 'get',
  path: '/forecasts/{id}',
  request: { params: idParamsSchema },
  responses: { ...forecastResponse, ...notFoundResponse },
});

export const createForecastRoute = createRoute({
  method: 'post',
  path: '/forecasts',
  request: {
    body: describeJsonBody(forecastInputSchema.extend({ forecastDate: calendarDateSchema })),
  },
  responses: { ...forecastResponse, ...invalidRequestResponse },
});

export const updateForecastRoute = createRoute({
  method: 'put',
  path: '/forecasts/{id}',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(forecastInputSchema.extend({ version: versionSchema })),
  },
  responses: { ...forecastResponse, ...editErrorResponses },
});

export const deleteForecastRoute = createRoute({
  method: 'delete',
  path: '/forecasts/{id}',
  request: { params: idParamsSchema },
  responses: { ...forecastResponse, ...notFoundResponse },
});

export const getForecastStatusRoute = createRoute({
  method: 'get',
  path: '/forecast-status',
  responses: { 200: describeJson(forecastStatusSchema, 'The latest fetch, and what is missing.') },
});

export const fetchForecastsRoute = createRoute({
  method: 'post',
  path: '/forecast-fetches',
  responses: { 200: describeJson(forecastStatusSchema, 'The status after the fetch.') },
});
