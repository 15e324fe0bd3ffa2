import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../network';

export function createNetworkService(): NetworkService {
  // The reachability probe polls a third-party host; a failed API request reveals the same thing.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request) => fetch(request),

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
