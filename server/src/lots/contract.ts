import { createRoute, z } from '@hono/zod-openapi';

import { VEHICLE_MODES } from '../gtfs/feed.ts';
import {
  calendarDateSchema,
  describeJson,
  idParamsSchema,
  instantSchema,
  notFoundResponse,
} from '../http/schemas.ts';

const lotRouteSchema = z
  .object({ name: z.string(), color: z.string(), mode: z.enum(VEHICLE_MODES) })
  .openapi('LotRoute');

const lotDepartureSchema = z
  .object({
    route: lotRouteSchema,
    headsign: z.string(),
    stopName: z.string(),
    departAt: instantSchema,
  })
  .openapi('LotDeparture');

export const lotClosureSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  reason: z.string(),
});

const lotSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    intersection: z.string(),
    lat: z.number(),
    lng: z.number(),
    spaces: z.int().nullable(),
    lighted: z.boolean().nullable(),
    bikeRacks: z.boolean().nullable(),
    bikeLockers: z.boolean().nullable(),
    bikeNotes: z.string().nullable(),
    notes: z.string().nullable(),
    updatedAt: instantSchema,
    active: z.boolean(),
    routes: z.array(lotRouteSchema),
    closure: lotClosureSchema
      .nullable()
      .describe('The current or next closure. Both dates are inclusive.'),
  })
  .openapi('Lot');

const lotDetailSchema = lotSchema
  .extend({ departures: z.array(lotDepartureSchema) })
  .openapi('LotDetail');

export type Lot = z.infer<typeof lotSchema>;

export const listLotsRoute = createRoute({
  method: 'get',
  path: '/lots',
  operationId: 'listLots',
  responses: { 200: describeJson(z.array(lotSchema), 'The active lots.') },
});

export const getLotRoute = createRoute({
  method: 'get',
  path: '/lots/{id}',
  operationId: 'getLot',
  request: { params: idParamsSchema },
  responses: {
    200: describeJson(lotDetailSchema, 'The lot with its next scheduled departures.'),
    ...notFoundResponse,
  },
});
