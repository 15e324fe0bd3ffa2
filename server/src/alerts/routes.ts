import type { Context } from 'hono';

import type { AppDependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError } from '../http/errors.ts';
import { createRouter } from '../http/router.ts';
import { acknowledgeAlertsRoute, listAlertsRoute, savePreferencesRoute } from './contract.ts';
import { recordDeviceActivity, savePreferences } from './devices.ts';
import { createLongPolls } from './longPolls.ts';
import { acknowledgeMessages } from './messages.ts';

/** Returns the path's id in lower case, as PostgreSQL writes a UUID. */
function authorizeDevice(context: Context): string {
  const deviceId = context.req.header('X-Device-Id')?.toLowerCase();
  if (!deviceId || deviceId !== context.req.param('deviceId')?.toLowerCase()) {
    throw new ApiError(403, 'forbidden', 'The X-Device-Id header must equal deviceId.');
  }
  return deviceId;
}

export function createAlertRoutes(dependencies: AppDependencies) {
  const { clock, database } = dependencies;
  const longPolls = createLongPolls(dependencies);

  return createRouter()
    .openapi(savePreferencesRoute, async (context) => {
      const deviceId = authorizeDevice(context);
      const body = context.req.valid('json');
      const preferences = { ...body, updatedAt: new Date(body.updatedAt) };
      await savePreferences(database, deviceId, preferences, clock.now());
      return context.body(null, 204);
    })
    .openapi(listAlertsRoute, async (context) => {
      const deviceId = authorizeDevice(context);
      // The adapter reports a disconnection only to a signal that was read before it.
      const { signal } = context.req.raw;
      if (!(await recordDeviceActivity(database, deviceId, clock.now()))) {
        throw createNotFoundError('device', deviceId);
      }
      const timeoutMs = context.req.valid('query').timeoutSeconds * 1000;
      const messages = await longPolls.waitForMessages(deviceId, timeoutMs, signal);
      return context.json(messages, 200, { 'Cache-Control': 'no-store' });
    })
    .openapi(acknowledgeAlertsRoute, async (context) => {
      await acknowledgeMessages(database, authorizeDevice(context), context.req.valid('json').ids);
      return context.body(null, 204);
    });
}
