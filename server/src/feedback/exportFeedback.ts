import { and, desc, sql } from 'drizzle-orm';

import type { AppDependencies } from '../dependencies.ts';
import { writeCsv, writeCsvRows } from '../tabular/writeCsv.ts';
import type { FeedbackFilter } from './adminContract.ts';
import { matchFeedback } from './filter.ts';
import { feedbackItems } from './tables.ts';

const BATCH_SIZE = 1000;
const COLUMNS = [
  'Received',
  'Category',
  'Message',
  'Reply email',
  'Status',
  'Platform',
  'App version',
];

/** Yields the CSV file in batches, newest first, so that a large export stalls no request. */
export async function* exportFeedback(
  { config, database }: AppDependencies,
  filter: FeedbackFilter,
) {
  const { id, receivedAt } = feedbackItems;
  const localTime = sql<string>`to_char(${receivedAt} at time zone ${config.timeZone}, 'YYYY-MM-DD HH24:MI')`;
  let lastItem: typeof feedbackItems.$inferSelect | undefined;

  yield writeCsv(COLUMNS, []);
  for (;;) {
    const isAfterLastItem =
      lastItem && sql`(${receivedAt}, ${id}) < (${lastItem.receivedAt}, ${lastItem.id})`;
    const batch = await database
      .select({ item: feedbackItems, localTime })
      .from(feedbackItems)
      .where(and(matchFeedback(filter), isAfterLastItem))
      .orderBy(desc(receivedAt), desc(id))
      .limit(BATCH_SIZE);
    if (batch.length === 0) {
      return;
    }
    yield writeCsvRows(
      batch.map((row) => [
        row.localTime,
        row.item.category,
        row.item.message,
        row.item.replyEmail,
        row.item.handledAt ? 'Handled' : 'New',
        row.item.platform,
        row.item.appVersion,
      ]),
    );
    lastItem = batch[batch.length - 1].item;
  }
}
