import { z } from '@hono/zod-openapi';

import { ApiError } from '../http/errors.ts';
import { describeError, invalidRequestResponse, notFoundResponse } from '../http/schemas.ts';

export const versionSchema = z.int32().describe('The version that the form was opened with.');

export const editErrorResponses = {
  ...invalidRequestResponse,
  ...notFoundResponse,
  409: describeError('The record changed after the form was opened.'),
};

/** Call it on a row selected `for update`, then write `version + 1` in the same transaction. */
export function assertCurrentVersion(row: { version: number }, expectedVersion: number): void {
  if (row.version !== expectedVersion) {
    throw new ApiError(
      409,
      'editConflict',
      'Someone else changed this record after you opened it, so your changes were not saved.',
    );
  }
}
