import { eq } from 'drizzle-orm';

import { createAlert, withdrawAlerts, type AlertDraft } from '../alerts/outbox.ts';
import type { Queryable } from '../db/database.ts';
import { publishEvent } from '../db/events.ts';
import { DAY_MS } from '../lib/clock.ts';
import type { NewsStatus } from './fields.ts';
import { newsPosts, type NewsPost } from './tables.ts';

const ALERT_LIFETIME_MS = 7 * DAY_MS;

export type PostValues = Omit<NewsPost, 'id' | 'updatedAt' | 'version'>;

export function getPostStatus({ publishedAt }: PostValues, nowMs: number): NewsStatus {
  if (publishedAt === null) return 'draft';
  return publishedAt.getTime() > nowMs ? 'scheduled' : 'published';
}

export function draftPostAlert(post: NewsPost, sendAtMs: number): AlertDraft {
  return {
    type: 'news',
    contentId: post.id,
    title: post.title,
    body: post.summary,
    expiresAt: new Date(sendAtMs + ALERT_LIFETIME_MS),
  };
}

/** Does nothing if the post has had an alert, so that publishing it again never alerts twice. */
async function schedulePostAlert(transaction: Queryable, post: NewsPost, nowMs: number) {
  if (post.shouldAlert && post.publishedAt) {
    const draft = draftPostAlert(post, post.publishedAt.getTime());
    await createAlert(transaction, draft, nowMs, { sendAt: post.publishedAt });
  }
}

/** Returns undefined if a post with `id` exists. */
export async function createPost(
  transaction: Queryable,
  id: string,
  values: PostValues,
  nowMs: number,
): Promise<NewsPost | undefined> {
  const [post] = await transaction
    .insert(newsPosts)
    .values({ ...values, id, updatedAt: new Date(nowMs) })
    .onConflictDoNothing()
    .returning();
  if (!post) return undefined;

  await schedulePostAlert(transaction, post, nowMs);
  await publishEvent(transaction, 'newsChanged');
  return post;
}

/** `transaction` must hold the lock on `previousPost`'s row. */
export async function updatePost(
  transaction: Queryable,
  previousPost: NewsPost,
  values: PostValues,
  nowMs: number,
): Promise<NewsPost> {
  const [post] = await transaction
    .update(newsPosts)
    .set({ ...values, updatedAt: new Date(nowMs), version: previousPost.version + 1 })
    .where(eq(newsPosts.id, previousPost.id))
    .returning();

  const staysPublished = [previousPost, post].every(
    (state) => getPostStatus(state, nowMs) === 'published',
  );
  if (!staysPublished) {
    await withdrawAlerts(transaction, { type: 'news', contentId: post.id }, nowMs);
    await schedulePostAlert(transaction, post, nowMs);
  }
  await publishEvent(transaction, 'newsChanged');
  return post;
}

export async function deletePost(transaction: Queryable, post: NewsPost, nowMs: number) {
  await transaction.delete(newsPosts).where(eq(newsPosts.id, post.id));
  await withdrawAlerts(transaction, { type: 'news', contentId: post.id }, nowMs);
  await publishEvent(transaction, 'newsChanged');
}
