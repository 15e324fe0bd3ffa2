import { and, desc, eq, gt, isNull, lte, min, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { NewsStatus } from './fields.ts';
import { newsPosts, type NewsPost } from './tables.ts';

const { id, title, summary, body, category, eventDate, link } = newsPosts;
const PUBLIC_COLUMNS = {
  id,
  title,
  summary,
  body,
  category,
  eventDate,
  link,
  // A published post always has it, which the column's type cannot express.
  publishedAt: sql`${newsPosts.publishedAt}`.mapWith((text: string) => new Date(text)),
};

/** A condition on `newsPosts`. */
export function hasStatus(status: NewsStatus, nowMs: number): SQL {
  const { publishedAt } = newsPosts;
  const now = new Date(nowMs);
  return {
    draft: isNull(publishedAt),
    scheduled: gt(publishedAt, now),
    published: lte(publishedAt, now),
  }[status];
}

export function listPublishedPosts(
  database: Queryable,
  { page, size }: { page: number; size: number },
  nowMs: number,
) {
  return database
    .select(PUBLIC_COLUMNS)
    .from(newsPosts)
    .where(hasStatus('published', nowMs))
    .orderBy(desc(newsPosts.publishedAt), desc(newsPosts.id))
    .limit(size)
    .offset((page - 1) * size);
}

export async function findPublishedPost(database: Queryable, postId: string, nowMs: number) {
  const posts = await database
    .select(PUBLIC_COLUMNS)
    .from(newsPosts)
    .where(and(eq(newsPosts.id, postId), hasStatus('published', nowMs)));
  return posts.at(0);
}

/** Returns the instant at which the next scheduled post appears. */
export async function findNextPublicationMs(database: Queryable, nowMs: number) {
  const [{ publishedAt }] = await database
    .select({ publishedAt: min(newsPosts.publishedAt) })
    .from(newsPosts)
    .where(hasStatus('scheduled', nowMs));
  return publishedAt?.getTime();
}

/** In a transaction, the row stays locked until its end. */
export async function getPostForUpdate(database: Queryable, postId: string): Promise<NewsPost> {
  const [post] = await database
    .select()
    .from(newsPosts)
    .where(eq(newsPosts.id, postId))
    .for('update');
  if (!post) throw createNotFoundError('news post', postId);
  return post;
}
