import { createRoute, z } from '@hono/zod-openapi';

import {
  calendarDateSchema,
  createTextSchema,
  describeError,
  describeJson,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { COUNT_NAMES, REGION_FILE_KINDS, REGION_FILE_STATUSES } from './files/regionFile.ts';

const kindSchema = z.enum(REGION_FILE_KINDS).openapi('RegionFileKind');
const fileReferenceSchema = z.object({ id: z.int(), fileName: z.string() });
const dateRangeSchema = z.object({ firstDate: calendarDateSchema, lastDate: calendarDateSchema });

const coveragePeriodSchema = dateRangeSchema
  .extend({ file: fileReferenceSchema.nullable().describe('Null in a gap between schedules.') })
  .openapi('CoveragePeriod');

const regionFileSchema = fileReferenceSchema
  .extend({
    kind: kindSchema,
    status: z.enum(REGION_FILE_STATUSES),
    byteCount: z.int(),
    importedAt: instantSchema,
    importedBy: z.string(),
    counts: z.array(z.object({ name: z.enum(COUNT_NAMES), count: z.int() })),
    schedule: z
      .object({
        agencyNames: z.array(z.string()),
        timeZone: z.string(),
        firstServiceDate: calendarDateSchema,
        lastServiceDate: calendarDateSchema,
      })
      .optional(),
    warnings: z.array(z.string()),
  })
  .openapi('RegionFile');

const regionFileDetailSchema = regionFileSchema
  .extend({
    isInOtherArea: z.boolean().describe('No other active file covers any of its area.'),
    overlaps: z
      .array(dateRangeSchema.extend({ file: fileReferenceSchema }))
      .describe('Dates from today on that another active schedule covers too.'),
    coverageWithFile: z.array(coveragePeriodSchema),
    coverageWithoutFile: z.array(coveragePeriodSchema),
    alternative: regionFileSchema
      .optional()
      .describe(
        'For streets and addresses: the version that activation replaces, or that rollback restores.',
      ),
  })
  .openapi('RegionFileDetail');

const regionOverviewSchema = z
  .object({
    files: z.array(regionFileSchema).describe('Newest first.'),
    coverage: z.array(coveragePeriodSchema).describe('From today to the last service date.'),
    maxFileBytes: z.int(),
  })
  .openapi('RegionOverview');

export type RegionFileSummary = z.infer<typeof regionFileSchema>;
export type RegionFileDetail = z.infer<typeof regionFileDetailSchema>;

const params = z.object({ id: z.coerce.number().pipe(z.int32()).openapi({ type: 'integer' }) });
const errorResponses = { ...invalidRequestResponse, ...notFoundResponse };
const changeResponses = {
  204: { description: 'The server that answered has loaded the change. Others follow.' },
  ...errorResponses,
};

export const getRegionOverviewRoute = createRoute({
  method: 'get',
  path: '/region',
  responses: { 200: describeJson(regionOverviewSchema, 'Every stored file.') },
});

export const uploadRegionFileRoute = createRoute({
  method: 'post',
  path: '/region',
  request: {
    query: z.object({ kind: kindSchema, fileName: createTextSchema(1, 255) }),
    body: {
      content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
      required: true,
    },
  },
  responses: {
    200: describeJson(regionFileSchema, 'The same file was already stored.'),
    201: describeJson(regionFileSchema, 'The file is valid and stored, but not yet active.'),
    400: describeError('The file is invalid. The message names the file, line and cause.'),
    413: describeError('The file is larger than maxFileBytes.'),
    503: describeError('Other uploads are in progress.'),
  },
});

export const getRegionFileRoute = createRoute({
  method: 'get',
  path: '/region/{id}',
  request: { params },
  responses: {
    200: describeJson(regionFileDetailSchema, 'The file, compared with the active files.'),
    ...errorResponses,
  },
});

export const activateRegionFileRoute = createRoute({
  method: 'post',
  path: '/region/{id}/activate',
  request: { params },
  responses: changeResponses,
});

export const rollBackRegionFileRoute = createRoute({
  method: 'post',
  path: '/region/{id}/rollback',
  request: { params },
  responses: { ...changeResponses, 409: describeError('The file is not active.') },
});

export const deleteRegionFileRoute = createRoute({
  method: 'delete',
  path: '/region/{id}',
  request: { params },
  responses: {
    200: describeJson(regionFileSchema, 'The deleted file.'),
    409: describeError('The file is active.'),
    ...errorResponses,
  },
});
