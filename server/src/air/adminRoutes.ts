import { selectPage } from '../admin/list.ts';
import { createAdminRouter } from '../admin/router.ts';
import { assertCurrentVersion } from '../admin/versions.ts';
import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createValidationError } from '../http/errors.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import { recordAudit, type AuditedChange } from '../staff/audit.ts';
import {
  createForecastRoute,
  deleteForecastRoute,
  fetchForecastsRoute,
  getForecastRoute,
  getForecastStatusRoute,
  listForecastsRoute,
  updateForecastRoute,
  type ForecastInput,
} from './adminContract.ts';
import { describeLevel, getCategory } from './category.ts';
import { checkForecasts } from './checkForecasts.ts';
import { alertForecastIfDue } from './forecastAlerts.ts';
import {
  deleteForecast,
  getForecastForUpdate,
  selectForecasts,
  storeStaffForecast,
  type AirForecast,
} from './queries.ts';
import { getLocalTime } from './schedule.ts';
import { getForecastStatus } from './status.ts';
import { airForecasts } from './tables.ts';

function toAdminForecast({ alertedCategory, ...fields }: AirForecast) {
  return { id: fields.forecastDate, ...fields, alertedCategory: alertedCategory ?? undefined };
}

function describeChange(verb: string, forecast: AirForecast): AuditedChange {
  const summary = `${verb} the forecast for ${forecast.forecastDate} (${describeLevel(forecast)})`;
  return { resource: 'forecasts', recordId: forecast.forecastDate, summary };
}

export function createForecastAdminRoutes(dependencies: AppDependencies) {
  const { clock, config, database } = dependencies;
  const router = createAdminRouter();

  async function saveForecast(transaction: Queryable, date: CalendarDate, input: ForecastInput) {
    const category = input.aqi === null ? input.category : getCategory(input.aqi);
    if (!category) {
      throw createValidationError({ category: 'Enter an AQI or choose a category' });
    }
    await storeStaffForecast(transaction, { ...input, forecastDate: date, category }, clock.now());
    await alertForecastIfDue(transaction, clock.now(), config.timeZone);
    return getForecastForUpdate(transaction, date);
  }

  router.openapi(listForecastsRoute, async (context) => {
    const columns = { id: airForecasts.forecastDate, forecastDate: airForecasts.forecastDate };
    const { rows: forecasts, headers } = await selectPage(context.req.valid('query'), {
      matches: selectForecasts(database),
      matchCount: database.$count(airForecasts),
      sortColumns: columns,
    });
    return context.json(forecasts.map(toAdminForecast), 200, headers);
  });

  router.openapi(getForecastRoute, async (context) => {
    const forecast = await getForecastForUpdate(database, context.req.valid('param').id);
    return context.json(toAdminForecast(forecast), 200);
  });

  router.openapi(createForecastRoute, async (context) => {
    const { forecastDate, ...input } = context.req.valid('json');
    if (forecastDate > getLocalTime(clock.now(), config.timeZone).tomorrow) {
      throw createValidationError({ forecastDate: 'Choose tomorrow or an earlier date' });
    }
    return database.transaction(async (transaction) => {
      const forecast = await saveForecast(transaction, forecastDate, input);
      // A later version means that the save replaced a forecast. The error rolls it back.
      if (forecast.version > 1) {
        throw createValidationError({
          forecastDate: 'This date already has a forecast. Open it from the list to correct it',
        });
      }
      await recordAudit(transaction, clock, context.var.staff, describeChange('Entered', forecast));
      return context.json(toAdminForecast(forecast), 200);
    });
  });

  router.openapi(updateForecastRoute, async (context) => {
    const { version, ...input } = context.req.valid('json');
    return database.transaction(async (transaction) => {
      const previous = await getForecastForUpdate(transaction, context.req.valid('param').id);
      assertCurrentVersion(previous, version);
      const forecast = await saveForecast(transaction, previous.forecastDate, input);
      await recordAudit(
        transaction,
        clock,
        context.var.staff,
        describeChange('Corrected', forecast),
      );
      return context.json(toAdminForecast(forecast), 200);
    });
  });

  router.openapi(deleteForecastRoute, (context) =>
    database.transaction(async (transaction) => {
      const forecast = await getForecastForUpdate(transaction, context.req.valid('param').id);
      await deleteForecast(transaction, forecast.forecastDate, clock.now());
      await recordAudit(transaction, clock, context.var.staff, describeChange('Deleted', forecast));
      return context.json(toAdminForecast(forecast), 200);
    }),
  );

  router.openapi(getForecastStatusRoute, async (context) =>
    context.json(await getForecastStatus(dependencies), 200),
  );

  router.openapi(fetchForecastsRoute, async (context) => {
    await recordAudit(database, clock, context.var.staff, {
      resource: 'forecasts',
      summary: 'Asked for the agency’s latest forecast',
    });
    await checkForecasts(dependencies);
    return context.json(await getForecastStatus(dependencies), 200);
  });

  return router;
}
