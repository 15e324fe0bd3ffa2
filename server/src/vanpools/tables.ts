import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instantColumn, versionColumn } from '../db/columns.ts';

export const vanpoolOpenings = pgTable('vanpool_openings', {
  id: text().primaryKey(),
  originArea: text().notNull(),
  destinationArea: text().notNull(),
  schedule: text().notNull(),
  seatsOpen: integer().notNull(),
  contactNote: text().notNull(),
  postedAt: instantColumn().notNull(),
  expiresAt: instantColumn().notNull(),
  isFilled: boolean().notNull().default(false),
  version: versionColumn(),
});

export type VanpoolOpening = typeof vanpoolOpenings.$inferSelect;
