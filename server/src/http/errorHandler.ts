import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from '../db/database.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { ApiError } from './errors.ts';

function toApiError(error: Error): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof InputFileError) {
    return new ApiError(400, 'invalidFile', error.message);
  }
  if (error instanceof HTTPException && error.status === 403) {
    return new ApiError(403, 'forbidden', 'The request came from another site.');
  }
  if (error instanceof HTTPException) {
    return new ApiError(error.status, 'invalidRequest', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'unavailable', 'The database is unavailable. Try again shortly.');
  }
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    let apiError = toApiError(error);
    if (!apiError) {
      logger.error({ err: error }, 'Request failed');
      apiError = new ApiError(500, 'internalError', 'The server could not complete the request.');
    }
    return context.json(apiError.toBody(), apiError.status);
  };
}
