import type { AppDependencies } from '../dependencies.ts';
import { isWorseThanAlerted, listForecastsFrom } from './queries.ts';
import { getLocalTime } from './schedule.ts';
import { airFetchStatus } from './tables.ts';

/** From this hour, the app tells riders that tomorrow's forecast is not yet posted. */
const TOMORROW_OVERDUE_HOUR = 18;

/** Returns what staff need to know about fetching, and about forecasts that need attention. */
export async function getForecastStatus(dependencies: AppDependencies) {
  const { clock, config, database, forecastSource } = dependencies;
  const { today, tomorrow, hour } = getLocalTime(clock.now(), config.timeZone);
  const [fetchStatus] = await database.select().from(airFetchStatus);
  const forecasts = await listForecastsFrom(database, today);
  const expectedDates = hour >= TOMORROW_OVERDUE_HOUR ? [today, tomorrow] : [today];

  return {
    today,
    tomorrow,
    isSourceConfigured: forecastSource !== undefined,
    attemptedAt: fetchStatus?.attemptedAt.toISOString() ?? null,
    succeededAt: fetchStatus?.succeededAt?.toISOString() ?? null,
    fetchError: fetchStatus?.error ?? null,
    missingDates: expectedDates.filter(
      (date) => !forecasts.some((forecast) => forecast.forecastDate === date),
    ),
    worsenedDates: forecasts.filter(isWorseThanAlerted).map((forecast) => forecast.forecastDate),
  };
}
