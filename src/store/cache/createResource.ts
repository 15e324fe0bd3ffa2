import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistState } from 'redux-persist';
import { z } from 'zod';

import type { AirForecast, Lot, NewsPost, Program, VanpoolOpening } from '../../api/generated';
import { type QueryRequest, readResponse } from '../../api/readResponse';
import type { PersistenceOptions } from '../persistence';
import type { AppDispatch, AppThunk } from '../store';

interface ResourceData {
  program: Program;
  lots: Lot[];
  air: AirForecast[];
  news: NewsPost[];
  vanpools: VanpoolOpening[];
}

type ResourceName = keyof ResourceData;

interface CacheEntry<Data> {
  data: Data;
  /** Milliseconds since the Unix epoch. */
  fetchedAt: number;
}

export interface ResourceState<Data> {
  entry: CacheEntry<Data> | null;
  /** The number of requests in flight. */
  requestCount: number;
  /** Whether the latest finished request failed. */
  hasFailed: boolean;
}

export type CacheState = {
  [Name in ResourceName]: ResourceState<ResourceData[Name]> & { _persist: PersistState };
};

interface ResourceOptions<Name extends ResourceName> {
  name: Name;
  schema: z.ZodType<ResourceData[Name]>;
  /** The age from which `refreshIfStale` requests the data again. */
  maxAgeMs: number;
  startRequest: (dispatch: AppDispatch) => QueryRequest<ResourceData[Name]>;
}

export interface Resource<Data> {
  selectState(state: { cache: CacheState }): ResourceState<Data>;
  /** Resolves when the request ends, and never rejects. */
  refresh(): AppThunk<Promise<void>>;
  refreshIfStale(): AppThunk<Promise<void>>;
}

/** Defines a server response that is stored on the device together with the time of its request. */
export function createResource<Name extends ResourceName>({
  name,
  schema,
  maxAgeMs,
  startRequest,
}: ResourceOptions<Name>) {
  type Data = ResourceData[Name];
  const initialState: ResourceState<Data> = { entry: null, requestCount: 0, hasFailed: false };

  const slice = createSlice({
    name: `cache/${name}`,
    initialState,
    reducers: {
      requestStarted(state) {
        state.requestCount += 1;
      },
      requestFailed(state) {
        state.requestCount -= 1;
        state.hasFailed = true;
      },
      requestSucceeded: (state, action: PayloadAction<CacheEntry<Data>>) => ({
        entry: action.payload,
        requestCount: state.requestCount - 1,
        hasFailed: false,
      }),
    },
  });
  const { requestStarted, requestFailed, requestSucceeded } = slice.actions;

  const resource: Resource<Data> = {
    selectState: (state) => state.cache[name],

    refresh:
      () =>
      async (dispatch, _getState, { clock }) => {
        dispatch(requestStarted());
        try {
          const data = await readResponse(startRequest(dispatch));
          dispatch(requestSucceeded({ data, fetchedAt: clock.now() }));
        } catch {
          dispatch(requestFailed());
        }
      },

    refreshIfStale:
      () =>
      async (dispatch, getState, { clock }) => {
        const { entry, hasFailed } = resource.selectState(getState());
        // The absolute value also expires an entry from before the device's clock was set back.
        const isFresh = entry && Math.abs(clock.now() - entry.fetchedAt) <= maxAgeMs;
        const isEmpty = Array.isArray(entry?.data) && entry.data.length === 0;
        if (getState().lifecycle.isOnline && (!isFresh || isEmpty || hasFailed)) {
          await dispatch(resource.refresh());
        }
      },
  };

  const persistence: PersistenceOptions<ResourceState<Data>> = {
    key: slice.name,
    version: 1,
    fields: {
      entry: z.object({ data: schema, fetchedAt: z.number() }) as z.ZodType<CacheEntry<Data>>,
    },
  };

  return { ...resource, reducer: slice.reducer, persistence };
}
