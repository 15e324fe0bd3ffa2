import { sql } from 'drizzle-orm';
import {
  customType,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { instantColumn } from '../db/columns.ts';
import {
  REGION_FILE_KINDS,
  REGION_FILE_STATUSES,
  type RegionFileReport,
} from './files/regionFile.ts';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const regionFiles = pgTable(
  'region_files',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    kind: text({ enum: REGION_FILE_KINDS }).notNull(),
    fileName: text().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    report: json().$type<RegionFileReport>().notNull(),
    importedAt: instantColumn().notNull(),
    importedBy: text().notNull(),
    status: text({ enum: REGION_FILE_STATUSES }).notNull().default('new'),
    /** Rises with each activation. Of two schedules that cover a date, the higher one applies. */
    activationOrder: integer().notNull().default(0),
  },
  (table) => [
    unique('region_files_content_unique').on(table.kind, table.sha256),
    uniqueIndex('region_files_single_active_index')
      .on(table.kind)
      .where(sql`${table.status} = 'active' and ${table.kind} <> 'schedule'`),
  ],
);

export type RegionFile = typeof regionFiles.$inferSelect;

/** A file is stored in pieces, because encoding one large value would block the event loop. */
export const regionFileChunks = pgTable(
  'region_file_chunks',
  {
    fileId: integer()
      .notNull()
      .references(() => regionFiles.id, { onDelete: 'cascade' }),
    byteOffset: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.byteOffset] })],
);
