import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { RequestFailure } from '../api/errors';
import type { Resource } from '../store/cache/createResource';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsForeground, useIsOnline } from './useLifecycle';

export interface CachedResource<Data> {
  /** With neither `data` nor `failure`, the first load is in progress. */
  data: Data | undefined;
  fetchedAt: number | undefined;
  /** Why `data` is missing or possibly out of date. */
  failure: RequestFailure | undefined;
  /** True during a call of `refresh`, and not during automatic refreshes. */
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

/** Returns the stored data at once, and refreshes stale data on focus, foreground and reconnect. */
export function useCachedResource<Data>(resource: Resource<Data>): CachedResource<Data> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const entry = useAppSelector((state) => resource.selectState(state).entry);
  const failure = useAppSelector((state): RequestFailure | undefined => {
    const resourceState = resource.selectState(state);
    if (!resourceState.entry && resourceState.requestCount > 0) {
      return undefined;
    }
    if (!state.lifecycle.isOnline) {
      return 'offline';
    }
    return resourceState.hasFailed ? 'server' : undefined;
  });

  useFocusEffect(
    useCallback(() => {
      if (isOnline && isForeground) {
        dispatch(resource.refreshIfStale());
      }
    }, [dispatch, resource, isOnline, isForeground]),
  );

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(resource.refresh());
    setIsRefreshing(false);
  }, [dispatch, resource]);

  return { data: entry?.data, fetchedAt: entry?.fetchedAt, failure, isRefreshing, refresh };
}
