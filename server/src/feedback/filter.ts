import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { matchSearchText } from '../admin/list.ts';
import type { FeedbackFilter } from './adminContract.ts';
import { feedbackItems } from './tables.ts';

const STATUS_CONDITIONS = {
  new: isNull(feedbackItems.handledAt),
  handled: isNotNull(feedbackItems.handledAt),
};

export function matchFeedback({ q, category, status }: FeedbackFilter): SQL | undefined {
  return and(
    matchSearchText(q, [feedbackItems.message, feedbackItems.replyEmail]),
    category && eq(feedbackItems.category, category),
    status && STATUS_CONDITIONS[status],
  );
}
