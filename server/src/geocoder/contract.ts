import { createRoute, z } from '@hono/zod-openapi';

import {
  coordinateParameterSchema,
  describeError,
  describeJson,
  invalidRequestResponse,
} from '../http/schemas.ts';

const placeSchema = z
  .object({
    label: z.string(),
    detail: z.string(),
    kind: z.enum(['address', 'intersection', 'street', 'stop', 'lot']),
    lat: z.number(),
    lng: z.number(),
    lotId: z.string().optional(),
  })
  .openapi('Place');

export type Place = z.infer<typeof placeSchema>;

export const searchPlacesRoute = createRoute({
  method: 'get',
  path: '/geo/search',
  operationId: 'searchPlaces',
  request: {
    query: z.object({
      q: z.string().trim().min(1).max(200),
      near: coordinateParameterSchema.optional(),
    }),
  },
  responses: {
    200: describeJson(z.array(placeSchema), 'At most 8 places, best first.'),
    ...invalidRequestResponse,
  },
});

export const reverseGeocodeRoute = createRoute({
  method: 'get',
  path: '/geo/reverse',
  operationId: 'reverseGeocode',
  request: { query: z.object({ coordinate: coordinateParameterSchema }) },
  responses: {
    200: describeJson(placeSchema, 'The nearest place.'),
    404: describeError('No place is near the coordinate.'),
    ...invalidRequestResponse,
  },
});
