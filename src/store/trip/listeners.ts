import { isAnyOf } from '@reduxjs/toolkit';
import { hoursToMilliseconds } from 'date-fns';

import { appForegrounded, appStarted, connectionRestored, isSyncTrigger } from '../lifecycle';
import { placeChosen } from '../places';
import type { StartAppListening } from '../store';
import { isExpired } from './parking';
import type { TripResult } from './searchTrips';
import { accessChanged, endsSwapped, parkingRemoved, queryEdited, viaRemoved } from './slice';
import { planTrip, restoreLastQuery } from './thunks';

/** How long a result stays on screen after its last arrival, in case the rider is running late. */
const RESULT_GRACE_MS = hoursToMilliseconds(1);

const isFormAction = isAnyOf(accessChanged, endsSwapped, placeChosen, queryEdited, viaRemoved);

function isOutdated({ plan, timeMs }: TripResult, nowMs: number): boolean {
  const arrivalsMs = plan.options.map(({ arriveAt }) => Date.parse(arriveAt));
  return Math.max(timeMs, ...arrivalsMs) + RESULT_GRACE_MS < nowMs;
}

export function registerTripListeners(startListening: StartAppListening) {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(restoreLastQuery()),
  });

  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch, getState, extra: { clock } }) => {
      const { search } = getState().trip;
      if (search.status === 'loaded' && isOutdated(search, clock.now())) {
        dispatch(restoreLastQuery());
      }
    },
  });

  // The sheet must never show the outcome of a query other than the form's.
  startListening({
    predicate: (action, { trip }, previous) =>
      isFormAction(action) && trip.query !== previous.trip.query && trip.search.status !== 'idle',
    effect: (_action, { dispatch }) => dispatch(planTrip()),
  });

  startListening({
    actionCreator: connectionRestored,
    effect: (_action, { dispatch, getState }) => {
      const { search } = getState().trip;
      if (search.status === 'failed' && search.failure === 'offline') {
        dispatch(planTrip());
      }
    },
  });

  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch, getState, extra: { clock } }) => {
      const { parking } = getState().trip;
      if (parking && isExpired(parking, clock.now())) {
        dispatch(parkingRemoved());
      }
    },
  });
}
