import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Waypoint } from '../../lib/waypoint';
import { applyLabel, coordinateLabeled } from '../labelCoordinate';
import { locateDevice } from '../location';
import type { PersistenceOptions } from '../persistence';
import { placeChosen } from '../places';
import { type Parking, parkingSchema } from './parking';
import {
  type Access,
  DEVICE_LOCATION,
  initialQuery,
  removeVia,
  reverseQuery,
  toTripPoint,
  type TripQuery,
  tripQuerySchema,
} from './query';
import { searchTrips, type TripOutcome } from './searchTrips';

export type TripSearch =
  { status: 'idle' } | { status: 'loading'; requestId: string } | TripOutcome;

interface TripState {
  /** The form. Unless `search` is idle, a listener plans again after every edit. */
  query: TripQuery;
  search: TripSearch;
  /** The option that the map draws. */
  selectedIndex: number;
  /** Whether the sheet shows the selected option's steps instead of the list. */
  isOptionOpen: boolean;
  /** Prefills the form on the next launch. */
  lastQuery: TripQuery | null;
  parking: Parking | null;
}

const initialState: TripState = {
  query: initialQuery,
  search: { status: 'idle' },
  selectedIndex: 0,
  isOptionOpen: false,
  lastQuery: null,
  parking: null,
};

function setSearch(state: TripState, search: TripSearch) {
  state.search = search;
  state.selectedIndex = 0;
  state.isOptionOpen = false;
}

function listWaypoints({ query, lastQuery, search, parking }: TripState): Waypoint[] {
  const ends = search.status === 'loaded' ? search.ends : null;
  return [query, lastQuery, ends, parking]
    .flatMap((trip) => (trip ? [trip.start, trip.end] : []))
    .filter((point) => point !== null && point !== DEVICE_LOCATION);
}

/** A dropped pin in `query` may have received its address during the request. */
function withFormLabels(outcome: TripOutcome, query: TripQuery): TripOutcome {
  if (outcome.status === 'failed') {
    return outcome;
  }
  const getEnd = (name: 'start' | 'end') => {
    const point = query[name];
    return point && point !== DEVICE_LOCATION ? point : outcome.ends[name];
  };
  return { ...outcome, ends: { start: getEnd('start'), end: getEnd('end') } };
}

/** Ignores the outcome of any request but the latest. */
function finishSearch(state: TripState, requestId: string, outcome: TripOutcome) {
  if (state.search.status === 'loading' && state.search.requestId === requestId) {
    setSearch(state, withFormLabels(outcome, state.query));
  }
}

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    /** Starts another trip, which is not planned until it is requested. */
    queryPrepared(state, action: PayloadAction<Partial<TripQuery>>) {
      Object.assign(state.query, action.payload);
      setSearch(state, { status: 'idle' });
    },
    queryEdited(state, action: PayloadAction<Partial<Pick<TripQuery, 'time' | 'isWheelchair'>>>) {
      Object.assign(state.query, action.payload);
    },
    accessChanged({ query }, action: PayloadAction<Access>) {
      query.access = action.payload;
      if (action.payload === 'walk') {
        query.via = null;
      }
    },
    endsSwapped(state) {
      state.query = reverseQuery(state.query);
    },
    viaRemoved(state) {
      state.query = removeVia(state.query);
    },
    optionOpened(state, action: PayloadAction<number>) {
      state.selectedIndex = action.payload;
      state.isOptionOpen = true;
    },
    optionClosed(state) {
      state.isOptionOpen = false;
    },
    parkingSaved(state, action: PayloadAction<Parking>) {
      state.parking = action.payload;
    },
    parkingRemoved(state) {
      state.parking = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(placeChosen, (state, { payload: { purpose, waypoint } }) => {
        if (purpose === 'tripStart') {
          state.query.start = toTripPoint(waypoint);
        } else if (purpose === 'tripEnd') {
          // Another end makes this another trip, and no longer the trip back.
          const query = state.query.via?.role === 'return' ? removeVia(state.query) : state.query;
          state.query = { ...query, end: toTripPoint(waypoint) };
        }
      })
      .addCase(coordinateLabeled, (state, { payload }) => {
        listWaypoints(state).forEach((waypoint) => applyLabel(waypoint, payload));
      })
      .addCase(locateDevice.fulfilled, ({ query, search }, { payload }) => {
        const isPrefilled = search.status === 'idle' && query.start === DEVICE_LOCATION;
        if (isPrefilled && payload.status === 'denied') {
          query.start = null;
        }
      })
      .addCase(searchTrips.pending, (state, { meta: { arg: query, requestId } }) => {
        state.query = query;
        // `parking` holds the trip back, so the next morning opens on the outbound trip.
        if (query.start && query.end && query.via?.role !== 'return') {
          state.lastQuery = query;
        }
        setSearch(state, { status: 'loading', requestId });
      })
      .addCase(searchTrips.fulfilled, (state, { meta, payload }) => {
        finishSearch(state, meta.requestId, payload);
      })
      // `searchTrips` rejects only when the location service throws.
      .addCase(searchTrips.rejected, (state, { meta }) => {
        finishSearch(state, meta.requestId, { status: 'failed', failure: 'locationUnavailable' });
      });
  },
});

export const {
  accessChanged,
  endsSwapped,
  optionClosed,
  optionOpened,
  parkingRemoved,
  parkingSaved,
  queryEdited,
  queryPrepared,
  viaRemoved,
} = tripSlice.actions;

export const tripPersistence: PersistenceOptions<TripState> = {
  key: 'trip',
  version: 1,
  fields: { lastQuery: tripQuerySchema.nullable(), parking: parkingSchema.nullable() },
};
