import { createRoute, z } from '@hono/zod-openapi';

import {
  calendarDateSchema,
  describeJson,
  idParamsSchema,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { NEWS_CATEGORIES } from './fields.ts';

export const newsPostSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    summary: z.string(),
    body: z.string().describe('Plain text. A blank line separates paragraphs.'),
    category: z.enum(NEWS_CATEGORIES).openapi('NewsCategory'),
    eventDate: calendarDateSchema.nullable(),
    link: z.string().nullable(),
    publishedAt: instantSchema,
  })
  .openapi('NewsPost');

export const listNewsPostsRoute = createRoute({
  method: 'get',
  path: '/news',
  operationId: 'listNewsPosts',
  request: {
    query: z.object({
      page: z.coerce.number().int().min(1).max(100_000).default(1),
      size: z.coerce.number().int().min(1).max(100).default(20),
    }),
  },
  responses: {
    200: describeJson(z.array(newsPostSchema), 'Published posts, newest first.'),
    ...invalidRequestResponse,
  },
});

export const getNewsPostRoute = createRoute({
  method: 'get',
  path: '/news/{id}',
  operationId: 'getNewsPost',
  request: { params: idParamsSchema },
  responses: { 200: describeJson(newsPostSchema, 'The published post.'), ...notFoundResponse },
});
