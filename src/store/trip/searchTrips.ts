import { getRequestFailure, hasHttpStatus, type RequestError } from '../../api/errors';
import { api, type PlanTripApiArg, type TripPlan } from '../../api/generated';
import { readResponse } from '../../api/readResponse';
import { i18n } from '../../i18n/i18n';
import { formatCoordinate } from '../../lib/coordinate';
import type { LocationResult } from '../../services/location';
import { createAppAsyncThunk } from '../createAppAsyncThunk';
import { locateDevice } from '../location';
import {
  areEndsDistinct,
  DEVICE_LOCATION,
  isPastTime,
  type TripEnds,
  type TripPoint,
  type TripQuery,
} from './query';

export type TripFailure =
  | 'missingPoint'
  | 'samePoint'
  | 'pastArrival'
  | 'locationDenied'
  | 'locationUnavailable'
  | 'lotUnavailable'
  | 'offline'
  | 'timeout'
  | 'server';

export interface TripResult {
  status: 'loaded';
  plan: TripPlan;
  ends: TripEnds;
  /** The departure or arrival time that was requested. */
  timeMs: number;
}

export type TripOutcome = TripResult | { status: 'failed'; failure: TripFailure };

function createFailure(failure: TripFailure): TripOutcome {
  return { status: 'failed', failure };
}

function resolvePoint(point: TripPoint, location: LocationResult | undefined) {
  if (point !== DEVICE_LOCATION) {
    return point;
  }
  return location?.status === 'found'
    ? { ...location.coordinate, label: i18n.t('common.myLocation'), isDeviceLocation: true }
    : undefined;
}

function toApiArg(query: TripQuery, ends: TripEnds, timeMs: number): PlanTripApiArg {
  const { time, access, via, isWheelchair } = query;
  return {
    from: formatCoordinate(ends.start),
    to: formatCoordinate(ends.end),
    mode: time.mode === 'arrive' ? 'arrive' : 'depart',
    time: new Date(timeMs).toISOString(),
    access,
    lotId: via?.role === 'park' ? via.lotId : undefined,
    returnLotId: via?.role === 'return' ? via.lotId : undefined,
    wheelchair: isWheelchair || undefined,
  };
}

function classifyError(error: RequestError, query: TripQuery): TripFailure {
  if ('status' in error && error.status === 'TIMEOUT_ERROR') {
    return 'timeout';
  }
  // Every other parameter is validated before the request.
  return query.via && hasHttpStatus(error, 400) ? 'lotUnavailable' : getRequestFailure(error);
}

/** Validates `query`, reads the device's position if the query uses it, and requests a plan. */
export const searchTrips = createAppAsyncThunk(
  'trip/searchTrips',
  async (query: TripQuery, { dispatch, extra: { clock } }): Promise<TripOutcome> => {
    if (!query.start || !query.end) {
      return createFailure('missingPoint');
    }
    if (query.time.mode === 'arrive' && isPastTime(query.time, clock.now())) {
      return createFailure('pastArrival');
    }

    const location = [query.start, query.end].includes(DEVICE_LOCATION)
      ? await dispatch(locateDevice({ canPrompt: true })).unwrap()
      : undefined;
    const start = resolvePoint(query.start, location);
    const end = resolvePoint(query.end, location);
    if (!start || !end) {
      return createFailure(
        location?.status === 'denied' ? 'locationDenied' : 'locationUnavailable',
      );
    }
    const ends = { start, end };
    if (!areEndsDistinct(ends)) {
      return createFailure('samePoint');
    }

    const timeMs = query.time.mode === 'now' ? clock.now() : query.time.timeMs;
    const request = api.endpoints.planTrip.initiate(toApiArg(query, ends, timeMs), {
      forceRefetch: true,
    });
    try {
      return { status: 'loaded', plan: await readResponse(dispatch(request)), ends, timeMs };
    } catch (error) {
      return createFailure(classifyError(error as RequestError, query));
    }
  },
);
