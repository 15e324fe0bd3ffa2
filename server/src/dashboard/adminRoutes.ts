import { createRoute, z } from '@hono/zod-openapi';

import { createAdminRouter } from '../admin/router.ts';
import { getForecastStatus } from '../air/status.ts';
import { countSubscribers } from '../alerts/devices.ts';
import type { AppDependencies } from '../dependencies.ts';
import { matchFeedback } from '../feedback/filter.ts';
import { feedbackItems } from '../feedback/tables.ts';
import { calendarDateSchema, describeJson } from '../http/schemas.ts';
import { listFailedJobs } from '../jobs/queue.ts';
import { addDays, type CalendarDate } from '../lib/calendar.ts';

const SCHEDULE_WARNING_DAYS = 30;

const dashboardSchema = z
  .object({
    missingForecastDates: z.array(calendarDateSchema),
    worsenedForecastDates: z.array(calendarDateSchema),
    forecastFetchError: z.string().nullable(),
    scheduleStatus: z.enum(['missing', 'expired', 'endingSoon', 'current']),
    lastServiceDate: calendarDateSchema.nullable(),
    newFeedbackCount: z.int(),
    failedTaskNames: z.array(z.enum(['checkForecasts', 'pruneRecords', 'sendDueAlerts'])),
    subscriberCounts: z.object({ air: z.int(), news: z.int(), vanpool: z.int() }),
  })
  .openapi('Dashboard');

const getDashboardRoute = createRoute({
  method: 'get',
  path: '/dashboard',
  responses: { 200: describeJson(dashboardSchema, 'What needs attention, and who subscribes.') },
});

export function getScheduleStatus(lastServiceDate: CalendarDate | null, today: CalendarDate) {
  if (!lastServiceDate) {
    return 'missing';
  }
  if (lastServiceDate < today) {
    return 'expired';
  }
  return lastServiceDate <= addDays(today, SCHEDULE_WARNING_DAYS) ? 'endingSoon' : 'current';
}

export function createDashboardAdminRoutes(dependencies: AppDependencies) {
  const { database, region } = dependencies;

  return createAdminRouter().openapi(getDashboardRoute, async (context) => {
    const [forecasts, newFeedbackCount, failedJobs, subscriberCounts] = await Promise.all([
      getForecastStatus(dependencies),
      database.$count(feedbackItems, matchFeedback({ status: 'new' })),
      listFailedJobs(database),
      countSubscribers(database),
    ]);
    const { lastServiceDate } = region.getSummary();
    const dashboard: z.infer<typeof dashboardSchema> = {
      missingForecastDates: forecasts.missingDates,
      worsenedForecastDates: forecasts.worsenedDates,
      forecastFetchError: forecasts.fetchError,
      scheduleStatus: getScheduleStatus(lastServiceDate, forecasts.today),
      lastServiceDate,
      newFeedbackCount,
      failedTaskNames: failedJobs.map((job) => job.taskName),
      subscriberCounts,
    };
    return context.json(dashboard, 200);
  });
}
