import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { alertForecastIfDue } from './forecastAlerts.ts';
import type { IssuedForecast } from './ForecastSource.ts';
import { storeIssuedForecast } from './queries.ts';
import { getLocalTime, isWithinCheckHours, shouldStoreForecast } from './schedule.ts';
import { airFetchStatus } from './tables.ts';

const MAX_ERROR_LENGTH = 500;

async function saveFetchStatus(database: Queryable, status: typeof airFetchStatus.$inferInsert) {
  await database
    .insert(airFetchStatus)
    .values(status)
    .onConflictDoUpdate({ target: airFetchStatus.id, set: status });
}

/** Records a failure for staff to see, and then returns no forecasts. */
async function fetchForecasts(dependencies: AppDependencies): Promise<IssuedForecast[]> {
  const { clock, database, forecastSource, lifecycle, logger } = dependencies;
  if (!forecastSource) return [];

  const attemptedAt = new Date(clock.now());
  let forecasts: IssuedForecast[];
  try {
    forecasts = await forecastSource.fetchForecasts(lifecycle.shutdown.signal);
  } catch (error) {
    if (!lifecycle.shutdown.signal.aborted) {
      logger.warn({ err: error }, 'Forecast fetch failed');
      const message = error instanceof Error ? error.message : String(error);
      await saveFetchStatus(database, { attemptedAt, error: message.slice(0, MAX_ERROR_LENGTH) });
    }
    return [];
  }
  await saveFetchStatus(database, { attemptedAt, succeededAt: attemptedAt, error: null });
  return forecasts;
}

/** An alert that is due for a stored forecast is created even if the fetch fails. */
export async function checkForecasts(dependencies: AppDependencies): Promise<void> {
  const { clock, config, database } = dependencies;
  const forecasts = await fetchForecasts(dependencies);
  const nowMs = clock.now();
  const time = getLocalTime(nowMs, config.timeZone);
  await database.transaction(async (transaction) => {
    for (const forecast of forecasts.filter((candidate) => shouldStoreForecast(candidate, time))) {
      await storeIssuedForecast(transaction, forecast, nowMs);
    }
    await alertForecastIfDue(transaction, nowMs, config.timeZone);
  });
}

export async function checkForecastsOnSchedule(dependencies: AppDependencies): Promise<void> {
  const { clock, config } = dependencies;
  if (isWithinCheckHours(getLocalTime(clock.now(), config.timeZone))) {
    await checkForecasts(dependencies);
  }
}
