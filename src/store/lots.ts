import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LotFilter } from '../lib/lots';
import type { Waypoint } from '../lib/waypoint';
import { applyLabel, coordinateLabeled } from './labelCoordinate';
import { placeChosen } from './places';

interface LotsState {
  filters: LotFilter[];
  /** Replaces the device's position as the origin of distances. */
  searchedPlace: Waypoint | null;
}

const initialState: LotsState = { filters: [], searchedPlace: null };

export const lotsSlice = createSlice({
  name: 'lots',
  initialState,
  reducers: {
    filterToggled(state, { payload: filter }: PayloadAction<LotFilter>) {
      state.filters = state.filters.includes(filter)
        ? state.filters.filter((other) => other !== filter)
        : [...state.filters, filter];
    },
    filtersCleared(state) {
      state.filters = [];
    },
    searchedPlaceCleared(state) {
      state.searchedPlace = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(placeChosen, (state, { payload: { purpose, waypoint } }) => {
      if (purpose === 'lots') {
        state.searchedPlace = waypoint.isDeviceLocation ? null : waypoint;
      }
    });
    builder.addCase(coordinateLabeled, (state, { payload }) => {
      applyLabel(state.searchedPlace, payload);
    });
  },
});

export const { filterToggled, filtersCleared, searchedPlaceCleared } = lotsSlice.actions;
