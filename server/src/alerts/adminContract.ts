import { createRoute, z } from '@hono/zod-openapi';

import { createListQuerySchema, describeList } from '../admin/list.ts';
import {
  createTextSchema,
  describeError,
  describeJson,
  describeJsonBody,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { ALERT_TYPES } from './PushSender.ts';

const contentReferenceSchema = z.object({
  type: z.enum(ALERT_TYPES),
  contentId: createTextSchema(1, 100),
});

const alertStatusSchema = z.enum([
  'scheduled',
  'sending',
  'sent',
  'missed',
  'withdrawn',
  'replaced',
]);
export type AlertStatus = z.infer<typeof alertStatusSchema>;

const adminAlertSchema = contentReferenceSchema
  .extend({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    status: alertStatusSchema,
    staffName: z.string().nullable().describe('Null for an automatic alert.'),
    sendAt: instantSchema,
    sentAt: instantSchema.nullable(),
    recipientCount: z.int(),
    deliveredCount: z.int().describe('Devices that acknowledged it.'),
  })
  .openapi('AdminAlert');

const alertPreviewSchema = z
  .object({
    title: z.string(),
    body: z.string(),
    recipientCount: z.int(),
    sequence: z.int().describe("1 for the content's first alert."),
  })
  .openapi('AlertPreview');

const sendErrorResponses = {
  ...invalidRequestResponse,
  ...notFoundResponse,
  409: describeError('Riders cannot see the content, or this sequence was already sent.'),
};

export const listAlertHistoryRoute = createRoute({
  method: 'get',
  path: '/alerts',
  request: {
    query: createListQuerySchema(['sendAt'], z.object({ type: z.enum(ALERT_TYPES).optional() })),
  },
  responses: describeList(adminAlertSchema),
});

export const previewAlertRoute = createRoute({
  method: 'get',
  path: '/alert-preview',
  request: { query: contentReferenceSchema },
  responses: {
    200: describeJson(alertPreviewSchema, 'What sending an alert now would send, and to how many.'),
    ...sendErrorResponses,
  },
});

export const sendAlertRoute = createRoute({
  method: 'post',
  path: '/alerts',
  request: {
    body: describeJsonBody(
      contentReferenceSchema.extend({ sequence: z.int32().min(1).describe("The preview's.") }),
    ),
  },
  responses: {
    200: describeJson(z.object({ id: z.string() }), 'The alert is queued.'),
    ...sendErrorResponses,
  },
});

export const countSubscribersRoute = createRoute({
  method: 'get',
  path: '/subscribers',
  responses: {
    200: describeJson(
      z.object({ air: z.int(), news: z.int(), vanpool: z.int() }),
      'The number of subscribed devices per alert type.',
    ),
  },
});
