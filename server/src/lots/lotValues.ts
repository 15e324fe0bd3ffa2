import { z } from '@hono/zod-openapi';

import { createTextSchema, latitudeSchema, longitudeSchema } from '../http/schemas.ts';
import { LOT_TEXT_MAX_LENGTHS, MAX_SPACES } from './lotFields.ts';

function createNoteSchema(maxLength: number) {
  return createTextSchema(0, maxLength)
    .nullable()
    .transform((text) => text || null);
}

/** The rules for a lot, whether it comes from the admin form or from a file. */
export const lotValuesSchema = z.object({
  name: createTextSchema(1, LOT_TEXT_MAX_LENGTHS.name),
  intersection: createTextSchema(1, LOT_TEXT_MAX_LENGTHS.intersection),
  lat: latitudeSchema,
  lng: longitudeSchema,
  spaces: z.int().min(0).max(MAX_SPACES).nullable(),
  lighted: z.boolean().nullable(),
  bikeRacks: z.boolean().nullable(),
  bikeLockers: z.boolean().nullable(),
  bikeNotes: createNoteSchema(LOT_TEXT_MAX_LENGTHS.bikeNotes),
  notes: createNoteSchema(LOT_TEXT_MAX_LENGTHS.notes),
  active: z.boolean(),
});

export type LotValues = z.infer<typeof lotValuesSchema>;

export interface StoredLot extends LotValues {
  id: string;
}
