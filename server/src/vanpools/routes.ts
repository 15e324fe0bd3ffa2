import type { AppDependencies } from '../dependencies.ts';
import { createResponseCache } from '../http/responseCache.ts';
import { createRouter } from '../http/router.ts';
import { listVanpoolOpeningsRoute } from './contract.ts';
import { listOpenOpenings } from './queries.ts';

export function createVanpoolRoutes(dependencies: AppDependencies) {
  const { clock, database } = dependencies;
  const cache = createResponseCache(dependencies, ['vanpoolsChanged']);

  return createRouter().openapi(listVanpoolOpeningsRoute, (context) =>
    cache.respond(context, async () => {
      const openings = await listOpenOpenings(database, clock.now());
      return {
        value: openings.map(({ isFilled, version, ...fields }) => fields),
        validUntilMs: Math.min(...openings.map((opening) => opening.expiresAt.getTime())),
      };
    }),
  );
}
