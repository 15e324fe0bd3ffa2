import { createSelector } from '@reduxjs/toolkit';

import type { Coordinate } from '../../lib/coordinate';
import { filterLots, rankLots } from '../../lib/lots';
import { lotsResource } from '../../store/cache/resources';
import type { RootState } from '../../store/store';

export function selectCachedLots(state: RootState) {
  return lotsResource.selectState(state).entry?.data;
}

/** The point from which distances are measured. */
export function selectOrigin(state: RootState): Coordinate | null {
  return state.lots.searchedPlace ?? state.location.coordinate;
}

export const selectRanking = createSelector([selectCachedLots, selectOrigin], (lots, origin) =>
  rankLots(lots ?? [], origin),
);

/** The items keep their identity across filter changes, so their rows do not render again. */
export const selectVisibleLots = createSelector(
  [selectRanking, (state: RootState) => state.lots.filters],
  ({ rankedLots }, filters) => filterLots(rankedLots, filters),
);
