import type { NetworkService } from '../../src/services/network';
import type { Observable } from './observable';
import type { Scenario } from './scenario';

/** Passes requests to `sendRequest` while online, and fails them as fetch does when offline. */
export function createFakeNetwork(
  scenario: Observable<Scenario>,
  sendRequest: NetworkService['fetch'],
): NetworkService {
  const isOnline = () => scenario.get().network === 'online';

  function onConnectionChange(listener: (isOnline: boolean) => void) {
    let wasOnline = isOnline();
    listener(wasOnline);
    return scenario.subscribe(() => {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    });
  }

  return {
    onConnectionChange,

    fetch(request) {
      return new Promise((resolve, reject) => {
        const failRequest = () => reject(new TypeError('Network request failed'));
        if (!isOnline()) {
          failRequest();
          return;
        }
        const unsubscribe = onConnectionChange((isConnected) => isConnected || failRequest());
        request.signal.addEventListener('abort', failRequest);
        sendRequest(request).then(resolve, reject).finally(unsubscribe);
      });
    },
  };
}
