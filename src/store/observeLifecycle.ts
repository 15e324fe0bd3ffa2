import { AppState } from 'react-native';

import type { NetworkService } from '../services/network';
import type { Unsubscribe } from '../services/types';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  connectionLost,
  connectionRestored,
} from './lifecycle';
import type { AppStore } from './store';

/** Dispatches `appStarted`, then an action for each change of connectivity or foreground state. */
export function observeLifecycle(store: AppStore, network: NetworkService): Unsubscribe {
  const unsubscribeFromNetwork = network.onConnectionChange((isOnline) => {
    if (isOnline !== store.getState().lifecycle.isOnline) {
      store.dispatch(isOnline ? connectionRestored() : connectionLost());
    }
  });

  function handleAppState(appState: string) {
    // iOS reports `inactive` under a system prompt, where the app is still on screen.
    const isForeground = appState !== 'background';
    if (isForeground !== store.getState().lifecycle.isForeground) {
      store.dispatch(isForeground ? appForegrounded() : appBackgrounded());
    }
  }
  // iOS also launches the app in the background, to run the background task.
  handleAppState(AppState.currentState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);

  store.dispatch(appStarted());

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
