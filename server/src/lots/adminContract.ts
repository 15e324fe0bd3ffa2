import { createRoute, z } from '@hono/zod-openapi';

import { createListQuerySchema, describeList, searchTextSchema } from '../admin/list.ts';
import { editErrorResponses, versionSchema } from '../admin/versions.ts';
import {
  describeError,
  describeJson,
  describeJsonBody,
  idParamsSchema,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { lotClosureSchema } from './contract.ts';
import { lotValuesSchema } from './lotValues.ts';

const lotStatusSchema = z.enum(['open', 'closed', 'inactive']);
const lotFilterSchema = z.object({ q: searchTextSchema, status: lotStatusSchema.optional() });
const lotEditSchema = lotValuesSchema.extend({ version: versionSchema });

const adminLotSchema = lotValuesSchema
  .extend({
    id: z.string(),
    version: z.int(),
    updatedAt: instantSchema,
    status: lotStatusSchema,
    closure: lotClosureSchema.nullable().describe('The current or next closure.'),
  })
  .openapi('AdminLot');

const lotMarkerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    status: lotStatusSchema,
  })
  .openapi('LotMarker');

export type LotStatus = z.infer<typeof lotStatusSchema>;
export type LotFilter = z.infer<typeof lotFilterSchema>;
export type LotEdit = z.infer<typeof lotEditSchema>;

const lotResponse = { 200: describeJson(adminLotSchema, 'The lot.') };

export const listAdminLotsRoute = createRoute({
  method: 'get',
  path: '/lots',
  request: {
    query: createListQuerySchema(['name', 'spaces', 'updatedAt'], lotFilterSchema),
  },
  responses: describeList(adminLotSchema),
});

export const listLotMarkersRoute = createRoute({
  method: 'get',
  path: '/lot-markers',
  request: { query: lotFilterSchema },
  responses: {
    200: describeJson(z.array(lotMarkerSchema), 'Every matching lot, for the map.'),
    ...invalidRequestResponse,
  },
});

export const getAdminLotRoute = createRoute({
  method: 'get',
  path: '/lots/{id}',
  request: { params: idParamsSchema },
  responses: { ...lotResponse, ...notFoundResponse },
});

export const createLotRoute = createRoute({
  method: 'post',
  path: '/lots',
  request: { body: describeJsonBody(lotValuesSchema) },
  responses: { ...lotResponse, ...invalidRequestResponse },
});

export const updateLotRoute = createRoute({
  method: 'put',
  path: '/lots/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(lotEditSchema) },
  responses: { ...lotResponse, ...editErrorResponses },
});

export const deleteLotRoute = createRoute({
  method: 'delete',
  path: '/lots/{id}',
  request: { params: idParamsSchema },
  responses: { ...lotResponse, ...notFoundResponse, 409: describeError('The lot is active.') },
});

export const exportLotsRoute = createRoute({
  method: 'get',
  path: '/lot-export',
  responses: {
    200: { content: { 'text/csv': { schema: z.string() } }, description: 'Every lot.' },
  },
});
