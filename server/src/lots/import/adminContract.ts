import { createRoute, z } from '@hono/zod-openapi';

import { createJsonParameterSchema } from '../../admin/list.ts';
import { limitBodySize } from '../../http/limits.ts';
import { createTextSchema, describeError, describeJson } from '../../http/schemas.ts';
import { LOT_FILE_LIMITS } from './importFields.ts';
import { lotImportPlanSchema, lotImportResultSchema, lotMappingSchema } from './schemas.ts';

/** Room for the mapping and the multipart framing. */
const FORM_OVERHEAD_BYTES = 500_000;

const fileNameSchema = createTextSchema(1, 255);

const previewFormSchema = z.object({
  file: z
    .file()
    .refine((file) => fileNameSchema.safeParse(file.name).success, 'Invalid file name')
    .openapi({ type: 'string', format: 'binary' }),
  mapping: createJsonParameterSchema(lotMappingSchema)
    .optional()
    .describe("JSON with the plan's `columnIndexes` and `yesNoMeanings`, as staff corrected them."),
});
const importFormSchema = previewFormSchema.extend({ checksum: z.string() });

export type PreviewForm = z.infer<typeof previewFormSchema>;

function describeForm<Schema extends z.ZodType>(schema: Schema) {
  return { body: { content: { 'multipart/form-data': { schema } }, required: true } };
}

const middleware = limitBodySize(LOT_FILE_LIMITS.maxBytes + FORM_OVERHEAD_BYTES);
const fileErrorResponses = {
  400: describeError('The file cannot be used.'),
  413: describeError('The file is too large.'),
};

export const previewLotImportRoute = createRoute({
  method: 'post',
  path: '/lot-imports/preview',
  middleware,
  request: describeForm(previewFormSchema),
  responses: {
    200: describeJson(lotImportPlanSchema, 'What an import would do. Nothing is stored.'),
    ...fileErrorResponses,
  },
});

export const importLotsRoute = createRoute({
  method: 'post',
  path: '/lot-imports',
  middleware,
  request: describeForm(importFormSchema),
  responses: {
    200: describeJson(lotImportResultSchema, 'Every row was imported.'),
    409: describeError('The lots changed after the preview.'),
    ...fileErrorResponses,
  },
});
