import { pgTable, text } from 'drizzle-orm/pg-core';

import { versionColumn } from '../db/columns.ts';

/** One row, which exists once staff have saved the details. */
export const programDetails = pgTable('program_details', {
  id: text().primaryKey(),
  name: text().notNull(),
  description: text().notNull(),
  phone: text(),
  email: text(),
  website: text(),
  version: versionColumn(),
});
