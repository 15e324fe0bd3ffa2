import { minutesToMilliseconds } from 'date-fns';

import { syncFinished } from '../store/alerts';
import { isSyncTrigger } from '../store/lifecycle';
import type { StartAppListening } from '../store/store';
import { checkPermission, refreshToken, syncPreferences } from './preferences';

const SYNC_RETRY_DELAY_MS = minutesToMilliseconds(1);

export function registerAlertListeners(startListening: StartAppListening) {
  startListening({
    matcher: isSyncTrigger,
    async effect(_action, { dispatch }) {
      await dispatch(checkPermission());
      await dispatch(refreshToken());
      await dispatch(syncPreferences());
    },
  });

  // A server outage ends without any event on the device, so a failed sync is also retried on a timer.
  startListening({
    actionCreator: syncFinished,
    async effect({ payload }, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (payload.hasFailed && getState().lifecycle.isForeground) {
        await delay(SYNC_RETRY_DELAY_MS);
        await dispatch(syncPreferences());
      }
    },
  });
}
