import { and, desc, eq, gt, lte, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { VanpoolStatus } from './fields.ts';
import { vanpoolOpenings, type VanpoolOpening } from './tables.ts';

/** A condition on `vanpoolOpenings`. */
export function hasStatus(status: VanpoolStatus, nowMs: number): SQL | undefined {
  const { isFilled, expiresAt } = vanpoolOpenings;
  const now = new Date(nowMs);
  return {
    open: and(eq(isFilled, false), gt(expiresAt, now)),
    expired: and(eq(isFilled, false), lte(expiresAt, now)),
    filled: eq(isFilled, true),
  }[status];
}

export function listOpenOpenings(database: Queryable, nowMs: number): Promise<VanpoolOpening[]> {
  return database
    .select()
    .from(vanpoolOpenings)
    .where(hasStatus('open', nowMs))
    .orderBy(desc(vanpoolOpenings.postedAt), vanpoolOpenings.id);
}

/** In a transaction, the row stays locked until its end. */
export async function getOpeningForUpdate(
  database: Queryable,
  id: string,
): Promise<VanpoolOpening> {
  const [opening] = await database
    .select()
    .from(vanpoolOpenings)
    .where(eq(vanpoolOpenings.id, id))
    .for('update');
  if (!opening) throw createNotFoundError('vanpool opening', id);
  return opening;
}
