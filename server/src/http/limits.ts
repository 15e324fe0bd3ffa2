import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { rateLimiter } from 'hono-rate-limiter';

import type { Config } from '../config.ts';
import { getClientAddress } from './clientAddress.ts';
import { ApiError } from './errors.ts';

const RATE_WINDOW_SECONDS = 60;

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      const limit = maxBytes < 1e6 ? `${maxBytes / 1e3} kB` : `${Math.floor(maxBytes / 1e6)} MB`;
      throw new ApiError(413, 'bodyTooLarge', `The request is larger than the limit of ${limit}.`);
    },
  });
}

/** Counts per process and per client address. */
export function limitRequestRate(config: Config): MiddlewareHandler {
  return rateLimiter({
    windowMs: RATE_WINDOW_SECONDS * 1000,
    limit: config.requestsPerMinute,
    standardHeaders: false,
    keyGenerator: (context) => getClientAddress(context, config.trustedProxyCount),
    handler: (context) => {
      context.header('Retry-After', String(RATE_WINDOW_SECONDS));
      throw new ApiError(
        429,
        'rateLimited',
        `This address sent more than ${config.requestsPerMinute} requests in one minute.`,
      );
    },
  });
}
