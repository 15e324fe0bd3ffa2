import { createRoute, z } from '@hono/zod-openapi';

import { VEHICLE_MODES } from '../gtfs/feed.ts';
import {
  coordinateParameterSchema,
  createTextSchema,
  describeJson,
  instantSchema,
  invalidRequestResponse,
} from '../http/schemas.ts';

const stepModeSchema = z
  .enum(['walk', 'bike', 'drive', 'park', ...VEHICLE_MODES])
  .openapi('StepMode');

const stepPointSchema = z
  .object({
    name: z.string().describe("Empty for the trip's own start and end, which the client labels."),
    lat: z.number(),
    lng: z.number(),
    stopId: z.string().optional(),
    lotId: z.string().optional(),
  })
  .openapi('StepPoint');

const transitDetailsSchema = z
  .object({
    tripId: z.string(),
    routeName: z.string(),
    routeColor: z.string(),
    headsign: z.string(),
    stops: z
      .array(
        z.object({ name: z.string(), lat: z.number(), lng: z.number(), arriveAt: instantSchema }),
      )
      .describe('The stops between from and to, both excluded.'),
    isInSeatTransfer: z.boolean().describe('The rider stays on board from the previous step.'),
    headwayMinutes: z.int().optional().describe('Present if the times are approximate.'),
  })
  .openapi('TransitDetails');

const routeStepSchema = z
  .object({
    instruction: z.string(),
    mode: stepModeSchema,
    durationMin: z.int(),
    departAt: instantSchema,
    arriveAt: instantSchema,
    distanceMeters: z.int(),
    polyline: z.string(),
    estimated: z.boolean(),
    from: stepPointSchema,
    to: stepPointSchema,
    transit: transitDetailsSchema.optional(),
  })
  .openapi('RouteStep');

const routeOptionSchema = z
  .object({
    index: z.int(),
    durationMin: z.int(),
    departAt: instantSchema,
    arriveAt: instantSchema,
    transfers: z.int(),
    modes: z.array(stepModeSchema),
    polyline: z.string(),
    steps: z.array(routeStepSchema),
    hasAfternoonReturn: z
      .boolean()
      .optional()
      .describe(
        'On an option that parks before noon: whether transit returns to the lot that afternoon.',
      ),
  })
  .openapi('RouteOption');

const tripPlanSchema = z
  .object({
    options: z.array(routeOptionSchema),
    reason: z.enum(['noService', 'outsideArea', 'scheduleExpired', 'noSchedule']).nullable(),
    nextDepartAt: instantSchema.nullable(),
    isParkAndRideAvailable: z
      .boolean()
      .optional()
      .describe('With access=walk and no option: whether access=drive finds one.'),
    lastReturnAt: instantSchema
      .nullable()
      .optional()
      .describe("With returnLotId: when the day's last trip back to the lot leaves from."),
  })
  .openapi('TripPlan');

export const planTripRoute = createRoute({
  method: 'get',
  path: '/trip',
  operationId: 'planTrip',
  request: {
    query: z.object({
      from: coordinateParameterSchema,
      to: coordinateParameterSchema,
      mode: z.enum(['depart', 'arrive']),
      time: instantSchema,
      access: z.enum(['walk', 'drive', 'bike']).default('walk'),
      lotId: createTextSchema(1, 100).optional(),
      returnLotId: createTextSchema(1, 100).optional(),
      wheelchair: z.stringbool().default(false).openapi({ type: 'boolean' }),
    }),
  },
  responses: {
    200: describeJson(tripPlanSchema, 'Up to five options, or the reason that there is none.'),
    ...invalidRequestResponse,
  },
});
