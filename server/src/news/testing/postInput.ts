import type { TestApp } from '../../../test/createTestApp.ts';
import { createPost } from '../publishing.ts';

export const POST_INPUT = {
  title: 'Northgate lot reopens',
  summary: 'All rows are open again.',
  body: 'Repaving is finished.\n\nThank you for your patience.',
  category: 'General',
  eventDate: null,
  link: null,
  status: 'published',
} as const;

/** Publishes a post and queues its alert, without signing in. */
export async function publishPost({ clock, database }: TestApp, id = 'n1'): Promise<void> {
  const values = { ...POST_INPUT, publishedAt: new Date(clock.now()), shouldAlert: true };
  await createPost(database, id, values, clock.now());
}
