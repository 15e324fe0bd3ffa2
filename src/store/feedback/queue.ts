import { minutesToMilliseconds } from 'date-fns';

import type { FeedbackSubmission } from '../../api/generated';

/** The delay after each failure. The next failure, the fifth, is final. */
const RETRY_DELAYS_MINUTES = [1, 5, 30, 30];
const MAX_SENT_ITEM_COUNT = 20;

export interface FeedbackItem {
  submission: FeedbackSubmission;
  status: 'queued' | 'sent' | 'failed';
  failureCount: number;
  /** Milliseconds since the Unix epoch, or null to send at the first opportunity. */
  retryAt: number | null;
  /** Whether the server answered the latest attempt with 429. */
  isRateLimited: boolean;
}

/** `offline` means that the device lost its connection during the request. */
export type SendOutcome =
  { type: 'sent' | 'failed' | 'offline' } | { type: 'rateLimited'; retryAfterMs: number };

export function createQueuedItem(submission: FeedbackSubmission): FeedbackItem {
  return { submission, status: 'queued', failureCount: 0, retryAt: null, isRateLimited: false };
}

export function applyOutcome(
  item: FeedbackItem,
  outcome: SendOutcome,
  nowMs: number,
): FeedbackItem {
  const settledItem = { ...item, retryAt: null, isRateLimited: false };
  switch (outcome.type) {
    case 'sent':
      return { ...settledItem, status: 'sent' };
    case 'offline':
      return item;
    case 'rateLimited':
      return { ...item, retryAt: nowMs + outcome.retryAfterMs, isRateLimited: true };
    case 'failed': {
      const delayMinutes = RETRY_DELAYS_MINUTES.at(item.failureCount);
      const failureCount = item.failureCount + 1;
      return delayMinutes === undefined
        ? { ...settledItem, failureCount, status: 'failed' }
        : { ...settledItem, failureCount, retryAt: nowMs + minutesToMilliseconds(delayMinutes) };
    }
  }
}

/** `items` is ordered newest first. Returns the queued item that is due first, oldest on a tie. */
export function findNextItem(items: FeedbackItem[]): FeedbackItem | undefined {
  return items
    .filter(({ status }) => status === 'queued')
    .reverse()
    .sort((first, second) => (first.retryAt ?? 0) - (second.retryAt ?? 0))
    .at(0);
}

/** Drops the oldest sent items. An item that is not yet sent is always kept. */
export function pruneSentItems(items: FeedbackItem[]): FeedbackItem[] {
  const excessItems = items.filter(({ status }) => status === 'sent').slice(MAX_SENT_ITEM_COUNT);
  return items.filter((item) => !excessItems.includes(item));
}
