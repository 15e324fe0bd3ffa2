import { createRoute, z } from '@hono/zod-openapi';

import {
  createJsonParameterSchema,
  createListQuerySchema,
  describeList,
  searchTextSchema,
} from '../admin/list.ts';
import {
  describeJson,
  describeJsonBody,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { FEEDBACK_CATEGORIES, feedbackSubmissionSchema } from './contract.ts';

const feedbackItemSchema = z
  .object({
    ...feedbackSubmissionSchema.shape,
    receivedAt: instantSchema,
    handledAt: instantSchema.nullable(),
  })
  .openapi('FeedbackItem');

const filterSchema = z.object({
  q: searchTextSchema,
  category: z.enum(FEEDBACK_CATEGORIES).optional(),
  status: z.enum(['new', 'handled']).optional(),
});

export type FeedbackFilter = z.infer<typeof filterSchema>;

const params = z.object({ id: z.uuid() });
const itemResponses = {
  200: describeJson(feedbackItemSchema, 'The message.'),
  ...invalidRequestResponse,
  ...notFoundResponse,
};

export const listFeedbackRoute = createRoute({
  method: 'get',
  path: '/feedback',
  request: { query: createListQuerySchema(['receivedAt', 'category'], filterSchema) },
  responses: describeList(feedbackItemSchema),
});

export const exportFeedbackRoute = createRoute({
  method: 'get',
  path: '/feedback.csv',
  request: { query: z.object({ filter: createJsonParameterSchema(filterSchema).prefault('{}') }) },
  responses: {
    200: { content: { 'text/csv': { schema: z.string() } }, description: 'Every match.' },
    ...invalidRequestResponse,
  },
});

export const getFeedbackRoute = createRoute({
  method: 'get',
  path: '/feedback/{id}',
  request: { params },
  responses: itemResponses,
});

export const markFeedbackRoute = createRoute({
  method: 'put',
  path: '/feedback/{id}/handled',
  request: { params, body: describeJsonBody(z.object({ isHandled: z.boolean() })) },
  responses: itemResponses,
});

export const deleteFeedbackRoute = createRoute({
  method: 'delete',
  path: '/feedback/{id}',
  request: { params },
  responses: itemResponses,
});
