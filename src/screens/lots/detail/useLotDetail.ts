import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { getRequestFailure, hasHttpStatus } from '../../../api/errors';
import { type Lot, useGetLotQuery } from '../../../api/generated';
import { useCachedLot } from '../../../hooks/useCachedLot';
import { useIsForeground, useIsOnline } from '../../../hooks/useLifecycle';
import { lotsResource } from '../../../store/cache/resources';
import { useAppDispatch } from '../../../store/hooks';

const DEPARTURE_POLL_INTERVAL_MS = 60_000;
const NOT_FOUND_STATUS = 404;

/** A closure or a new schedule changes a lot without changing its `updatedAt`. */
function isSameRevision(a: Lot, b: Lot): boolean {
  const listRouteNames = ({ routes }: Lot) => routes.map(({ name }) => name);
  return (
    a.updatedAt === b.updatedAt &&
    shallowEqual(a.closure, b.closure) &&
    shallowEqual(listRouteNames(a), listRouteNames(b))
  );
}

/** Returns the cached lot at once, and the server's lot and departures when they arrive. */
export function useLotDetail(lotId: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const cachedLot = useCachedLot(lotId);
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
