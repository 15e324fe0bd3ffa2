import { eq } from 'drizzle-orm';

import {
  createAlert,
  updateAlertExpiry,
  withdrawAlerts,
  type AlertDraft,
} from '../alerts/outbox.ts';
import type { Queryable } from '../db/database.ts';
import { publishEvent } from '../db/events.ts';
import { getOpeningAlertText, type VanpoolStatus } from './fields.ts';
import { vanpoolOpenings, type VanpoolOpening } from './tables.ts';

export type OpeningValues = Omit<VanpoolOpening, 'id' | 'postedAt' | 'version'>;

export function getOpeningStatus(opening: VanpoolOpening, nowMs: number): VanpoolStatus {
  if (opening.isFilled) return 'filled';
  return opening.expiresAt.getTime() > nowMs ? 'open' : 'expired';
}

export function draftOpeningAlert(opening: VanpoolOpening): AlertDraft {
  const { id: contentId, expiresAt } = opening;
  return { type: 'vanpool', contentId, expiresAt, ...getOpeningAlertText(opening) };
}

/** Publishes the opening and alerts subscribers. Returns undefined if one with `id` exists. */
export async function createOpening(
  transaction: Queryable,
  id: string,
  values: Omit<OpeningValues, 'isFilled'>,
  nowMs: number,
): Promise<VanpoolOpening | undefined> {
  const [opening] = await transaction
    .insert(vanpoolOpenings)
    .values({ ...values, id, postedAt: new Date(nowMs) })
    .onConflictDoNothing()
    .returning();
  if (!opening) return undefined;

  await createAlert(transaction, draftOpeningAlert(opening), nowMs);
  await publishEvent(transaction, 'vanpoolsChanged');
  return opening;
}

/** `transaction` must hold the lock on `previousOpening`'s row. It never alerts. */
export async function updateOpening(
  transaction: Queryable,
  previousOpening: VanpoolOpening,
  values: OpeningValues,
  nowMs: number,
): Promise<VanpoolOpening> {
  const [opening] = await transaction
    .update(vanpoolOpenings)
    .set({ ...values, version: previousOpening.version + 1 })
    .where(eq(vanpoolOpenings.id, previousOpening.id))
    .returning();

  const updateAlerts = opening.isFilled ? withdrawAlerts : updateAlertExpiry;
  await updateAlerts(transaction, draftOpeningAlert(opening), nowMs);
  await publishEvent(transaction, 'vanpoolsChanged');
  return opening;
}

export async function deleteOpening(transaction: Queryable, id: string, nowMs: number) {
  await transaction.delete(vanpoolOpenings).where(eq(vanpoolOpenings.id, id));
  await withdrawAlerts(transaction, { type: 'vanpool', contentId: id }, nowMs);
  await publishEvent(transaction, 'vanpoolsChanged');
}
