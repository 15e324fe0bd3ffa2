import { createRoute, z } from '@hono/zod-openapi';

import {
  describeJson,
  invalidRequestResponse,
  latitudeSchema,
  longitudeSchema,
} from '../http/schemas.ts';

const lineSchema = z.array(z.array(z.number()));

const basemapSchema = z
  .object({
    type: z.literal('FeatureCollection'),
    features: z.array(
      z.object({
        type: z.literal('Feature'),
        properties: z.object({
          kind: z.enum(['water', 'park', 'highway', 'major', 'minor', 'path']),
          name: z.string().optional(),
        }),
        geometry: z.union([
          z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
          z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
        ]),
      }),
    ),
  })
  .openapi('Basemap');

export type BasemapFeatures = z.infer<typeof basemapSchema>;
export type BasemapFeature = BasemapFeatures['features'][number];

const boundingBoxSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(,-?\d+(\.\d+)?){3}$/, 'Expected "west,south,east,north"')
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .openapi({ type: 'string', example: '-78.1,38.9,-77.9,39.1' });

export const getBasemapRoute = createRoute({
  method: 'get',
  path: '/geo/basemap',
  operationId: 'getBasemap',
  request: {
    query: z.object({ bbox: boundingBoxSchema, zoom: z.coerce.number().min(0).max(22) }),
  },
  responses: {
    200: describeJson(basemapSchema, 'Streets, water and parks as GeoJSON.'),
    ...invalidRequestResponse,
  },
});
