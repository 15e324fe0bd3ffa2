import { createRoute, z } from '@hono/zod-openapi';

import { createListQuerySchema, describeList, searchTextSchema } from '../admin/list.ts';
import { createErrorResponses, newRecordIdSchema } from '../admin/newRecords.ts';
import { editErrorResponses, versionSchema } from '../admin/versions.ts';
import {
  calendarDateSchema,
  createTextSchema,
  describeJson,
  describeJsonBody,
  idParamsSchema,
  instantSchema,
  notFoundResponse,
} from '../http/schemas.ts';
import { newsPostSchema } from './contract.ts';
import {
  NEWS_CATEGORIES,
  NEWS_MAX_LENGTHS,
  NEWS_STATUSES,
  isWebAddress,
  LINK_ERROR,
} from './fields.ts';

const linkSchema = createTextSchema(0, NEWS_MAX_LENGTHS.link)
  .refine((link) => link === '' || isWebAddress(link), LINK_ERROR)
  .nullish()
  .transform((link) => link || null);

const postInputSchema = z.object({
  title: createTextSchema(1, NEWS_MAX_LENGTHS.title),
  summary: createTextSchema(1, NEWS_MAX_LENGTHS.summary),
  body: createTextSchema(1, NEWS_MAX_LENGTHS.body),
  category: z.enum(NEWS_CATEGORIES),
  eventDate: calendarDateSchema.nullable().default(null),
  link: linkSchema,
  status: z.enum(NEWS_STATUSES),
  publishedAt: instantSchema.nullish().describe('Read only when status is "scheduled".'),
  shouldAlert: z.boolean().default(true),
});

export type PostInput = z.infer<typeof postInputSchema>;

const adminPostSchema = z
  .object({
    ...newsPostSchema.shape,
    status: z.enum(NEWS_STATUSES),
    publishedAt: instantSchema.nullable(),
    shouldAlert: z.boolean(),
    hasAlerted: z.boolean().describe('If true, publishing the post again alerts nobody.'),
    updatedAt: instantSchema,
    version: z.int(),
  })
  .openapi('AdminNewsPost');

const postResponse = { 200: describeJson(adminPostSchema, 'The post.') };

export const listPostsRoute = createRoute({
  method: 'get',
  path: '/news',
  request: {
    query: createListQuerySchema(
      ['publishedAt', 'title', 'category'],
      z.object({ q: searchTextSchema, status: z.enum(NEWS_STATUSES).optional() }),
    ),
  },
  responses: describeList(adminPostSchema),
});

export const getPostRoute = createRoute({
  method: 'get',
  path: '/news/{id}',
  request: { params: idParamsSchema },
  responses: { ...postResponse, ...notFoundResponse },
});

export const createPostRoute = createRoute({
  method: 'post',
  path: '/news',
  request: { body: describeJsonBody(postInputSchema.extend({ id: newRecordIdSchema })) },
  responses: { ...postResponse, ...createErrorResponses },
});

export const updatePostRoute = createRoute({
  method: 'put',
  path: '/news/{id}',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(postInputSchema.extend({ version: versionSchema })),
  },
  responses: { ...postResponse, ...editErrorResponses },
});

export const deletePostRoute = createRoute({
  method: 'delete',
  path: '/news/{id}',
  request: { params: idParamsSchema },
  responses: { ...postResponse, ...notFoundResponse },
});
