import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/**
 * Logs the route's pattern, never the URL, which can hold coordinates, search text and ids.
 * Successful reads, most of them long polls, are logged at the debug level.
 */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const { method } = context.req;
    const { status } = context.res;
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    if (logger.isLevelEnabled(level)) {
      const durationMs = Math.round(performance.now() - startMs);
      logger[level]({ method, route: routePath(context), status, durationMs }, 'Request');
    }
  };
}
