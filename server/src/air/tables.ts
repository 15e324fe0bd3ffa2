import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instantColumn, versionColumn } from '../db/columns.ts';
import { AIR_CATEGORIES, POLLUTANTS } from './category.ts';

export const airForecasts = pgTable('air_forecasts', {
  /** Also the forecast's id in the API and in alerts. */
  forecastDate: date().primaryKey(),
  /** Null once staff have entered or corrected the forecast. A fetch never overwrites theirs. */
  issueDate: date(),
  region: text().notNull(),
  aqi: integer(),
  category: text({ enum: AIR_CATEGORIES }).notNull(),
  pollutant: text({ enum: POLLUTANTS }).notNull(),
  actionDay: boolean().notNull(),
  agency: text().notNull(),
  /** When the current values were stored. */
  fetchedAt: instantColumn().notNull(),
  version: versionColumn(),
});

/** At most one row, which describes the latest fetch. */
export const airFetchStatus = pgTable(
  'air_fetch_status',
  {
    id: integer().primaryKey().default(1),
    attemptedAt: instantColumn().notNull(),
    succeededAt: instantColumn(),
    /** Null if the latest attempt succeeded. */
    error: text(),
  },
  (table) => [check('air_fetch_status_single_row', sql`${table.id} = 1`)],
);
