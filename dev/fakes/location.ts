import type { LocationService } from '../../src/services/location';
import type { Observable } from './observable';
import { createFakePermission, type PermissionPrompt } from './permission';
import type { Scenario } from './scenario';
import { waitForDuration } from './wait';

export function createFakeLocation(
  scenario: Observable<Scenario>,
  showPrompt: PermissionPrompt,
): LocationService {
  return {
    ...createFakePermission('locationPermission', scenario, showPrompt),

    async getCurrentLocation(timeoutMs) {
      const { location, locationFix, locationPermission } = scenario.get();
      if (locationPermission !== 'granted') {
        return { status: 'denied' };
      }
      if (locationFix === 'timeout') {
        await waitForDuration(timeoutMs);
      }
      return locationFix === 'found'
        ? { status: 'found', coordinate: location }
        : { status: locationFix };
    },
  };
}
