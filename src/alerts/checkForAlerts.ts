import type { KeyValueStorage } from '../services/device';
import type { Services } from '../services/services';
import { selectHasEnabledSwitch } from '../store/alerts';
import { createAppStore } from '../store/store';
import { refreshToken, syncPreferences } from './preferences';

function createReadOnlyStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    async setItem() {},
    async removeItem() {},
  };
}

/** The background task: displays the alerts that arrived while the app was not on screen. */
export async function checkForAlerts(services: Services): Promise<void> {
  // The app's own store may be alive in this process, and must remain the only writer.
  const storage = createReadOnlyStorage(services.storage);
  const { store, rehydration } = createAppStore({ ...services, storage });
  await rehydration;

  await store.dispatch(syncPreferences());
  const state = store.getState();
  if (selectHasEnabledSwitch(state) && (await services.push.getPermission()) === 'granted') {
    await services.push.checkPending(state.device.id);
    // The check replaces the token if the server no longer knows the device.
    await store.dispatch(refreshToken());
  }
}
