import type { SerializedError } from '@reduxjs/toolkit';
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

export type RequestError = FetchBaseQueryError | SerializedError;

/** `offline`: the server is unreachable. `server`: it timed out or returned an error. */
export type RequestFailure = 'offline' | 'server';

export function getRequestFailure(error: RequestError): RequestFailure {
  return 'status' in error && error.status === 'FETCH_ERROR' ? 'offline' : 'server';
}

export function hasHttpStatus(error: RequestError | undefined, status: number): boolean {
  return error !== undefined && 'status' in error && error.status === status;
}
