import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, which can hold coordinates, search text and ids. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startMs),
      },
      'Request',
    );
  };
}
