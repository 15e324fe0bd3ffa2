import { createRoute, z } from '@hono/zod-openapi';

import { createListQuerySchema, describeList, searchTextSchema } from '../admin/list.ts';
import { createErrorResponses, newRecordIdSchema } from '../admin/newRecords.ts';
import { editErrorResponses, versionSchema } from '../admin/versions.ts';
import {
  createTextSchema,
  describeJson,
  describeJsonBody,
  idParamsSchema,
  instantSchema,
  notFoundResponse,
} from '../http/schemas.ts';
import { vanpoolOpeningSchema } from './contract.ts';
import { MAX_SEAT_COUNT, VANPOOL_MAX_LENGTHS, VANPOOL_STATUSES } from './fields.ts';

const openingInputSchema = z.object({
  originArea: createTextSchema(1, VANPOOL_MAX_LENGTHS.area),
  destinationArea: createTextSchema(1, VANPOOL_MAX_LENGTHS.area),
  schedule: createTextSchema(1, VANPOOL_MAX_LENGTHS.schedule),
  seatsOpen: z.int('Enter a whole number').min(1).max(MAX_SEAT_COUNT),
  contactNote: createTextSchema(1, VANPOOL_MAX_LENGTHS.contactNote),
  expiresAt: instantSchema.transform((instant) => new Date(instant)),
});

const adminOpeningSchema = z
  .object({
    ...vanpoolOpeningSchema.shape,
    isFilled: z.boolean(),
    status: z.enum(VANPOOL_STATUSES),
    version: z.int(),
  })
  .openapi('AdminVanpoolOpening');

const openingResponse = { 200: describeJson(adminOpeningSchema, 'The opening.') };

export const listOpeningsRoute = createRoute({
  method: 'get',
  path: '/vanpools',
  request: {
    query: createListQuerySchema(
      ['postedAt', 'expiresAt', 'originArea', 'seatsOpen'],
      z.object({ q: searchTextSchema, status: z.enum(VANPOOL_STATUSES).optional() }),
    ),
  },
  responses: describeList(adminOpeningSchema),
});

export const getOpeningRoute = createRoute({
  method: 'get',
  path: '/vanpools/{id}',
  request: { params: idParamsSchema },
  responses: { ...openingResponse, ...notFoundResponse },
});

export const createOpeningRoute = createRoute({
  method: 'post',
  path: '/vanpools',
  request: { body: describeJsonBody(openingInputSchema.extend({ id: newRecordIdSchema })) },
  responses: { ...openingResponse, ...createErrorResponses },
});

export const updateOpeningRoute = createRoute({
  method: 'put',
  path: '/vanpools/{id}',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(
      openingInputSchema.extend({ isFilled: z.boolean(), version: versionSchema }),
    ),
  },
  responses: { ...openingResponse, ...editErrorResponses },
});

export const deleteOpeningRoute = createRoute({
  method: 'delete',
  path: '/vanpools/{id}',
  request: { params: idParamsSchema },
  responses: { ...openingResponse, ...notFoundResponse },
});
