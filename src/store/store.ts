import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PAUSE, PERSIST, persistStore, PURGE, REHYDRATE } from 'redux-persist';

import { api } from '../api/generated';
import type { Services } from '../services/services';
import { registerListeners } from './listeners';
import { createRootReducer, type RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, Services>;

/** The development checks skip server responses, which take too long to traverse. */
const RESPONSE_PATHS = [api.reducerPath, 'cache'];
const SLOW_CHECK_WARNING_MS = 1000;

/** Creates the store and starts restoring its state. `rehydration` resolves once that is done. */
export function createAppStore(services: Services) {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  registerListeners(listenerMiddleware.startListening);

  const checkOptions = { ignoredPaths: RESPONSE_PATHS, warnAfter: SLOW_CHECK_WARNING_MS };
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: checkOptions,
        serializableCheck: {
          ...checkOptions,
          ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REHYDRATE],
        },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

  /** Cancels the pending retries, and makes the last write to storage. */
  function closeStore() {
    listenerMiddleware.clearListeners();
    persistor.pause();
    persistor.flush();
  }

  return { store, rehydration, closeStore };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
