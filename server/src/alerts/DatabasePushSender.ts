import { and, sql } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { publishEvent } from '../db/events.ts';
import { isSubscribed } from './devices.ts';
import type { PushMessage, PushSender } from './PushSender.ts';
import { alertMessages, devices } from './tables.ts';

/** Queues one message per device in PostgreSQL, from where the app's polls collect it. */
export class DatabasePushSender implements PushSender {
  readonly #database: Database;

  constructor(database: Database) {
    this.#database = database;
  }

  async send(pushTokens: string[], message: PushMessage): Promise<void> {
    await this.#database.transaction(async (transaction) => {
      const hasToken = sql`${devices.pushToken} in (select unnest(${sql.param(pushTokens)}::text[]))`;
      const messages = transaction
        .select({
          deviceId: devices.id,
          alertId: sql<string>`${message.id}::uuid`.as('alert_id'),
          isAcknowledged: sql<boolean>`false`.as('is_acknowledged'),
        })
        .from(devices)
        .where(and(hasToken, isSubscribed(message.data.type)))
        // Inserting in primary key order visits each index page once.
        .orderBy(devices.id);
      await transaction.insert(alertMessages).select(messages).onConflictDoNothing();
      await publishEvent(transaction, 'alertsQueued');
    });
  }
}
