import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instantColumn } from '../db/columns.ts';
import { FEEDBACK_CATEGORIES } from './contract.ts';

export const feedbackItems = pgTable(
  'feedback_items',
  {
    id: uuid().primaryKey(),
    deviceId: uuid().notNull(),
    category: text({ enum: FEEDBACK_CATEGORIES }).notNull(),
    message: text().notNull(),
    replyEmail: text(),
    appVersion: text().notNull(),
    platform: text().notNull(),
    /** When the rider wrote it, by the phone's clock. */
    createdAt: instantColumn().notNull(),
    receivedAt: instantColumn().notNull(),
    handledAt: instantColumn(),
  },
  (table) => [index('feedback_items_received_index').on(table.receivedAt, table.id)],
);

/** One row per accepted send. It outlives a deleted item, so the limits and retries still hold. */
export const feedbackReceipts = pgTable(
  'feedback_receipts',
  {
    id: uuid().primaryKey(),
    deviceId: uuid().notNull(),
    /** A keyed hash of the client address. */
    addressHash: text().notNull(),
    receivedAt: instantColumn().notNull(),
  },
  (table) => [
    index('feedback_receipts_device_index').on(table.deviceId, table.receivedAt),
    index('feedback_receipts_address_index').on(table.addressHash, table.receivedAt),
  ],
);
