import createClient from 'openapi-fetch';
import { HttpError } from 'react-admin';

import type { components, paths } from './generated.ts';

export type Schemas = components['schemas'];

const NO_RESPONSE_ERROR = {
  code: 'noResponse',
  message: 'The server did not answer. Check your connection, then try again.',
  fields: undefined,
};

/**
 * Converts the API's error body. react-admin copies `body.errors` into a form's errors, where
 * `root` holds those of no field. A form without errors counts as saved, and can be left unasked.
 */
export function toHttpError(status: number, body?: Partial<Schemas['ErrorBody']>): HttpError {
  const { code, fields, message } = body?.error ?? NO_RESPONSE_ERROR;
  const cause = fields ? Object.values(fields).join('. ') : message;
  return new HttpError(cause, status, { code, errors: fields ?? { root: { code, cause } } });
}

/** `fetch` that rejects with an `HttpError` whose message staff can read. */
export async function sendRequest(input: RequestInfo, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, init).catch((error: Error) => {
    throw error.name === 'AbortError' ? error : toHttpError(0);
  });
  if (!response.ok) {
    throw toHttpError(response.status, await response.json().catch(() => undefined));
  }
  return response;
}

/** Typed calls for whatever is not a plain list, create, edit or delete. */
export const api = createClient<paths>({ fetch: sendRequest });

/** Returns the response body. A failed call has already rejected. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
