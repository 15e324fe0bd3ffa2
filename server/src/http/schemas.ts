import { z } from '@hono/zod-openapi';

const YEAR_ERROR = 'Expected a year from 1900 to 2999';
const hasSupportedYear = (text: string) => /^(19|2)/.test(text);

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_ERROR);
export const calendarDateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_ERROR);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinateSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** Trimmed text that PostgreSQL can store, which excludes the NUL character. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain the NUL character');
}

export const idParamsSchema = z.object({ id: createTextSchema(1, 100) });

/** A `lat,lng` query parameter. */
export const coordinateParameterSchema = z
  .string()
  .regex(/^-?\d{1,3}(\.\d+)?,-?\d{1,3}(\.\d+)?$/, 'Expected "lat,lng" in decimal degrees')
  .transform((text) => {
    const [lat, lng] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(coordinateSchema)
  .openapi({ type: 'string', example: '39.0,-78.0' });

const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .openapi('ErrorBody');

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { content: { 'application/json': { schema } }, description };
}

/** `required` makes the router validate a request that has no body. */
export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { content: { 'application/json': { schema } }, required: true };
}

export function describeError(description: string) {
  return describeJson(errorSchema, description);
}

export const invalidRequestResponse = { 400: describeError('A parameter is invalid.') };
export const notFoundResponse = { 404: describeError('No such record.') };
