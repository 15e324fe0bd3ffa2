import { isAnyOf } from '@reduxjs/toolkit';

import { appStarted, connectionRestored, isSyncTrigger } from '../lifecycle';
import { placeChosen } from '../places';
import type { StartAppListening } from '../store';
import { isExpired } from './parking';
import { DEPART_NOW, isPastTime } from './query';
import {
  accessChanged,
  endsSwapped,
  parkingRemoved,
  queryEdited,
  queryPrepared,
  viaRemoved,
} from './slice';
import { planTrip } from './thunks';

const isFormAction = isAnyOf(accessChanged, endsSwapped, placeChosen, queryEdited, viaRemoved);

export function registerTripListeners(startListening: StartAppListening) {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, getState, extra: { clock } }) => {
      const { lastQuery } = getState().trip;
      if (lastQuery) {
        const time = isPastTime(lastQuery.time, clock.now()) ? DEPART_NOW : lastQuery.time;
        dispatch(queryPrepared({ ...lastQuery, time }));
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
