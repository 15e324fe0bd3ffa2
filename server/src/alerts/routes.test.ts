import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { DAY_MS } from '../lib/clock.ts';
import { publishPost } from '../news/testing/postInput.ts';
import { countSubscribers, pruneDevices } from './devices.ts';
import { sendDueAlerts } from './outbox.ts';
import { registerDevice } from './testing/registerDevice.ts';

/** Starts with one device that has one queued news message. */
async function setUp() {
  const testApp = await createTestApp();
  const device = await registerDevice(testApp, { news: true });
  await publishPost(testApp);
  await sendDueAlerts(testApp.dependencies);
  return { ...testApp, device };
}

describe('preferences', () => {
  test('the last request wins, even with an earlier updatedAt', async () => {
    const testApp = await createTestApp();
    const device = await registerDevice(testApp, { news: true, updatedAt: '2030-01-01T00:00:00Z' });

    await device.savePreferences({ airQuality: true, updatedAt: '2020-01-01T00:00:00Z' });

    expect(await countSubscribers(testApp.database)).toEqual({ air: 1, news: 0, vanpool: 0 });
  });

  test('turning a switch off withdraws its messages, even if it is turned on again', async () => {
    const { device } = await setUp();

    await device.savePreferences({ news: false });
    await device.savePreferences({ news: true });

    expect(await device.poll()).toEqual([]);
  });

  test('a token change keeps the queued messages', async () => {
    const { device } = await setUp();

    await device.savePreferences({ news: true, pushToken: 'new-token' });

    expect(await device.poll()).toHaveLength(1);
  });
});

describe('polls', () => {
  test('a message is repeated under one id until its acknowledgement arrives', async () => {
    const { device } = await setUp();
    const messages = await device.poll();

    expect(await device.poll()).toEqual(messages);

    await device.acknowledge(messages);
    expect(await device.poll()).toEqual([]);
  });

  test('an acknowledgement may be repeated and may hold unknown ids', async () => {
    const { device } = await setUp();
    const messages = await device.receiveAlerts();

    expect((await device.acknowledge([...messages, { id: 'unknown' }])).status).toBe(204);
  });

  test('an acknowledgement leaves another device’s message', async () => {
    const testApp = await createTestApp();
    const firstDevice = await registerDevice(testApp, { news: true });
    const secondDevice = await registerDevice(testApp, { news: true });
    await publishPost(testApp);

    await firstDevice.receiveAlerts();

    expect(await secondDevice.poll()).toHaveLength(1);
  });

  test('an id in upper case is the same device', async () => {
    const { client, device } = await setUp();
    const id = device.id.toUpperCase();

    expect((await client.get(`/devices/${id}/alerts`, { 'X-Device-Id': id })).body).toHaveLength(1);
  });

  test('a timeout above 25 s is a 400', async () => {
    const { device } = await setUp();

    expect((await device.client.get(`${device.path}/alerts?timeoutSeconds=26`)).status).toBe(400);
  });
});

test('every device route is a 403 when X-Device-Id differs from the path', async () => {
  const { client, device } = await setUp();
  const headers = { 'X-Device-Id': randomUUID() };
  const preferences = {
    pushToken: null,
    vanpool: false,
    airQuality: false,
    news: false,
    updatedAt: '2027-01-01T00:00:00Z',
  };

  const responses = await Promise.all([
    client.put(`${device.path}/prefs`, preferences, headers),
    client.get(`${device.path}/alerts`, headers),
    client.post(`${device.path}/alerts/ack`, { ids: [] }, headers),
  ]);

  expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
});

describe('pruning', () => {
  test('a device that was inactive for 180 days is told to register again', async () => {
    const { clock, database, device } = await setUp();
    clock.advance(181 * DAY_MS);

    await pruneDevices(database, clock.now());

    expect((await device.client.get(`${device.path}/alerts`)).status).toBe(404);
  });

  test('a device that polls is kept', async () => {
    const { clock, database, device } = await setUp();
    clock.advance(181 * DAY_MS);
    await device.poll();

    await pruneDevices(database, clock.now());

    expect(await countSubscribers(database)).toMatchObject({ news: 1 });
  });
});
