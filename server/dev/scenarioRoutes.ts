import { randomUUID } from 'node:crypto';

import { createRoute, z } from '@hono/zod-openapi';

import { getCategory, MAX_AQI } from '../src/air/category.ts';
import { draftForecastAlert } from '../src/air/forecastAlerts.ts';
import { storeStaffForecast } from '../src/air/queries.ts';
import { getLocalTime } from '../src/air/schedule.ts';
import { countAlerts, createAlert } from '../src/alerts/outbox.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { createErrorHandler } from '../src/http/errorHandler.ts';
import { createRouter } from '../src/http/router.ts';
import { describeJson, describeJsonBody } from '../src/http/schemas.ts';
import { DAY_MS } from '../src/lib/clock.ts';
import { createPost } from '../src/news/publishing.ts';
import { createOpening } from '../src/vanpools/publishing.ts';
import { createSampleForecast } from './sample-content/forecasts.ts';

const responses = { 201: describeJson(z.object({ id: z.string() }), 'Published and alerted.') };

const publishForecastRoute = createRoute({
  method: 'post',
  path: '/forecasts',
  request: { body: describeJsonBody(z.object({ aqi: z.int().min(0).max(MAX_AQI) })) },
  responses,
});

const POST_FIELDS = {
  title: 'Extra parking opens at Lakemont Station',
  summary: 'An overflow lot with 60 spaces is open on weekdays, a two-minute walk from the trains.',
  body: 'If the main lot is full, follow the blue signs to the overflow lot.\n\nParking is free, and a lighted path leads to the platform.',
  category: 'Program',
  eventDate: null,
  link: 'https://example.org/commute/lakemont-overflow',
  shouldAlert: true,
} as const;

const OPENING_FIELDS = {
  originArea: 'Northgate Park and Ride',
  destinationArea: 'Old Town',
  schedule: 'Monday to Friday. Leaves at 7:10 am and returns at 5:05 pm.',
  seatsOpen: 2,
  contactNote: 'Call (540) 555-0188 or email vanpool@example.org.',
};

/** What the preview's scenario panel calls. Each route alerts at once, at any time of day. */
export function createScenarioRoutes({ clock, config, database, logger }: AppDependencies) {
  const router = createRouter();
  router.onError(createErrorHandler(logger));

  router.openapi(publishForecastRoute, async (context) => {
    const { aqi } = context.req.valid('json');
    const nowMs = clock.now();
    const { tomorrow } = getLocalTime(nowMs, config.timeZone);
    const values = { ...createSampleForecast(tomorrow), aqi, category: getCategory(aqi) };
    await database.transaction(async (transaction) => {
      const forecast = await storeStaffForecast(
        transaction,
        { ...values, actionDay: aqi > 100 },
        nowMs,
      );
      // Worded as the date's first alert, which is the one that riders usually get.
      const draft = draftForecastAlert({ ...forecast, alertedCategory: null }, config.timeZone);
      const sequence = (await countAlerts(transaction, draft)) + 1;
      await createAlert(transaction, draft, nowMs, { sequence });
    });
    return context.json({ id: tomorrow }, 201);
  });

  router.post('/news', async (context) => {
    const id = randomUUID();
    const nowMs = clock.now();
    const values = { ...POST_FIELDS, publishedAt: new Date(nowMs) };
    await database.transaction((transaction) => createPost(transaction, id, values, nowMs));
    return context.json({ id }, 201);
  });

  router.post('/vanpools', async (context) => {
    const id = randomUUID();
    const nowMs = clock.now();
    const values = { ...OPENING_FIELDS, expiresAt: new Date(nowMs + 14 * DAY_MS) };
    await database.transaction((transaction) => createOpening(transaction, id, values, nowMs));
    return context.json({ id }, 201);
  });

  return router;
}
