import type { Coordinate } from '../../src/lib/coordinate';
import type { PermissionStatus } from '../../src/services/types';
import { FIXTURE_DEVICE_LOCATION } from '../fixtures/program';

/** The conditions that the fakes simulate. They read it on every call, so it can change live. */
export interface Scenario {
  location: Coordinate;
  locationFix: 'found' | 'timeout' | 'unavailable';
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  network: 'online' | 'offline';
  /** Applies to the fixture API. `timeout` never responds; `rateLimited` applies to feedback. */
  apiBehavior: 'normal' | 'delay' | 'timeout' | 'fail' | 'rateLimited' | 'empty';
}

export const defaultScenario: Scenario = {
  location: FIXTURE_DEVICE_LOCATION,
  locationFix: 'found',
  locationPermission: 'granted',
  notificationPermission: 'undetermined',
  network: 'online',
  apiBehavior: 'normal',
};
