import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { AIR_CATEGORIES } from '../air/category.ts';
import { instantColumn } from '../db/columns.ts';
import { ALERT_TYPES } from './PushSender.ts';

export const devices = pgTable('devices', {
  id: uuid().primaryKey(),
  pushToken: text(),
  vanpool: boolean().notNull(),
  airQuality: boolean().notNull(),
  news: boolean().notNull(),
  /** By the phone's clock. */
  updatedAt: instantColumn().notNull(),
  /** Accurate to a day. */
  lastSeenAt: instantColumn().notNull(),
});

/** Both the outbox and the history: an alert is waiting until it has `sentAt`. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text({ enum: ALERT_TYPES }).notNull(),
    /** The id of the forecast, post or opening. */
    contentId: text().notNull(),
    /** 1 for the content's first alert. Only staff can send a later one. */
    sequence: integer().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** What an air alert told riders, to compare later revisions with. */
    airCategory: text({ enum: AIR_CATEGORIES }),
    /** The staff member who sent it by hand. */
    staffName: text(),
    sendAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    sentAt: instantColumn(),
    withdrawalReason: text({ enum: ['contentRemoved', 'replaced'] }),
    recipientCount: integer().notNull().default(0),
    /** Acknowledged messages whose rows have been pruned. */
    prunedDeliveryCount: integer().notNull().default(0),
  },
  (table) => [unique('alerts_content_unique').on(table.type, table.contentId, table.sequence)],
);

/**
 * One row per alert and device. It outlives its acknowledgement, so that a repeated send cannot
 * queue it again. It has no foreign keys, whose per-row checks would dominate a bulk insert;
 * `pruneAlertMessages` removes every row once its alert ends.
 */
export const alertMessages = pgTable(
  'alert_messages',
  {
    deviceId: uuid().notNull(),
    alertId: uuid().notNull(),
    isAcknowledged: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.alertId] }),
    index('alert_messages_acknowledged_index')
      .on(table.alertId)
      .where(sql`${table.isAcknowledged}`),
  ],
);

export type Alert = typeof alerts.$inferSelect;
