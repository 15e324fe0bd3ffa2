import { desc, eq, gte, sql } from 'drizzle-orm';

import { withdrawAlerts } from '../alerts/outbox.ts';
import type { Queryable } from '../db/database.ts';
import { publishEvent } from '../db/events.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import { compareCategories } from './category.ts';
import type { IssuedForecast } from './ForecastSource.ts';
import { airForecasts, type AirForecast } from './tables.ts';

export type ForecastValues = Omit<IssuedForecast, 'issueDate'>;

export function listForecasts(database: Queryable, limit: number): Promise<AirForecast[]> {
  return database.select().from(airForecasts).orderBy(desc(airForecasts.forecastDate)).limit(limit);
}

export function listForecastsFrom(database: Queryable, date: CalendarDate): Promise<AirForecast[]> {
  return database
    .select()
    .from(airForecasts)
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
  const [storedForecast] = await transaction
    .insert(airForecasts)
    .values(values)
    .onConflictDoUpdate({
      target: airForecasts.forecastDate,
      set: { ...values, version: sql`${airForecasts.version} + 1` },
    })
    .returning();
  await publishEvent(transaction, 'airChanged');
  return storedForecast;
}

/** In a transaction, the row stays locked until its end. */
export async function getForecastForUpdate(database: Queryable, id: string): Promise<AirForecast> {
  const [forecast] = await database
    .select()
    .from(airForecasts)
    // Compared as text, since `id` may not be a date.
    .where(eq(sql`to_char(${airForecasts.forecastDate}, 'YYYY-MM-DD')`, id))
    .for('update');
  if (!forecast) throw createNotFoundError('forecast', id);
  return forecast;
}

export async function deleteForecast(transaction: Queryable, date: CalendarDate, nowMs: number) {
  await transaction.delete(airForecasts).where(eq(airForecasts.forecastDate, date));
  await withdrawAlerts(transaction, { type: 'air', contentId: date }, nowMs);
  await publishEvent(transaction, 'airChanged');
}
