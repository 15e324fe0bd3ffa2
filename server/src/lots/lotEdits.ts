import { eq } from 'drizzle-orm';

import { assertCurrentVersion } from '../admin/versions.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { getProgramDate } from '../program/getProgramDate.ts';
import type { Actor } from '../staff/audit.ts';
import type { LotEdit } from './adminContract.ts';
import { getAdminLot } from './adminQueries.ts';
import { changeLots } from './changeLots.ts';
import { createLotId } from './createLotId.ts';
import type { LotValues } from './lotValues.ts';
import { lots } from './tables.ts';

export function createLot(dependencies: AppDependencies, actor: Actor, values: LotValues) {
  const today = getProgramDate(dependencies);
  return changeLots(dependencies, actor, async ({ transaction, now, recordChange }) => {
    const rows = await transaction.select({ id: lots.id }).from(lots);
    const id = createLotId(values.name, new Set(rows.map((row) => row.id.toLowerCase())));
    await transaction.insert(lots).values({ ...values, id, updatedAt: now });
    await recordChange(`Added the lot "${values.name}"`, id);
    return getAdminLot(transaction, id, today);
  });
}

export function updateLot(dependencies: AppDependencies, actor: Actor, id: string, edit: LotEdit) {
  const today = getProgramDate(dependencies);
  return changeLots(dependencies, actor, async ({ transaction, now, recordChange }) => {
    const lot = await getAdminLot(transaction, id, today);
    assertCurrentVersion(lot, edit.version);
    await transaction
      .update(lots)
      .set({ ...edit, version: lot.version + 1, updatedAt: now })
      .where(eq(lots.id, id));
    await recordChange(`${getEditVerb(lot, edit)} the lot "${edit.name}"`, id);
    return getAdminLot(transaction, id, today);
  });
}

function getEditVerb(before: LotValues, after: LotValues): string {
  if (before.active === after.active) {
    return 'Edited';
  }
  return after.active ? 'Reactivated' : 'Deactivated';
}

export function deleteLot(dependencies: AppDependencies, actor: Actor, id: string) {
  const today = getProgramDate(dependencies);
  return changeLots(dependencies, actor, async ({ transaction, recordChange }) => {
    const lot = await getAdminLot(transaction, id, today);
    if (lot.active) {
      throw new ApiError(409, 'lotActive', 'Deactivate this lot before you delete it.');
    }
    await transaction.delete(lots).where(eq(lots.id, id));
    await recordChange(`Deleted the lot "${lot.name}"`, id);
    return lot;
  });
}
