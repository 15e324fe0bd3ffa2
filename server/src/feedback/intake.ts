import { createHmac } from 'node:crypto';

import type { z } from '@hono/zod-openapi';
import { and, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { DAY_MS } from '../lib/clock.ts';
import type { feedbackSubmissionSchema } from './contract.ts';
import { feedbackItems, feedbackReceipts } from './tables.ts';

const LIMIT_WINDOW_MS = 3_600_000;
const MAX_SENDS_PER_DEVICE = 5;
/** Many phones share one carrier address. */
export const MAX_SENDS_PER_ADDRESS = 100;
const RECEIPT_RETENTION_MS = 30 * DAY_MS;

type FeedbackSubmission = z.infer<typeof feedbackSubmissionSchema>;

export type IntakeResult = { status: 'stored' } | { status: 'limited'; retryAfterMs: number };

async function lockUntilCommit(transaction: Queryable, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Returns how long until fewer than `limit` of the sender's receipts are within the window. */
async function getRetryAfterMs(transaction: Queryable, sender: SQL, limit: number, nowMs: number) {
  const windowStartMs = nowMs - LIMIT_WINDOW_MS;
  const [oldestCounted] = await transaction
    .select({ receivedAt: feedbackReceipts.receivedAt })
    .from(feedbackReceipts)
    .where(and(sender, gt(feedbackReceipts.receivedAt, new Date(windowStartMs))))
    .orderBy(desc(feedbackReceipts.receivedAt))
    .offset(limit - 1)
    .limit(1);
  return oldestCounted ? oldestCounted.receivedAt.getTime() - windowStartMs : 0;
}

/** Stores a submission at most once. The limits are exact across concurrent servers. */
export function storeFeedback(
  { clock, config, database }: AppDependencies,
  submission: FeedbackSubmission,
  clientAddress: string,
): Promise<IntakeResult> {
  const { id } = submission;
  const deviceId = submission.deviceId.toLowerCase();
  const addressHash = createHmac('sha256', config.authSecret)
    .update(clientAddress)
    .digest('base64url');

  return database.transaction(async (transaction) => {
    await lockUntilCommit(transaction, `feedback device ${deviceId}`);
    await lockUntilCommit(transaction, `feedback address ${addressHash}`);
    if ((await transaction.$count(feedbackReceipts, eq(feedbackReceipts.id, id))) > 0) {
      return { status: 'stored' };
    }

    const nowMs = clock.now();
    const fromDevice = eq(feedbackReceipts.deviceId, deviceId);
    const fromAddress = eq(feedbackReceipts.addressHash, addressHash);
    const retryAfterMs = Math.max(
      await getRetryAfterMs(transaction, fromDevice, MAX_SENDS_PER_DEVICE, nowMs),
      await getRetryAfterMs(transaction, fromAddress, MAX_SENDS_PER_ADDRESS, nowMs),
    );
    if (retryAfterMs > 0) {
      return { status: 'limited', retryAfterMs };
    }

    const receivedAt = new Date(nowMs);
    await transaction
      .insert(feedbackReceipts)
      .values({ id, deviceId, addressHash, receivedAt })
      .onConflictDoNothing();
    await transaction
      .insert(feedbackItems)
      .values({ ...submission, createdAt: new Date(submission.createdAt), receivedAt })
      .onConflictDoNothing();
    return { status: 'stored' };
  });
}

export async function pruneFeedbackReceipts(database: Queryable, nowMs: number): Promise<void> {
  const cutoff = new Date(nowMs - RECEIPT_RETENTION_MS);
  await database.delete(feedbackReceipts).where(lt(feedbackReceipts.receivedAt, cutoff));
}
