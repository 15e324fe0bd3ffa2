import { createRoute, z } from '@hono/zod-openapi';

import {
  createTextSchema,
  describeError,
  describeJsonBody,
  instantSchema,
  invalidRequestResponse,
} from '../http/schemas.ts';

export const FEEDBACK_CATEGORIES = ['Bug', 'Suggestion', 'Other'] as const;

export const feedbackSubmissionSchema = z
  .object({
    id: z.uuid(),
    deviceId: z.uuid(),
    category: z.enum(FEEDBACK_CATEGORIES).openapi('FeedbackCategory'),
    message: createTextSchema(10, 2000),
    replyEmail: z.email().max(254).nullish(),
    appVersion: createTextSchema(1, 50),
    platform: createTextSchema(1, 50),
    createdAt: instantSchema,
  })
  .openapi('FeedbackSubmission');

export const sendFeedbackRoute = createRoute({
  method: 'post',
  path: '/feedback',
  operationId: 'sendFeedback',
  request: { body: describeJsonBody(feedbackSubmissionSchema) },
  responses: {
    204: { description: 'Stored. Repeating an id stores nothing and succeeds.' },
    429: describeError('Too many messages. Retry-After gives the delay in seconds.'),
    ...invalidRequestResponse,
  },
});
