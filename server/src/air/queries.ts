import { desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';

import { withdrawAlerts } from '../alerts/outbox.ts';
import { alerts } from '../alerts/tables.ts';
import type { Queryable } from '../db/database.ts';
import { publishEvent } from '../db/events.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import { compareCategories, type AirCategory } from './category.ts';
import type { IssuedForecast } from './ForecastSource.ts';
import { airForecasts } from './tables.ts';

type ForecastValues = Omit<IssuedForecast, 'issueDate'>;

export type AirForecast = typeof airForecasts.$inferSelect & {
  /** The category in the latest alert about this date, which outlasts a deleted forecast. */
  alertedCategory: AirCategory | null;
};

/** Compared as text, since an id from a request or an alert may not be a date. */
const FORECAST_ID = sql`to_char(${airForecasts.forecastDate}, 'YYYY-MM-DD')`;

export function selectForecasts(database: Queryable) {
  const alertedCategory = sql<AirCategory | null>`(
    select air_category from ${alerts} where type = 'air' and content_id = ${FORECAST_ID}
    order by sequence desc limit 1
  )`;
  return database.select({ ...getTableColumns(airForecasts), alertedCategory }).from(airForecasts);
}

export function listForecasts(database: Queryable, limit: number): Promise<AirForecast[]> {
  return selectForecasts(database).orderBy(desc(airForecasts.forecastDate)).limit(limit);
}

export function listForecastsFrom(database: Queryable, date: CalendarDate): Promise<AirForecast[]> {
  return selectForecasts(database)
    .where(gte(airForecasts.forecastDate, date))
    .orderBy(airForecasts.forecastDate);
}

/** Whether subscribers were told a better category than the forecast now has. */
export function isWorseThanAlerted({ category, alertedCategory }: AirForecast): boolean {
  return alertedCategory !== null && compareCategories(category, alertedCategory) > 0;
}

/** Stores a new forecast or a revision. It never replaces a staff entry or a newer issue. */
export async function storeIssuedForecast(
  transaction: Queryable,
  forecast: IssuedForecast,
  nowMs: number,
): Promise<void> {
  const { issueDate, aqi, category, pollutant, actionDay, agency } = airForecasts;
  const values = { ...forecast, fetchedAt: new Date(nowMs) };
  const storedRows = await transaction
    .insert(airForecasts)
    .values(values)
    .onConflictDoUpdate({
      target: airForecasts.forecastDate,
      set: { ...values, version: sql`${airForecasts.version} + 1` },
      // The first comparison is never true for a staff entry, whose issueDate is null.
      setWhere: sql`
        ${issueDate} <= excluded.issue_date
        and (${issueDate}, ${aqi}, ${category}, ${pollutant}, ${actionDay}, ${agency})
          is distinct from (excluded.issue_date, excluded.aqi, excluded.category,
            excluded.pollutant, excluded.action_day, excluded.agency)`,
    })
    .returning();
  if (storedRows.length > 0) await publishEvent(transaction, 'airChanged');
}

/** Inserts or replaces the forecast for its date. */
export async function storeStaffForecast(
  transaction: Queryable,
  forecast: ForecastValues,
  nowMs: number,
): Promise<AirForecast> {
  const values = { ...forecast, issueDate: null, fetchedAt: new Date(nowMs) };
  await transaction
    .insert(airForecasts)
    .values(values)
    .onConflictDoUpdate({
      target: airForecasts.forecastDate,
      set: { ...values, version: sql`${airForecasts.version} + 1` },
    });
  await publishEvent(transaction, 'airChanged');
  return getForecastForUpdate(transaction, forecast.forecastDate);
}

/** In a transaction, the row stays locked until its end. */
export async function getForecastForUpdate(database: Queryable, id: string): Promise<AirForecast> {
  const [forecast] = await selectForecasts(database).where(eq(FORECAST_ID, id)).for('update');
  if (!forecast) throw createNotFoundError('forecast', id);
  return forecast;
}

export async function deleteForecast(transaction: Queryable, date: CalendarDate, nowMs: number) {
  await transaction.delete(airForecasts).where(eq(airForecasts.forecastDate, date));
  await withdrawAlerts(transaction, { type: 'air', contentId: date }, nowMs);
  await publishEvent(transaction, 'airChanged');
}
