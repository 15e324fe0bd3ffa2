import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useIsForeground } from './useLifecycle';

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const updateNow = () => setNowMs(clock.now());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isForeground]);

  return nowMs;
}
