import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import type { KeyValueStorage } from '../services/device';
import { alertsPersistence, alertsSlice } from './alerts';
import type { CacheState } from './cache/createResource';
import {
  airResource,
  lotsResource,
  newsResource,
  programResource,
  vanpoolsResource,
} from './cache/resources';
import { devicePersistence, deviceSlice } from './device';
import { feedbackPersistence, feedbackSlice } from './feedback/slice';
import { lifecycleSlice } from './lifecycle';
import { locationSlice } from './location';
import { lotsSlice } from './lots';
import { type PersistenceOptions, persistSlice } from './persistence';
import { savedPlacesPersistence, savedPlacesSlice } from './places';
import { settingsPersistence, settingsSlice } from './settings';
import { tripPersistence, tripSlice } from './trip/slice';

export function createRootReducer(storage: KeyValueStorage) {
  function persist<State>(slice: { reducer: Reducer<State> }, options: PersistenceOptions<State>) {
    return persistSlice(slice.reducer, options, storage);
  }

  // Annotated because the resources' thunks refer to the root state's type.
  const cache: Reducer<CacheState> = combineReducers({
    program: persist(programResource, programResource.persistence),
    lots: persist(lotsResource, lotsResource.persistence),
    air: persist(airResource, airResource.persistence),
    news: persist(newsResource, newsResource.persistence),
    vanpools: persist(vanpoolsResource, vanpoolsResource.persistence),
  });

  return combineReducers({
    [api.reducerPath]: api.reducer,
    alerts: persist(alertsSlice, alertsPersistence),
    cache,
    device: persist(deviceSlice, devicePersistence),
    feedback: persist(feedbackSlice, feedbackPersistence),
    lifecycle: lifecycleSlice.reducer,
    location: locationSlice.reducer,
    lots: lotsSlice.reducer,
    savedPlaces: persist(savedPlacesSlice, savedPlacesPersistence),
    settings: persist(settingsSlice, settingsPersistence),
    trip: persist(tripSlice, tripPersistence),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
