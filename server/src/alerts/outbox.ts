import { and, asc, eq, gt, inArray, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { enqueueJob } from '../jobs/queue.ts';
import { listSubscribedTokens } from './devices.ts';
import type { AlertType, PushMessage } from './PushSender.ts';
import { alerts, type Alert } from './tables.ts';

export interface ContentReference {
  type: AlertType;
  contentId: string;
}

export interface AlertDraft extends ContentReference {
  title: string;
  body: string;
  expiresAt: Date;
  airCategory?: Alert['airCategory'];
}

interface AlertOptions {
  /** The default is 1, the content's first alert. */
  sequence?: number;
  /** The default is now. */
  sendAt?: Date;
  staffName?: string;
}

/** A condition on `alerts`: neither expired nor withdrawn. */
export function isActive(nowMs: number): SQL {
  return sql`(${gt(alerts.expiresAt, new Date(nowMs))} and ${isNull(alerts.withdrawalReason)})`;
}

function isAbout({ type, contentId }: ContentReference) {
  return and(eq(alerts.type, type), eq(alerts.contentId, contentId));
}

/**
 * Stores an alert and enqueues its job. Call it in the transaction that changes the content.
 * Returns undefined if the content already has an alert of this sequence, which is what makes a
 * repeated request or job harmless.
 */
export async function createAlert(
  transaction: Queryable,
  draft: AlertDraft,
  nowMs: number,
  { sequence = 1, sendAt = new Date(nowMs), staffName }: AlertOptions = {},
): Promise<Alert | undefined> {
  const [alert] = await transaction
    .insert(alerts)
    .values({ ...draft, sequence, sendAt, staffName })
    .onConflictDoNothing()
    .returning();
  if (!alert) return undefined;

  // A phone that was offline gets only the newest alert about one subject.
  await transaction
    .update(alerts)
    .set({ withdrawalReason: 'replaced' })
    .where(and(isAbout(draft), lt(alerts.sequence, sequence), isActive(nowMs)));
  await enqueueJob(transaction, 'sendDueAlerts', { delayMs: sendAt.getTime() - nowMs });
  return alert;
}

export function countAlerts(database: Queryable, content: ContentReference): Promise<number> {
  return database.$count(alerts, isAbout(content));
}

/** Returns those of `contentIds` that have an alert whose time has come. */
export async function listAlertedContentIds(
  database: Queryable,
  type: AlertType,
  contentIds: string[],
  nowMs: number,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ contentId: alerts.contentId })
    .from(alerts)
    .where(
      and(
        eq(alerts.type, type),
        inArray(alerts.contentId, contentIds),
        lte(alerts.sendAt, new Date(nowMs)),
      ),
    );
  return rows.map((row) => row.contentId);
}

/**
 * Stops the content's alerts from reaching the devices that do not have them yet. A scheduled
 * alert leaves no history, so the content can still have its first alert.
 */
export async function withdrawAlerts(
  transaction: Queryable,
  content: ContentReference,
  nowMs: number,
): Promise<void> {
  await transaction
    .delete(alerts)
    .where(and(isAbout(content), isNull(alerts.sentAt), gt(alerts.sendAt, new Date(nowMs))));
  await transaction
    .update(alerts)
    .set({ withdrawalReason: 'contentRemoved' })
    .where(and(isAbout(content), isActive(nowMs)));
}

export async function updateAlertExpiry(transaction: Queryable, draft: AlertDraft, nowMs: number) {
  await transaction
    .update(alerts)
    .set({ expiresAt: draft.expiresAt })
    .where(and(isAbout(draft), isActive(nowMs)));
}

export function toPushMessage(
  alert: Pick<Alert, 'id' | 'type' | 'contentId' | 'title' | 'body'>,
): PushMessage {
  const { id, type, contentId, title, body } = alert;
  return { id, title, body, data: type === 'news' ? { type, id: contentId } : { type } };
}

type SenderDependencies = Pick<AppDependencies, 'clock' | 'database' | 'pushSender'>;

/**
 * Any number of processes may run this at once. The row lock gives each alert to one of them, and
 * PostgreSQL releases it as soon as that process dies, so the next run takes the alert over.
 */
export async function sendDueAlerts(dependencies: SenderDependencies): Promise<void> {
  let hasSentAlert: boolean;
  do {
    hasSentAlert = await sendNextAlert(dependencies);
  } while (hasSentAlert);
}

function sendNextAlert({ clock, database, pushSender }: SenderDependencies): Promise<boolean> {
  return database.transaction(async (transaction) => {
    // Releases the lock even if this host vanishes without closing its connection.
    await transaction.execute(sql`set local idle_in_transaction_session_timeout = '2min'`);
    const nowMs = clock.now();
    const [alert] = await transaction
      .select()
      .from(alerts)
      .where(and(isNull(alerts.sentAt), lte(alerts.sendAt, new Date(nowMs)), isActive(nowMs)))
      .orderBy(asc(alerts.sendAt))
      .limit(1)
      .for('update');
    if (!alert) return false;

    const pushTokens = await listSubscribedTokens(transaction, alert.type);
    await pushSender.send(pushTokens, toPushMessage(alert));
    await transaction
      .update(alerts)
      .set({ sentAt: new Date(clock.now()), recipientCount: pushTokens.length })
      .where(eq(alerts.id, alert.id));
    return true;
  });
}
