import { integer, timestamp } from 'drizzle-orm/pg-core';

export function instantColumn() {
  return timestamp({ withTimezone: true });
}

/** Increments on every edit, so that a save from an outdated form is refused. */
export function versionColumn() {
  return integer().notNull().default(1);
}
