import { type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { observeLifecycle } from './observeLifecycle';
import { type AppStore, createAppStore } from './store';

/** Renders nothing until the stored state is restored. The splash screen covers that time. */
export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [restoredStore, setRestoredStore] = useState<AppStore>();

  useEffect(() => {
    const { store, rehydration, closeStore } = createAppStore(services);
    rehydration.then(() => setRestoredStore(store));
    // Android can mount the app again in the same process, where two stores would share the storage.
    return closeStore;
  }, [services]);

  useEffect(
    () => restoredStore && observeLifecycle(restoredStore, services.network),
    [restoredStore, services],
  );

  return restoredStore && <Provider store={restoredStore}>{children}</Provider>;
}
