import { randomUUID } from 'node:crypto';

import type { TestApp } from '../../../test/createTestApp.ts';
import { createTestClient } from '../../../test/createTestClient.ts';
import type { Preferences } from '../devices.ts';
import { sendDueAlerts } from '../outbox.ts';
import type { PushMessage } from '../PushSender.ts';

type PreferenceChanges = Partial<Omit<Preferences, 'updatedAt'> & { updatedAt: string }>;

/** Registers a device whose switches are off, except as `preferences` says. */
export async function registerDevice(testApp: TestApp, preferences: PreferenceChanges) {
  const id = randomUUID();
  const pushToken = randomUUID();
  const path = `/devices/${id}`;
  const client = createTestClient(testApp.app, { headers: { 'X-Device-Id': id } });

  function savePreferences(changes: PreferenceChanges) {
    const updatedAt = new Date(testApp.clock.now()).toISOString();
    const defaults = { pushToken, vanpool: false, airQuality: false, news: false, updatedAt };
    return client.put(`${path}/prefs`, { ...defaults, ...changes });
  }

  async function poll(timeoutSeconds = 0): Promise<PushMessage[]> {
    return (await client.get(`${path}/alerts?timeoutSeconds=${timeoutSeconds}`)).body;
  }

  function acknowledge(messages: Pick<PushMessage, 'id'>[]) {
    return client.post(`${path}/alerts/ack`, { ids: messages.map((message) => message.id) });
  }

  /** Runs the alert job, then polls and acknowledges as the app does. */
  async function receiveAlerts(): Promise<PushMessage[]> {
    await sendDueAlerts(testApp.dependencies);
    const messages = await poll();
    await acknowledge(messages);
    return messages;
  }

  await savePreferences(preferences);
  return { id, pushToken, path, client, savePreferences, poll, acknowledge, receiveAlerts };
}
