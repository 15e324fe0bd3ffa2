import { randomUUID } from 'node:crypto';

import { z } from '@hono/zod-openapi';

import { ApiError } from '../http/errors.ts';
import { describeError, invalidRequestResponse } from '../http/schemas.ts';

export const newRecordIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Expected 1 to 64 letters, digits, hyphens or underscores')
  .optional()
  .transform((id) => id ?? randomUUID())
  .describe('Chosen when the form opens, so that a repeated submit cannot create a second record.');

export const createErrorResponses = {
  ...invalidRequestResponse,
  409: describeError('A record with this id exists.'),
};

export function createDuplicateError(recordName: string): ApiError {
  const message = `This ${recordName} is already saved. Open it from the list to change it.`;
  return new ApiError(409, 'alreadyExists', message);
}
