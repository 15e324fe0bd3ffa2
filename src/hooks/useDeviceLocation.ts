import { useCallback } from 'react';

import type { LocationResult } from '../services/location';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { locateDevice, type LocationState } from '../store/location';

interface DeviceLocation extends LocationState {
  /** Asks for permission if necessary, then reads the position. Never rejects. */
  locate: () => Promise<LocationResult>;
}

export function useDeviceLocation(): DeviceLocation {
  const dispatch = useAppDispatch();
  const location = useAppSelector((state) => state.location);

  const locate = useCallback(async (): Promise<LocationResult> => {
    const action = await dispatch(locateDevice({ canPrompt: true }));
    return locateDevice.fulfilled.match(action) ? action.payload : { status: 'unavailable' };
  }, [dispatch]);

  return { ...location, locate };
}
