import { programResource } from './cache/resources';
import { isSyncTrigger } from './lifecycle';
import type { StartAppListening } from './store';

function registerProgramListener(startListening: StartAppListening) {
  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch }) => dispatch(programResource.refreshIfStale()),
  });
}

export function registerListeners(startListening: StartAppListening) {
  registerProgramListener(startListening);
}
