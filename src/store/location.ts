import { createSlice } from '@reduxjs/toolkit';

import { type Coordinate, getDistanceMeters } from '../lib/coordinate';
import type { LocationResult } from '../services/location';
import { createAppAsyncThunk } from './createAppAsyncThunk';

export const LOCATION_TIMEOUT_MS = 10_000;
/** A smaller change is GPS noise, which would only move the map and sort the lots again. */
const MIN_MOVEMENT_METERS = 25;

export interface LocationState {
  /** The result of the latest attempt, or `pending` before the first one ends. */
  status: LocationResult['status'] | 'pending';
  /** The last known position. It outlives a timeout but not a denial, and is never stored. */
  coordinate: Coordinate | null;
  isLocating: boolean;
}

const initialState: LocationState = { status: 'pending', coordinate: null, isLocating: false };

function hasMoved(previous: Coordinate | null, current: Coordinate): boolean {
  return !previous || getDistanceMeters(previous, current) >= MIN_MOVEMENT_METERS;
}

/** With `canPrompt`, asks for permission if the system still shows its prompt. */
export const locateDevice = createAppAsyncThunk(
  'location/locateDevice',
  async ({ canPrompt }: { canPrompt: boolean }, { extra }): Promise<LocationResult> => {
    let permission = await extra.location.getPermission();
    if (permission === 'undetermined' && canPrompt) {
      permission = await extra.location.requestPermission();
    }
    if (permission !== 'granted') {
      return { status: 'denied' };
    }
    return extra.location.getCurrentLocation(LOCATION_TIMEOUT_MS);
  },
);

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(locateDevice.pending, (state) => {
        state.isLocating = true;
      })
      .addCase(locateDevice.fulfilled, (state, { payload }) => {
        state.isLocating = false;
        state.status = payload.status;
        if (payload.status === 'found') {
          if (hasMoved(state.coordinate, payload.coordinate)) {
            state.coordinate = payload.coordinate;
          }
        } else if (payload.status === 'denied') {
          state.coordinate = null;
        }
      })
      .addCase(locateDevice.rejected, (state) => {
        state.isLocating = false;
        state.status = 'unavailable';
      });
  },
});
