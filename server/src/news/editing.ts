import { createValidationError } from '../http/errors.ts';
import type { PostInput } from './adminContract.ts';
import type { NewsStatus } from './fields.ts';
import { getPostStatus, type PostValues } from './publishing.ts';
import type { NewsPost } from './tables.ts';

const STATUS_VERBS: Record<NewsStatus, string> = {
  draft: 'Drafted',
  scheduled: 'Scheduled',
  published: 'Published',
};

function getPublicationTime(input: PostInput, nowMs: number, previousPost?: NewsPost): Date | null {
  if (input.status === 'draft') return null;
  if (input.status === 'published') {
    const wasPublished = previousPost && getPostStatus(previousPost, nowMs) === 'published';
    return wasPublished ? previousPost.publishedAt : new Date(nowMs);
  }
  const publishedAtMs = Date.parse(input.publishedAt ?? '');
  // The scheduled time may have passed while the form was open.
  const isUnchanged = publishedAtMs === previousPost?.publishedAt?.getTime();
  if (!(publishedAtMs > nowMs || isUnchanged)) {
    throw createValidationError({ publishedAt: 'Choose a time in the future' });
  }
  return new Date(publishedAtMs);
}

export function toPostValues(input: PostInput, nowMs: number, previousPost?: NewsPost): PostValues {
  const { title, summary, body, category, eventDate, link, shouldAlert } = input;
  const publishedAt = getPublicationTime(input, nowMs, previousPost);
  return { title, summary, body, category, eventDate, link, shouldAlert, publishedAt };
}

/** Returns the audit log's sentence. */
export function describePostChange(post: NewsPost, nowMs: number, previousPost?: NewsPost): string {
  const status = getPostStatus(post, nowMs);
  const previousStatus = previousPost && getPostStatus(previousPost, nowMs);
  if (status === previousStatus) return `Edited "${post.title}"`;
  if (previousStatus === 'published') return `Unpublished "${post.title}"`;
  return `${STATUS_VERBS[status]} "${post.title}"`;
}
