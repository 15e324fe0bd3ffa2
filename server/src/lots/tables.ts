import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instantColumn, versionColumn } from '../db/columns.ts';

/** A null `spaces`, `lighted`, `bikeRacks` or `bikeLockers` means that the value is unknown. */
export const lots = pgTable(
  'lots',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    intersection: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    spaces: integer(),
    lighted: boolean(),
    bikeRacks: boolean(),
    bikeLockers: boolean(),
    bikeNotes: text(),
    notes: text(),
    active: boolean().notNull().default(true),
    version: versionColumn(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [check('lots_spaces_check', sql`${table.spaces} >= 0`)],
);

/** Both dates are inclusive, in the program's time zone. */
export const lotClosures = pgTable(
  'lot_closures',
  {
    id: uuid().primaryKey().defaultRandom(),
    lotId: text()
      .notNull()
      .references(() => lots.id, { onDelete: 'cascade' }),
    startDate: date().notNull(),
    endDate: date().notNull(),
    reason: text().notNull(),
    version: versionColumn(),
  },
  (table) => [
    index().on(table.lotId),
    check('lot_closures_dates_check', sql`${table.startDate} <= ${table.endDate}`),
  ],
);
