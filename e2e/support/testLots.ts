import type { Locator, Page } from '@playwright/test';

import { HOME } from '../../server/dev/sample-region/landmarks.ts';
import { callAdminApi, searchRecords } from './staffActions.ts';

/** At the rider's home, so first in their list. */
export const TEST_LOT = {
  name: 'Harrow Green',
  intersection: 'Mill Ln & Oak St',
  lat: HOME.lat,
  lng: HOME.lng,
  spaces: 40,
  lighted: null,
  bikeRacks: null,
  bikeLockers: null,
  bikeNotes: null,
  notes: 'Entered by staff.',
  active: true,
};

export function createTestLot(admin: Page, overrides: Partial<typeof TEST_LOT> = {}) {
  return callAdminApi(admin, 'POST', 'lots', { ...TEST_LOT, ...overrides });
}

export async function deleteTestLots(admin: Page): Promise<void> {
  for (const lot of await searchRecords(admin, 'lots', TEST_LOT.name)) {
    await callAdminApi(admin, 'PUT', `lots/${lot.id}`, { ...lot, active: false });
    await callAdminApi(admin, 'DELETE', `lots/${lot.id}`);
  }
}

export function getTestLotRow(phone: Locator): Locator {
  return phone.getByRole('button', { name: new RegExp(`^${TEST_LOT.name},`) });
}
