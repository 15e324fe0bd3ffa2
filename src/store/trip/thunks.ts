import type { Waypoint } from '../../lib/waypoint';
import type { TripLotRequest } from '../../navigation/routes';
import type { AppThunk } from '../store';
import { createLotQuery } from './lotQuery';
import {
  createReturnQuery,
  findParking,
  getReturnTime,
  isParked,
  type Parking,
  shouldReplaceParking,
} from './parking';
import {
  areEndsDistinct,
  clampDeparture,
  DEPART_NOW,
  DEVICE_LOCATION,
  getVehicle,
  isPastTime,
  type TripQuery,
} from './query';
import { searchTrips } from './searchTrips';
import { optionOpened, parkingSaved, queryPrepared } from './slice';

/** Plans the form's query, with `changes` applied to it. */
export function planTrip(changes?: Partial<TripQuery>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const query = { ...getState().trip.query, ...changes };
    dispatch(searchTrips({ ...query, time: clampDeparture(query.time, clock.now()) }));
  };
}

/**
 * Prefills the form without planning. A time that has passed becomes now, and a trip does not start
 * with a vehicle that is still at a lot.
 */
export function restoreLastQuery(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { lastQuery, parking } = getState().trip;
    if (!lastQuery) {
      return;
    }
    const time = isPastTime(lastQuery.time, clock.now()) ? DEPART_NOW : lastQuery.time;
    const query = { ...lastQuery, time };
    const isVehicleParked = parking?.vehicle === query.access && isParked(parking, clock.now());
    dispatch(queryPrepared(isVehicleParked ? { ...query, access: 'walk', via: null } : query));
  };
}

/** Plans to `place`. A start that is the place itself is replaced by the device's location. */
export function planTripToPlace(place: Waypoint): AppThunk {
  return (dispatch, getState) => {
    const { start } = getState().trip.query;
    const isStartUsable =
      start === DEVICE_LOCATION || (start && areEndsDistinct({ start, end: place }));
    dispatch(planTrip({ start: isStartUsable ? start : DEVICE_LOCATION, end: place }));
  };
}

/** Fills the form from a lot's page, and plans if both ends are then known. */
export function applyLotRequest(request: TripLotRequest): AppThunk {
  return (dispatch, getState) => {
    const { trip, location } = getState();
    const query = createLotQuery(trip.query, request, location.status !== 'denied');
    dispatch(query.start && query.end ? planTrip(query) : queryPrepared(query));
  };
}

function findSelectedParking(): AppThunk<Parking | undefined> {
  return (_dispatch, getState, { clock }) => {
    const { query, search, selectedIndex } = getState().trip;
    if (search.status !== 'loaded') {
      return undefined;
    }
    const option = search.plan.options[selectedIndex];
    return findParking(option, search.ends, getVehicle(query.access), clock.now());
  };
}

/** Shows the steps of the option at `index`, and remembers its lot for the trip back. */
export function openOption(index: number): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(optionOpened(index));
    const parking = dispatch(findSelectedParking());
    if (parking && shouldReplaceParking(getState().trip.parking, parking, clock.now())) {
      dispatch(parkingSaved(parking));
    }
  };
}

export function planReturnTrip(parking: Parking, timeZone: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(planTrip(createReturnQuery(parking, getReturnTime(parking, clock.now(), timeZone))));
  };
}

/** Plans the trip back from the open option, whose lot replaces any that is remembered. */
export function planReturnFromOption(timeZone: string): AppThunk {
  return (dispatch) => {
    const parking = dispatch(findSelectedParking());
    if (parking) {
      dispatch(parkingSaved(parking));
      dispatch(planReturnTrip(parking, timeZone));
    }
  };
}
