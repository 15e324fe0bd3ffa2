import { OpenAPIHono } from '@hono/zod-openapi';
import type { Env } from 'hono';

import { createValidationError } from './errors.ts';

/** Returns a router that answers an invalid request with the API's 400 error. */
export function createRouter<RouterEnv extends Env = Env>(): OpenAPIHono<RouterEnv> {
  return new OpenAPIHono<RouterEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        const entries = result.error.issues.map((issue) => [
          issue.path.join('.') || result.target,
          issue.message,
        ]);
        throw createValidationError(Object.fromEntries(entries));
      }
    },
  });
}
