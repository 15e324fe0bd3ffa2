import { createRoute, z } from '@hono/zod-openapi';

import { editErrorResponses, versionSchema } from '../../admin/versions.ts';
import {
  calendarDateSchema,
  createTextSchema,
  describeJson,
  describeJsonBody,
  idParamsSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../../http/schemas.ts';
import { CLOSURE_REASON_MAX_LENGTH } from '../lotFields.ts';

const closureDateSchema = calendarDateSchema.refine(
  (date) => date >= '2000',
  'Use a year from 2000 on',
);

const closureValuesSchema = z.object({
  startDate: closureDateSchema,
  endDate: closureDateSchema,
  reason: createTextSchema(1, CLOSURE_REASON_MAX_LENGTH),
});
const closureEditSchema = closureValuesSchema.extend({ version: versionSchema });
const closureSchema = closureEditSchema
  .extend({ id: z.string(), lotId: z.string() })
  .openapi('AdminLotClosure');

export type ClosureValues = z.infer<typeof closureValuesSchema>;
export type ClosureEdit = z.infer<typeof closureEditSchema>;

const closureParamsSchema = z.object({ id: z.uuid() });
const closureResponse = { 200: describeJson(closureSchema, 'The closure.') };

export const listClosuresRoute = createRoute({
  method: 'get',
  path: '/lots/{id}/closures',
  request: { params: idParamsSchema },
  responses: { 200: describeJson(z.array(closureSchema), "The lot's closures, latest first.") },
});

export const createClosureRoute = createRoute({
  method: 'post',
  path: '/lots/{id}/closures',
  request: { params: idParamsSchema, body: describeJsonBody(closureValuesSchema) },
  responses: { ...closureResponse, ...invalidRequestResponse, ...notFoundResponse },
});

export const updateClosureRoute = createRoute({
  method: 'put',
  path: '/lot-closures/{id}',
  request: { params: closureParamsSchema, body: describeJsonBody(closureEditSchema) },
  responses: { ...closureResponse, ...editErrorResponses },
});

export const deleteClosureRoute = createRoute({
  method: 'delete',
  path: '/lot-closures/{id}',
  request: { params: closureParamsSchema },
  responses: { ...closureResponse, ...invalidRequestResponse, ...notFoundResponse },
});
