import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query/react';

import type { NetworkService } from '../services/network';
import type { Services } from '../services/services';
import type { DeviceState } from '../store/device';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * RTK Query recognizes a timeout by the error's name, but React Native's fetch rejects every
 * aborted request with an `AbortError`.
 */
async function sendRequest(network: NetworkService, request: Request): Promise<Response> {
  try {
    return await network.fetch(request);
  } catch (error) {
    if (request.signal.aborted) {
      throw Object.assign(new Error('The request timed out'), { name: 'TimeoutError' });
    }
    throw error;
  }
}

const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  FetchBaseQueryError,
  object,
  FetchBaseQueryMeta
> = (args, queryApi, extraOptions) => {
  const { configuration, network } = queryApi.extra as Services;
  const { device } = queryApi.getState() as { device: DeviceState };

  const query = fetchBaseQuery({
    baseUrl: configuration.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: (request) => sendRequest(network, request as Request),
    prepareHeaders: (headers) => headers.set('X-Device-Id', device.id),
  });
  return query(args, queryApi, extraOptions);
};

/** `generated.ts` injects the endpoints. */
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
