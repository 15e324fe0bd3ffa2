import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { createRouter } from '../http/router.ts';
import { describeError, describeJson } from '../http/schemas.ts';

const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The server can answer requests.'),
    503: describeError('The database is unavailable, or the region is still loading.'),
  },
});

export function createHealthRoutes({ database, lifecycle, region }: AppDependencies) {
  return createRouter().openapi(getHealthRoute, async (context) => {
    await database.execute(sql`select 1`);
    if (!lifecycle.isStarted || !region.isLoaded()) {
      throw new ApiError(503, 'starting', 'The server is loading its data.');
    }
    return context.json({ status: 'ok' as const }, 200);
  });
}
