import createClient from 'openapi-fetch';
import { HttpError } from 'react-admin';

import type { components, paths } from './generated.ts';

export type Schemas = components['schemas'];

/** Converts the API's error body. react-admin shows `body.errors` beside the form's fields. */
export function toHttpError(status: number, body?: Partial<Schemas['ErrorBody']>): HttpError {
  const { code, fields, message = 'The server did not answer. Try again.' } = body?.error ?? {};
  const summary = fields ? Object.values(fields).join('. ') : message;
  return new HttpError(summary, status, { code, errors: fields });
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
