import { and, desc, eq, gt, lte, min, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import { newsPosts } from './tables.ts';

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

function isPublished(nowMs: number) {
  return lte(newsPosts.publishedAt, new Date(nowMs));
}

export function listPublishedPosts(
  database: Queryable,
  { page, size }: { page: number; size: number },
  nowMs: number,
) {
  return database
    .select(PUBLIC_COLUMNS)
    .from(newsPosts)
    .where(isPublished(nowMs))
    .orderBy(desc(newsPosts.publishedAt), desc(newsPosts.id))
    .limit(size)
    .offset((page - 1) * size);
}

export async function findPublishedPost(database: Queryable, postId: string, nowMs: number) {
  const posts = await database
    .select(PUBLIC_COLUMNS)
    .from(newsPosts)
    .where(and(eq(newsPosts.id, postId), isPublished(nowMs)));
  return posts.at(0);
}

/** Returns the instant at which the next scheduled post appears. */
export async function findNextPublicationMs(database: Queryable, nowMs: number) {
  const [{ publishedAt }] = await database
    .select({ publishedAt: min(newsPosts.publishedAt) })
    .from(newsPosts)
    .where(gt(newsPosts.publishedAt, new Date(nowMs)));
  return publishedAt?.getTime();
}
