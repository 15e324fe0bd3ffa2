import { and, asc, eq, inArray, not, or, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import { getOrInsert } from '../lib/collections.ts';
import { isSubscribed } from './devices.ts';
import { isActive, toPushMessage } from './outbox.ts';
import { ALERT_TYPES, type PushMessage } from './PushSender.ts';
import { alertMessages, alerts, devices } from './tables.ts';

/** Per response, and per acknowledgement. */
export const MAX_MESSAGE_COUNT = 100;

/** Returns the unacknowledged messages, oldest first, of those of `deviceIds` that have any. */
export async function listPendingMessages(
  database: Queryable,
  deviceIds: string[],
  nowMs: number,
): Promise<Map<string, PushMessage[]>> {
  const { id, type, contentId, title, body } = alerts;
  const rows = await database
    .select({ deviceId: alertMessages.deviceId, id, type, contentId, title, body })
    .from(alertMessages)
    .innerJoin(alerts, eq(alerts.id, alertMessages.alertId))
    .innerJoin(devices, eq(devices.id, alertMessages.deviceId))
    .where(
      and(
        sql`${alertMessages.deviceId} = any(${sql.param(deviceIds)}::uuid[])`,
        not(alertMessages.isAcknowledged),
        isActive(nowMs),
        // A switch may have been turned off while the alert was being queued.
        or(...ALERT_TYPES.map((alertType) => and(eq(type, alertType), isSubscribed(alertType)))),
      ),
    )
    .orderBy(asc(alerts.sendAt));

  const messagesByDeviceId = new Map<string, PushMessage[]>();
  for (const row of rows) {
    const messages = getOrInsert(messagesByDeviceId, row.deviceId, (): PushMessage[] => []);
    if (messages.length < MAX_MESSAGE_COUNT) {
      messages.push(toPushMessage(row));
    }
  }
  return messagesByDeviceId;
}

/** Ignores an id that the device has no message for. */
export async function acknowledgeMessages(
  database: Queryable,
  deviceId: string,
  alertIds: string[],
): Promise<void> {
  await database
    .update(alertMessages)
    .set({ isAcknowledged: true })
    .where(
      and(
        eq(alertMessages.deviceId, deviceId),
        inArray(sql`${alertMessages.alertId}::text`, alertIds),
      ),
    );
}

/** Deletes the messages of expired and withdrawn alerts, and keeps their delivery counts. */
export async function pruneAlertMessages(database: Queryable, nowMs: number): Promise<void> {
  await database.execute(sql`
    with pruned as (
      delete from ${alertMessages}
      where alert_id in (select id from ${alerts} where not ${isActive(nowMs)})
      returning alert_id, is_acknowledged
    ), deliveries as (
      select alert_id, count(*) as delivery_count from pruned where is_acknowledged group by alert_id
    )
    update ${alerts} set pruned_delivery_count = pruned_delivery_count + delivery_count
    from deliveries where id = alert_id
  `);
}
