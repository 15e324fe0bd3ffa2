import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../network';
import { sendRequest } from './sendRequest';

export function createNetworkService(): NetworkService {
  // The reachability probe polls a third-party host; a failed API request reveals the same thing.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no connection change while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    fetch: sendRequest,

    onConnectionChange(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state (null) counts as online, so that requests are attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
