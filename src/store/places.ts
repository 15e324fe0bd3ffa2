import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Waypoint, waypointSchema } from '../lib/waypoint';
import { applyLabel, coordinateLabeled } from './labelCoordinate';
import type { PersistenceOptions } from './persistence';

export type SavedPlaceName = 'home' | 'work';

/** What the rider is choosing a place for. */
export type PlacePurpose = 'lots' | 'tripStart' | 'tripEnd' | SavedPlaceName;

/** The result of the place search and the map picker. The slice that owns `purpose` handles it. */
export const placeChosen = createAction<{ purpose: PlacePurpose; waypoint: Waypoint }>(
  'places/placeChosen',
);

type SavedPlacesState = Record<SavedPlaceName, Waypoint | null>;

const initialState: SavedPlacesState = { home: null, work: null };

export function isSavedPlaceName(purpose: PlacePurpose): purpose is SavedPlaceName {
  return purpose === 'home' || purpose === 'work';
}

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState,
  reducers: {
    savedPlaceRemoved(state, action: PayloadAction<SavedPlaceName>) {
      state[action.payload] = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(placeChosen, (state, { payload }) => {
      if (isSavedPlaceName(payload.purpose)) {
        state[payload.purpose] = payload.waypoint;
      }
    });
    builder.addCase(coordinateLabeled, (state, { payload }) => {
      applyLabel(state.home, payload);
      applyLabel(state.work, payload);
    });
  },
});

export const { savedPlaceRemoved } = savedPlacesSlice.actions;

export const savedPlacesPersistence: PersistenceOptions<SavedPlacesState> = {
  key: 'savedPlaces',
  version: 1,
  fields: { home: waypointSchema.nullable(), work: waypointSchema.nullable() },
};
