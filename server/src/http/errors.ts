import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** An error that the client caused or can act on. `fields` maps a parameter to its message. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: ContentfulStatusCode;
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    status: ContentfulStatusCode,
    code: string,
    message: string,
    fields?: Record<string, string>,
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toBody() {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'notFound', `No ${resource} has the id "${id}".`);
}

export function createValidationError(fields: Record<string, string>): ApiError {
  const message = Object.entries(fields)
    .map(([name, cause]) => `${name}: ${cause}`)
    .join('; ');
  return new ApiError(400, 'invalidRequest', message, fields);
}
