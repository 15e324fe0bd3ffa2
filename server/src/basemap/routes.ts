import type { TypedResponse } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';

import type { AppDependencies } from '../dependencies.ts';
import { createRouter } from '../http/router.ts';
import { getBasemapRoute, type BasemapFeatures } from './contract.ts';

/** Streets change only by an import, so a client may show them this long without asking. */
const MAX_AGE_SECONDS = 300;

export function createBasemapRoutes({ region }: Pick<AppDependencies, 'region'>) {
  const router = createRouter();

  router.use(getBasemapRoute.path, compress(), etag({ weak: true }));
  router.openapi(getBasemapRoute, async (context) => {
    const { bbox, zoom } = context.req.valid('query');
    // The worker serializes the features, because megabytes of them would stall this thread.
    const response: Response = context.body(await region.getBasemapJson(bbox, zoom), 200, {
      'Content-Type': 'application/json',
      'Cache-Control': `public, max-age=${MAX_AGE_SECONDS}`,
      Vary: 'Accept-Encoding',
    });
    return response as Response & TypedResponse<BasemapFeatures, 200, 'json'>;
  });

  return router;
}
