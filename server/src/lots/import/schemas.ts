import { z } from '@hono/zod-openapi';

import { lotValuesSchema } from '../lotValues.ts';
import { IMPORT_FIELDS, YES_NO_FIELDS } from './importFields.ts';

const columnIndexesSchema = z
  .record(z.enum(IMPORT_FIELDS), z.int().min(0).nullable())
  .describe("The index of each field's column, or null for none.");

const yesNoMeaningSchema = z.object({
  field: z.enum(YES_NO_FIELDS),
  text: z.string().describe('The cell text in lower case.'),
  meaning: z.boolean().nullable().describe('Null is unknown.'),
});

/** Staff's corrections to the automatic match. */
export const lotMappingSchema = z.object({
  columnIndexes: columnIndexesSchema.optional(),
  yesNoMeanings: z.array(yesNoMeaningSchema).max(1000).optional(),
});

const plannedLotSchema = z.object({
  rowNumber: z.int(),
  lot: lotValuesSchema.extend({ id: z.string() }),
});

export const lotImportPlanSchema = z
  .object({
    rowNoun: z.enum(['row', 'feature']),
    columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
    columnIndexes: columnIndexesSchema,
    missingFields: z
      .array(z.enum(IMPORT_FIELDS))
      .describe('Required fields without a column. No row is read until there are none.'),
    yesNoValues: z.array(yesNoMeaningSchema.extend({ rowCount: z.int(), isKnown: z.boolean() })),
    added: z.array(plannedLotSchema),
    changed: z.array(
      plannedLotSchema.extend({
        previousValues: lotValuesSchema.partial().describe('Of the fields that change.'),
      }),
    ),
    rejected: z.array(
      z.object({ rowNumber: z.int(), name: z.string(), causes: z.array(z.string()) }),
    ),
    unchangedCount: z.int(),
    warnings: z.array(z.string()),
    checksum: z.string().describe('Of `added` and `changed`; an import must present it.'),
  })
  .openapi('LotImportPlan');

export const lotImportResultSchema = z
  .object({
    addedCount: z.int(),
    changedCount: z.int(),
    unchangedCount: z.int(),
    warnings: z.array(z.string()),
  })
  .openapi('LotImportResult');

export type LotMapping = z.infer<typeof lotMappingSchema>;
export type YesNoMeaning = z.infer<typeof yesNoMeaningSchema>;
export type LotImportPlan = z.infer<typeof lotImportPlanSchema>;
export type LotImportResult = z.infer<typeof lotImportResultSchema>;
export type LotColumns = LotImportPlan['columnIndexes'];
export type YesNoValue = LotImportPlan['yesNoValues'][number];
export type RejectedRow = LotImportPlan['rejected'][number];
