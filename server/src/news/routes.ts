import type { AppDependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { createResponseCache } from '../http/responseCache.ts';
import { createRouter } from '../http/router.ts';
import { getNewsPostRoute, listNewsPostsRoute } from './contract.ts';
import { findNextPublicationMs, findPublishedPost, listPublishedPosts } from './queries.ts';

export function createNewsRoutes(dependencies: AppDependencies) {
  const { clock, database } = dependencies;
  const cache = createResponseCache(dependencies, ['newsChanged']);

  const router = createRouter();
  router.get(listNewsPostsRoute.path, cache.respondIfCached);

  return router
    .openapi(listNewsPostsRoute, (context) => {
      const query = context.req.valid('query');
      return cache.respond(context, async () => {
        const nowMs = clock.now();
        return {
          value: await listPublishedPosts(database, query, nowMs),
          validUntilMs: await findNextPublicationMs(database, nowMs),
        };
      });
    })
    .openapi(getNewsPostRoute, (context) => {
      const { id } = context.req.valid('param');
      return cache.respond(context, async () => {
        const post = await findPublishedPost(database, id, clock.now());
        if (!post) throw createNotFoundError('news post', id);
        return { value: post };
      });
    });
}
