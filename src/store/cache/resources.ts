import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { z } from 'zod';

import { api } from '../../api/generated';
import { createResource } from './createResource';
import {
  airForecastSchema,
  lotSchema,
  newsPostSchema,
  programSchema,
  vanpoolOpeningSchema,
} from './schemas';

export const AIR_FORECAST_COUNT = 7;
export const NEWS_PAGE_SIZE = 20;

const { endpoints } = api;
const requestOptions = { forceRefetch: true };

export const programResource = createResource({
  name: 'program',
  schema: programSchema,
  maxAgeMs: minutesToMilliseconds(1),
  startRequest: (dispatch) => dispatch(endpoints.getProgram.initiate(undefined, requestOptions)),
});

export const lotsResource = createResource({
  name: 'lots',
  schema: z.array(lotSchema),
  maxAgeMs: hoursToMilliseconds(24),
  startRequest: (dispatch) => dispatch(endpoints.listLots.initiate(undefined, requestOptions)),
});

export const airResource = createResource({
  name: 'air',
  schema: z.array(airForecastSchema),
  maxAgeMs: minutesToMilliseconds(1),
  startRequest: (dispatch) =>
    dispatch(endpoints.listAirForecasts.initiate({ limit: AIR_FORECAST_COUNT }, requestOptions)),
});

/** The first page only. */
export const newsResource = createResource({
  name: 'news',
  schema: z.array(newsPostSchema),
  maxAgeMs: minutesToMilliseconds(1),
  startRequest: (dispatch) =>
    dispatch(endpoints.listNewsPosts.initiate({ page: 1, size: NEWS_PAGE_SIZE }, requestOptions)),
});

export const vanpoolsResource = createResource({
  name: 'vanpools',
  schema: z.array(vanpoolOpeningSchema),
  maxAgeMs: minutesToMilliseconds(1),
  startRequest: (dispatch) =>
    dispatch(endpoints.listVanpoolOpenings.initiate(undefined, requestOptions)),
});
