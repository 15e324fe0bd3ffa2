import type { AppDependencies } from '../dependencies.ts';
import { getClientAddress } from '../http/clientAddress.ts';
import { ApiError } from '../http/errors.ts';
import { createRouter } from '../http/router.ts';
import { sendFeedbackRoute } from './contract.ts';
import { storeFeedback } from './intake.ts';

export function createFeedbackRoutes(dependencies: AppDependencies) {
  return createRouter().openapi(sendFeedbackRoute, async (context) => {
    const clientAddress = getClientAddress(context, dependencies.config.trustedProxyCount);
    const result = await storeFeedback(dependencies, context.req.valid('json'), clientAddress);
    if (result.status === 'limited') {
      context.header('Retry-After', String(Math.ceil(result.retryAfterMs / 1000)));
      throw new ApiError(429, 'rateLimited', 'Too many feedback messages in the past hour.');
    }
    return context.body(null, 204);
  });
}
