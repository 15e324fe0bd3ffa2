import { type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { observeLifecycle } from './observeLifecycle';
import { createAppStore } from './store';

/** Renders nothing until the stored state is restored. The splash screen covers that time. */
export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [{ store, rehydration }] = useState(() => createAppStore(services));
  const [isRehydrated, setIsRehydrated] = useState(false);

  useEffect(() => {
    rehydration.then(() => setIsRehydrated(true));
  }, [rehydration]);

  useEffect(() => {
    if (isRehydrated) {
      return observeLifecycle(store, services.network);
    }
  }, [isRehydrated, store, services]);

  return isRehydrated && <Provider store={store}>{children}</Provider>;
}
