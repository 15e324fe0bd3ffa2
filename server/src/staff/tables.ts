import { bigint, boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instantColumn, versionColumn } from '../db/columns.ts';

export const STAFF_ROLES = ['administrator', 'editor'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

// better-auth defines the columns of the first five tables, apart from role, isDisabled and version.

const timestamps = {
  createdAt: instantColumn().notNull().defaultNow(),
  updatedAt: instantColumn().notNull().defaultNow(),
};

export const staffMembers = pgTable('staff_members', {
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  isDisabled: boolean().notNull().default(false),
  version: versionColumn(),
  ...timestamps,
});

export const staffSessions = pgTable(
  'staff_sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => staffMembers.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    expiresAt: instantColumn().notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...timestamps,
  },
  (table) => [index('staff_sessions_user_index').on(table.userId)],
);

export const staffCredentials = pgTable('staff_credentials', {
  id: text().primaryKey(),
  userId: text()
    .notNull()
    .references(() => staffMembers.id, { onDelete: 'cascade' }),
  accountId: text().notNull(),
  providerId: text().notNull(),
  password: text(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: instantColumn(),
  refreshTokenExpiresAt: instantColumn(),
  scope: text(),
  ...timestamps,
});

export const staffVerifications = pgTable('staff_verifications', {
  id: text().primaryKey(),
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: instantColumn().notNull(),
  ...timestamps,
});

export const signInRateLimits = pgTable('sign_in_rate_limits', {
  id: text().primaryKey(),
  key: text().notNull().unique(),
  count: integer().notNull(),
  lastRequest: bigint({ mode: 'number' }).notNull(),
});

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    occurredAt: instantColumn().notNull(),
    staffName: text().notNull(),
    staffEmail: text(),
    resource: text().notNull(),
    recordId: text(),
    summary: text().notNull(),
  },
  (table) => [index('audit_entries_occurred_index').on(table.occurredAt)],
);
