import { createRoute, z } from '@hono/zod-openapi';

import {
  createTextSchema,
  describeError,
  describeJson,
  describeJsonBody,
  instantSchema,
  invalidRequestResponse,
} from '../http/schemas.ts';
import { MAX_MESSAGE_COUNT } from './messages.ts';
import { ALERT_TYPES } from './PushSender.ts';

const deviceParamsSchema = z.object({ deviceId: z.uuid() });

const deviceErrorResponses = {
  ...invalidRequestResponse,
  403: describeError('The X-Device-Id header differs from deviceId.'),
};

const notificationPreferencesSchema = z
  .object({
    pushToken: createTextSchema(1, 4096).nullable(),
    vanpool: z.boolean(),
    airQuality: z.boolean(),
    news: z.boolean(),
    updatedAt: instantSchema,
  })
  .openapi('NotificationPreferences');

const alertMessageSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.object({ type: z.enum(ALERT_TYPES), id: z.string().optional() }),
  })
  .openapi('AlertMessage');

export const savePreferencesRoute = createRoute({
  method: 'put',
  path: '/devices/{deviceId}/prefs',
  operationId: 'savePreferences',
  request: { params: deviceParamsSchema, body: describeJsonBody(notificationPreferencesSchema) },
  responses: { 204: { description: 'Saved.' }, ...deviceErrorResponses },
});

export const listAlertsRoute = createRoute({
  method: 'get',
  path: '/devices/{deviceId}/alerts',
  operationId: 'listAlerts',
  request: {
    params: deviceParamsSchema,
    query: z.object({ timeoutSeconds: z.coerce.number().int().min(0).max(25).default(0) }),
  },
  responses: {
    200: describeJson(
      z.array(alertMessageSchema),
      'Unacknowledged alerts. With none, the request waits up to timeoutSeconds for one.',
    ),
    404: describeError('The device is not registered. Save its preferences again.'),
    ...deviceErrorResponses,
  },
});

export const acknowledgeAlertsRoute = createRoute({
  method: 'post',
  path: '/devices/{deviceId}/alerts/ack',
  operationId: 'acknowledgeAlerts',
  request: {
    params: deviceParamsSchema,
    body: describeJsonBody(
      z.object({ ids: z.array(createTextSchema(1, 100)).max(MAX_MESSAGE_COUNT) }),
    ),
  },
  responses: { 204: { description: 'Acknowledged.' }, ...deviceErrorResponses },
});
