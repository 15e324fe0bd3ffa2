import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { getRequestFailure, hasHttpStatus } from '../../../api/errors';
import { type Lot, useGetLotQuery } from '../../../api/generated';
import { useIsForeground, useIsOnline } from '../../../hooks/useLifecycle';
import { lotsResource } from '../../../store/cache/resources';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCachedLots } from '../selectors';

const DEPARTURE_POLL_INTERVAL_MS = 60_000;
const NOT_FOUND_STATUS = 404;

function isSameRevision(a: Lot, b: Lot): boolean {
  return a.updatedAt === b.updatedAt && shallowEqual(a.closure, b.closure);
}

/** Returns the cached lot at once, and the server's lot and departures when they arrive. */
export function useLotDetail(lotId: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const cachedLot = useAppSelector((state) =>
    selectCachedLots(state)?.find(({ id }) => id === lotId),
  );
  const { data, error, isFetching, refetch } = useGetLotQuery(
    { id: lotId },
    { pollingInterval: isVisible ? DEPARTURE_POLL_INTERVAL_MS : 0 },
  );

  useEffect(() => {
    if (isOnline && isForeground) {
      refetch();
    }
  }, [isOnline, isForeground, refetch]);

  const isRemoved = hasHttpStatus(error, NOT_FOUND_STATUS);
  const isCacheOutdated = Boolean(
    cachedLot && (isRemoved || (data && !isSameRevision(data, cachedLot))),
  );
  useEffect(() => {
    if (isCacheOutdated) {
      dispatch(lotsResource.refresh());
    }
  }, [dispatch, isCacheOutdated]);

  return {
    lot: isRemoved ? undefined : (data ?? cachedLot),
    departures: data?.departures,
    failure: error && !isFetching ? getRequestFailure(error) : undefined,
    isRemoved,
    retry: refetch,
  };
}
