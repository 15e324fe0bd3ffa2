import type { Services } from '../../src/services/services';
import { createAppStore } from '../../src/store/store';

/** Creates the store without any screen, and resolves once its stored state is restored. */
export async function launchStore(services: Services) {
  const { store, rehydration } = createAppStore(services);
  await rehydration;
  return store;
}
