import type { MiddlewareHandler } from 'hono';

import type { AdminEnv } from '../admin/router.ts';
import type { AppDependencies } from '../dependencies.ts';
import { getClientAddress } from '../http/clientAddress.ts';
import { ApiError } from '../http/errors.ts';
import { limitBodySize } from '../http/limits.ts';
import { createRouter } from '../http/router.ts';
import { CLIENT_ADDRESS_HEADER, type Auth } from './auth.ts';

const EXPOSED_PATHS = ['/sign-in/email', '/sign-out', '/change-password'];
const MAX_BODY_BYTES = 4000;

export function createAuthRoutes(auth: Auth, { config }: AppDependencies) {
  const router = createRouter();
  router.on('POST', EXPOSED_PATHS, limitBodySize(MAX_BODY_BYTES), async (context) => {
    const headers = new Headers(context.req.raw.headers);
    headers.set(CLIENT_ADDRESS_HEADER, getClientAddress(context, config.trustedProxyCount));
    const body = await context.req.text();
    const response = await auth.handler(
      new Request(context.req.url, { method: 'POST', headers, body }),
    );
    if (response.ok) {
      return response;
    }
    if (response.status === 429) {
      throw new ApiError(429, 'rateLimited', 'Too many attempts. Wait a minute and try again.');
    }
    const { message } = (await response.json()) as { message: string };
    throw new ApiError(response.status as ApiError['status'], 'authenticationFailed', message);
  });
  return router;
}

export function requireStaff(auth: Auth): MiddlewareHandler<AdminEnv> {
  return async (context, next) => {
    const { response: session, headers } = await auth.api
      .getSession({ headers: context.req.raw.headers, returnHeaders: true })
      .catch(() => {
        // better-auth reports a failed query without its cause.
        throw new ApiError(503, 'unavailable', 'The session could not be read. Try again shortly.');
      });
    if (!session || session.user.isDisabled) {
      throw new ApiError(401, 'signedOut', 'Sign in to continue.');
    }
    const { id, name, email, role } = session.user;
    context.set('staff', { id, name, email, role });
    await next();
    for (const renewedCookie of headers.getSetCookie()) {
      context.header('Set-Cookie', renewedCookie, { append: true });
    }
  };
}

export const requireAdministrator: MiddlewareHandler<AdminEnv> = (context, next) => {
  if (context.var.staff.role !== 'administrator') {
    throw new ApiError(403, 'forbidden', 'Only an administrator can do this.');
  }
  return next();
};
