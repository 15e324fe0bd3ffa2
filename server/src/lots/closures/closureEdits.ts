import { and, eq, gte, lte } from 'drizzle-orm';

import { assertCurrentVersion } from '../../admin/versions.ts';
import type { Queryable } from '../../db/database.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { createNotFoundError, createValidationError } from '../../http/errors.ts';
import { getProgramDate } from '../../program/getProgramDate.ts';
import type { Actor } from '../../staff/audit.ts';
import { getAdminLot } from '../adminQueries.ts';
import { changeLots } from '../changeLots.ts';
import { lotClosures, lots } from '../tables.ts';
import type { ClosureEdit, ClosureValues } from './adminContract.ts';

export function createClosure(
  dependencies: AppDependencies,
  actor: Actor,
  lotId: string,
  values: ClosureValues,
) {
  const today = getProgramDate(dependencies);
  return changeLots(dependencies, actor, async ({ transaction, recordChange }) => {
    const lot = await getAdminLot(transaction, lotId, today);
    if (values.endDate < today) {
      throw createValidationError({ endDate: 'The last day has already passed' });
    }
    await checkDates(transaction, { ...values, lotId });
    const [closure] = await transaction
      .insert(lotClosures)
      .values({ ...values, lotId })
      .returning();
    await recordChange(`Closed "${lot.name}" ${describeDates(values)}`, lotId);
    return closure;
  });
}

export function updateClosure(
  dependencies: AppDependencies,
  actor: Actor,
  id: string,
  edit: ClosureEdit,
) {
  return changeLots(dependencies, actor, async ({ transaction, recordChange }) => {
    const { closure, lotName } = await getClosure(transaction, id);
    assertCurrentVersion(closure, edit.version);
    const editedClosure = { ...closure, ...edit, version: closure.version + 1 };
    await checkDates(transaction, editedClosure);
    await transaction.update(lotClosures).set(editedClosure).where(eq(lotClosures.id, id));
    await recordChange(`Edited the closure of "${lotName}" ${describeDates(edit)}`, closure.lotId);
    return editedClosure;
  });
}

export function deleteClosure(dependencies: AppDependencies, actor: Actor, id: string) {
  return changeLots(dependencies, actor, async ({ transaction, recordChange }) => {
    const { closure, lotName } = await getClosure(transaction, id);
    await transaction.delete(lotClosures).where(eq(lotClosures.id, id));
    const summary = `Removed the closure of "${lotName}" ${describeDates(closure)}`;
    await recordChange(summary, closure.lotId);
    return closure;
  });
}

async function getClosure(transaction: Queryable, id: string) {
  const [row] = await transaction
    .select({ closure: lotClosures, lotName: lots.name })
    .from(lotClosures)
    .innerJoin(lots, eq(lots.id, lotClosures.lotId))
    .where(eq(lotClosures.id, id));
  if (!row) {
    throw createNotFoundError('closure', id);
  }
  return row;
}

/** Riders see one closure at a time, so an overlap would show them a wrong reopening date. */
async function checkDates(
  transaction: Queryable,
  { id, lotId, startDate, endDate }: ClosureValues & { id?: string; lotId: string },
) {
  if (endDate < startDate) {
    throw createValidationError({ endDate: 'The last day is before the first day' });
  }
  const closuresInRange = await transaction
    .select()
    .from(lotClosures)
    .where(
      and(
        eq(lotClosures.lotId, lotId),
        lte(lotClosures.startDate, endDate),
        gte(lotClosures.endDate, startDate),
      ),
    );
  const other = closuresInRange.find((closure) => closure.id !== id);
  if (other) {
    throw createValidationError({
      startDate: `These days overlap the closure "${other.reason}". Edit that one instead`,
    });
  }
}

function describeDates({ startDate, endDate }: ClosureValues): string {
  return `from ${startDate} to ${endDate}`;
}
