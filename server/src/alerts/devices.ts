import { and, count, eq, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import { DAY_MS } from '../lib/clock.ts';
import { ALERT_TYPES, type AlertType } from './PushSender.ts';
import { alertMessages, alerts, devices } from './tables.ts';

const MAX_INACTIVITY_MS = 180 * DAY_MS;

const SWITCH_NAMES = { air: 'airQuality', news: 'news', vanpool: 'vanpool' } as const;

export type Preferences = Omit<typeof devices.$inferSelect, 'id' | 'lastSeenAt'>;

/** A condition on `devices`. */
export function isSubscribed(type: AlertType): SQL {
  return sql`(${devices[SWITCH_NAMES[type]]} and ${isNotNull(devices.pushToken)})`;
}

/**
 * The request that arrives last wins. `updatedAt` is not compared, since a phone whose clock was
 * once ahead could otherwise never turn a switch off.
 */
export async function savePreferences(
  database: Queryable,
  deviceId: string,
  preferences: Preferences,
  nowMs: number,
): Promise<void> {
  const values = { ...preferences, lastSeenAt: new Date(nowMs) };
  const disabledTypes = ALERT_TYPES.filter((type) => !preferences[SWITCH_NAMES[type]]);
  await database.transaction(async (transaction) => {
    await transaction
      .insert(devices)
      .values({ id: deviceId, ...values })
      .onConflictDoUpdate({ target: devices.id, set: values });
    const disabledAlertIds = transaction
      .select({ id: alerts.id })
      .from(alerts)
      .where(inArray(alerts.type, disabledTypes));
    await transaction
      .delete(alertMessages)
      .where(
        and(
          eq(alertMessages.deviceId, deviceId),
          eq(alertMessages.isAcknowledged, false),
          inArray(alertMessages.alertId, disabledAlertIds),
        ),
      );
  });
}

/** Returns false if the device is not registered. Writes at most once a day per device. */
export async function recordDeviceActivity(
  database: Queryable,
  deviceId: string,
  nowMs: number,
): Promise<boolean> {
  const hasId = eq(devices.id, deviceId);
  const [device] = await database
    .select({ lastSeenAt: devices.lastSeenAt })
    .from(devices)
    .where(hasId);
  if (device && nowMs - device.lastSeenAt.getTime() > DAY_MS) {
    await database
      .update(devices)
      .set({ lastSeenAt: new Date(nowMs) })
      .where(hasId);
  }
  return device !== undefined;
}

export async function listSubscribedTokens(
  database: Queryable,
  type: AlertType,
): Promise<string[]> {
  const rows = await database
    .select({ pushToken: sql<string>`${devices.pushToken}` })
    .from(devices)
    .where(isSubscribed(type));
  return rows.map((row) => row.pushToken);
}

export async function countSubscribers(database: Queryable): Promise<Record<AlertType, number>> {
  const countType = (type: AlertType) => count(sql`nullif(${isSubscribed(type)}, false)`);
  const [counts] = await database
    .select({ air: countType('air'), news: countType('news'), vanpool: countType('vanpool') })
    .from(devices);
  return counts;
}

/** A pruned device's next poll gets a 404, on which the app registers again. */
export async function pruneDevices(database: Queryable, nowMs: number): Promise<void> {
  await database.delete(devices).where(lt(devices.lastSeenAt, new Date(nowMs - MAX_INACTIVITY_MS)));
}
