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
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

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
    version: integer().notNull().default(1),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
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
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.lotId),
    check('lot_closures_dates_check', sql`${table.startDate} <= ${table.endDate}`),
  ],
);

export type LotRow = typeof lots.$inferSelect;
export type LotClosureRow = typeof lotClosures.$inferSelect;
