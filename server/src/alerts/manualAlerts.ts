import { draftForecastAlert } from '../air/forecastAlerts.ts';
import { getForecastForUpdate } from '../air/queries.ts';
import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { draftPostAlert, getPostStatus } from '../news/publishing.ts';
import { getPostForUpdate } from '../news/queries.ts';
import { recordAudit, type Actor } from '../staff/audit.ts';
import { draftOpeningAlert, getOpeningStatus } from '../vanpools/publishing.ts';
import { getOpeningForUpdate } from '../vanpools/queries.ts';
import { countSubscribers } from './devices.ts';
import { countAlerts, createAlert, type AlertDraft, type ContentReference } from './outbox.ts';

function createUnavailableError(message: string): ApiError {
  return new ApiError(409, 'contentUnavailable', message);
}

/** Locks the content's row. Throws unless riders can see the content now. */
async function draftAlert(
  transaction: Queryable,
  { type, contentId }: ContentReference,
  nowMs: number,
  timeZone: string,
): Promise<AlertDraft> {
  switch (type) {
    case 'air': {
      const draft = draftForecastAlert(
        await getForecastForUpdate(transaction, contentId),
        timeZone,
      );
      if (draft.expiresAt.getTime() <= nowMs) {
        throw createUnavailableError('This forecast’s date has passed.');
      }
      return draft;
    }
    case 'news': {
      const post = await getPostForUpdate(transaction, contentId);
      if (getPostStatus(post, nowMs) !== 'published') {
        throw createUnavailableError('Publish this post before you send an alert about it.');
      }
      return draftPostAlert(post, nowMs);
    }
    case 'vanpool': {
      const opening = await getOpeningForUpdate(transaction, contentId);
      if (getOpeningStatus(opening, nowMs) !== 'open') {
        throw createUnavailableError('This opening is filled or has expired.');
      }
      return draftOpeningAlert(opening);
    }
  }
}

/** Returns what staff confirm before `sendManualAlert`. */
export async function previewManualAlert(
  { clock, config, database }: AppDependencies,
  content: ContentReference,
) {
  const { title, body } = await draftAlert(database, content, clock.now(), config.timeZone);
  const subscriberCounts = await countSubscribers(database);
  const sequence = (await countAlerts(database, content)) + 1;
  return { title, body, sequence, recipientCount: subscriberCounts[content.type] };
}

/** `sequence` is the preview's, so a double submit or a colleague's send is refused. */
export function sendManualAlert(
  { clock, config, database }: AppDependencies,
  staff: Actor,
  { sequence, ...content }: ContentReference & { sequence: number },
) {
  return database.transaction(async (transaction) => {
    const nowMs = clock.now();
    const draft = await draftAlert(transaction, content, nowMs, config.timeZone);
    const isNextSequence = sequence === (await countAlerts(transaction, content)) + 1;
    const alert =
      isNextSequence &&
      (await createAlert(transaction, draft, nowMs, { sequence, staffName: staff.name }));
    if (!alert) {
      throw new ApiError(409, 'alreadySent', 'An alert about this has just been sent.');
    }
    await recordAudit(transaction, clock, staff, {
      resource: 'alerts',
      recordId: alert.id,
      summary: `Sent the alert "${alert.title}"`,
    });
    return alert;
  });
}
