import { Readable } from 'node:stream';

import { eq } from 'drizzle-orm';

import { selectPage } from '../admin/list.ts';
import { createAdminRouter } from '../admin/router.ts';
import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { recordAudit, type Actor } from '../staff/audit.ts';
import {
  deleteFeedbackRoute,
  exportFeedbackRoute,
  getFeedbackRoute,
  listFeedbackRoute,
  markFeedbackRoute,
} from './adminContract.ts';
import { exportFeedback } from './exportFeedback.ts';
import { matchFeedback } from './filter.ts';
import { feedbackItems } from './tables.ts';

type FeedbackItem = typeof feedbackItems.$inferSelect;

function getOnlyItem([item]: FeedbackItem[], id: string): FeedbackItem {
  if (!item) {
    throw createNotFoundError('feedback message', id);
  }
  return item;
}

export function createFeedbackAdminRoutes(dependencies: AppDependencies) {
  const { clock, database } = dependencies;
  const router = createAdminRouter();

  function changeItem(
    actor: Actor,
    id: string,
    summary: string,
    write: (transaction: Queryable) => Promise<FeedbackItem[]>,
  ): Promise<FeedbackItem> {
    return database.transaction(async (transaction) => {
      const item = getOnlyItem(await write(transaction), id);
      await recordAudit(transaction, clock, actor, { resource: 'feedback', recordId: id, summary });
      return item;
    });
  }

  router.openapi(listFeedbackRoute, async (context) => {
    const query = context.req.valid('query');
    const where = matchFeedback(query.filter);
    const { rows: items, headers } = await selectPage(query, {
      matches: database.select().from(feedbackItems).where(where),
      matchCount: database.$count(feedbackItems, where),
      sortColumns: feedbackItems,
    });
    return context.json(items, 200, headers);
  });

  router.openapi(exportFeedbackRoute, (context) => {
    const chunks = exportFeedback(dependencies, context.req.valid('query').filter);
    return new Response(Readable.toWeb(Readable.from(chunks, { objectMode: false })), {
      headers: {
        'Content-Type': 'text/csv; charset=utf-8',
        'Content-Disposition': 'attachment; filename="feedback.csv"',
      },
    });
  });

  router.openapi(getFeedbackRoute, async (context) => {
    const { id } = context.req.valid('param');
    const items = await database.select().from(feedbackItems).where(eq(feedbackItems.id, id));
    return context.json(getOnlyItem(items, id), 200);
  });

  router.openapi(markFeedbackRoute, async (context) => {
    const { id } = context.req.valid('param');
    const { isHandled } = context.req.valid('json');
    const summary = `Marked a feedback message as ${isHandled ? 'handled' : 'new'}`;
    const handledAt = isHandled ? new Date(clock.now()) : null;
    const item = await changeItem(context.var.staff, id, summary, (transaction) =>
      transaction
        .update(feedbackItems)
        .set({ handledAt })
        .where(eq(feedbackItems.id, id))
        .returning(),
    );
    return context.json(item, 200);
  });

  router.openapi(deleteFeedbackRoute, async (context) => {
    const { id } = context.req.valid('param');
    const item = await changeItem(
      context.var.staff,
      id,
      'Deleted a feedback message',
      (transaction) =>
        transaction.delete(feedbackItems).where(eq(feedbackItems.id, id)).returning(),
    );
    return context.json(item, 200);
  });

  return router;
}
