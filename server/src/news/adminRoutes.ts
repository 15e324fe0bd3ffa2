import { and } from 'drizzle-orm';

import { matchSearchText, selectPage } from '../admin/list.ts';
import { createDuplicateError } from '../admin/newRecords.ts';
import { createAdminRouter } from '../admin/router.ts';
import { assertCurrentVersion } from '../admin/versions.ts';
import { listAlertedContentIds } from '../alerts/outbox.ts';
import type { AppDependencies } from '../dependencies.ts';
import { recordAudit } from '../staff/audit.ts';
import {
  createPostRoute,
  deletePostRoute,
  getPostRoute,
  listPostsRoute,
  updatePostRoute,
} from './adminContract.ts';
import { describePostChange, toPostValues } from './editing.ts';
import { createPost, deletePost, getPostStatus, updatePost } from './publishing.ts';
import { getPostForUpdate, hasStatus } from './queries.ts';
import { newsPosts, type NewsPost } from './tables.ts';

export function createNewsAdminRoutes({ clock, database }: AppDependencies) {
  const router = createAdminRouter();

  async function toAdminPosts(posts: NewsPost[]) {
    const nowMs = clock.now();
    const ids = posts.map((post) => post.id);
    const alertedIds = await listAlertedContentIds(database, 'news', ids, nowMs);
    return posts.map((post) => ({
      ...post,
      status: getPostStatus(post, nowMs),
      hasAlerted: alertedIds.includes(post.id),
    }));
  }

  async function toAdminPost(post: NewsPost) {
    const [adminPost] = await toAdminPosts([post]);
    return adminPost;
  }

  router.openapi(listPostsRoute, async (context) => {
    const query = context.req.valid('query');
    const { q, status } = query.filter;
    const where = and(
      matchSearchText(q, [newsPosts.title, newsPosts.summary, newsPosts.body]),
      status && hasStatus(status, clock.now()),
    );
    const { rows: posts, headers } = await selectPage(query, {
      matches: database.select().from(newsPosts).where(where),
      matchCount: database.$count(newsPosts, where),
      sortColumns: newsPosts,
    });
    return context.json(await toAdminPosts(posts), 200, headers);
  });

  router.openapi(getPostRoute, async (context) => {
    const post = await getPostForUpdate(database, context.req.valid('param').id);
    return context.json(await toAdminPost(post), 200);
  });

  router.openapi(createPostRoute, async (context) => {
    const input = context.req.valid('json');
    const nowMs = clock.now();
    const createdPost = await database.transaction(async (transaction) => {
      const post = await createPost(transaction, input.id, toPostValues(input, nowMs), nowMs);
      if (!post) throw createDuplicateError('post');
      await recordAudit(transaction, clock, context.var.staff, {
        resource: 'news',
        recordId: post.id,
        summary: describePostChange(post, nowMs),
      });
      return post;
    });
    return context.json(await toAdminPost(createdPost), 200);
  });

  router.openapi(updatePostRoute, async (context) => {
    const input = context.req.valid('json');
    const updatedPost = await database.transaction(async (transaction) => {
      const previousPost = await getPostForUpdate(transaction, context.req.valid('param').id);
      assertCurrentVersion(previousPost, input.version);
      const nowMs = clock.now();
      const values = toPostValues(input, nowMs, previousPost);
      const post = await updatePost(transaction, previousPost, values, nowMs);
      await recordAudit(transaction, clock, context.var.staff, {
        resource: 'news',
        recordId: post.id,
        summary: describePostChange(post, nowMs, previousPost),
      });
      return post;
    });
    return context.json(await toAdminPost(updatedPost), 200);
  });

  router.openapi(deletePostRoute, async (context) => {
    const deletedPost = await database.transaction(async (transaction) => {
      const post = await getPostForUpdate(transaction, context.req.valid('param').id);
      await deletePost(transaction, post, clock.now());
      await recordAudit(transaction, clock, context.var.staff, {
        resource: 'news',
        recordId: post.id,
        summary: `Deleted "${post.title}"`,
      });
      return post;
    });
    return context.json(await toAdminPost(deletedPost), 200);
  });

  return router;
}
