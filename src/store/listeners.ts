import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { registerAlertListeners } from '../alerts/listeners';
import { programResource } from './cache/resources';
import { registerFeedbackListener } from './feedback/sending';
import { appForegrounded, appStarted, isSyncTrigger } from './lifecycle';
import { locateDevice } from './location';
import type { StartAppListening } from './store';
import { registerTripListeners } from './trip/listeners';

function registerProgramListener(startListening: StartAppListening) {
  startListening({
    // A successful Retry on the first screen shows that the server is back.
    matcher: isAnyOf(isSyncTrigger, api.endpoints.listLots.matchFulfilled),
    effect: (_action, { dispatch }) => dispatch(programResource.refreshIfStale()),
  });
}

/** Repeats on foreground, because the rider may have moved or changed the permission. */
function registerLocationListener(startListening: StartAppListening) {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (_action, { dispatch, getState }) => {
      const { lifecycle, location } = getState();
      // Android's permission prompt also sends the app to the background and back.
      if (lifecycle.isForeground && !location.isLocating) {
        dispatch(locateDevice({ canPrompt: location.status === 'pending' }));
      }
    },
  });
}

export function registerListeners(startListening: StartAppListening) {
  registerProgramListener(startListening);
  registerTripListeners(startListening);
  registerLocationListener(startListening);
  registerAlertListeners(startListening);
  registerFeedbackListener(startListening);
}
