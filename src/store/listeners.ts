import { programResource } from './cache/resources';
import { appForegrounded, isSyncTrigger } from './lifecycle';
import { locateDevice } from './location';
import type { StartAppListening } from './store';
import { registerTripListeners } from './trip/listeners';

function registerProgramListener(startListening: StartAppListening) {
  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch }) => dispatch(programResource.refreshIfStale()),
  });
}

/** The rider may have moved, or changed the permission in Settings. */
function registerLocationListener(startListening: StartAppListening) {
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch, getState }) => {
      // Android's permission prompt also sends the app to the background and back.
      if (!getState().location.isLocating) {
        dispatch(locateDevice({ canPrompt: false }));
      }
    },
  });
}

export function registerListeners(startListening: StartAppListening) {
  registerProgramListener(startListening);
  registerTripListeners(startListening);
  registerLocationListener(startListening);
}
