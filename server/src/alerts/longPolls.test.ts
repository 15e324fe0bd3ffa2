import { describe, expect, test, vi } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { publishPost } from '../news/testing/postInput.ts';
import { createLongPolls } from './longPolls.ts';
import { sendDueAlerts } from './outbox.ts';
import { registerDevice } from './testing/registerDevice.ts';

/** Longer than a test may run, so that only the event under test can end a poll. */
const LONG_TIMEOUT_MS = 600_000;

async function setUp(maxPollCount?: number) {
  const testApp = await createTestApp();
  const device = await registerDevice(testApp, { news: true });
  const longPolls = createLongPolls(testApp.dependencies, maxPollCount);
  const startPoll = (timeoutMs = LONG_TIMEOUT_MS, signal = new AbortController().signal) =>
    longPolls.waitForMessages(device.id, timeoutMs, signal);
  // Checks run in order, so once a later poll has ended, the earlier ones are being held.
  const waitUntilHeld = () => startPoll(0);
  return { ...testApp, startPoll, waitUntilHeld };
}

describe('a held poll', () => {
  test('gets an alert that another server sends', async () => {
    const { databaseUrl, startPoll, waitUntilHeld } = await setUp();
    const secondServer = await createTestApp({ databaseUrl });
    const poll = startPoll();
    await waitUntilHeld();

    await publishPost(secondServer);
    await sendDueAlerts(secondServer.dependencies);

    expect(await poll).toHaveLength(1);
  });

  test('ends empty at its timeout', async () => {
    const { startPoll } = await setUp();

    expect(await startPoll(10)).toEqual([]);
  });

  test('ends empty when the server begins to stop', async () => {
    const { dependencies, startPoll, waitUntilHeld } = await setUp();
    const poll = startPoll();
    await waitUntilHeld();

    dependencies.lifecycle.shutdown.abort();

    expect(await poll).toEqual([]);
  });

  test('is released when its client disconnects', async () => {
    const { startPoll } = await setUp(1);
    const request = new AbortController();
    const poll = startPoll(LONG_TIMEOUT_MS, request.signal);

    request.abort();
    await poll;

    expect(await startPoll(0)).toEqual([]);
  });
});

test('a poll beyond the limit is refused', async () => {
  const { startPoll } = await setUp(1);
  void startPoll();

  expect(() => startPoll()).toThrow('already holds 1 polls');
});

test('one query answers 500 held polls', async () => {
  const testApp = await setUp();
  const polls = Array.from({ length: 500 }, () => testApp.startPoll());
  await testApp.waitUntilHeld();
  const sender = await createTestApp({ databaseUrl: testApp.databaseUrl });
  const countedQuery = vi.spyOn(testApp.database.$client, 'query');

  await publishPost(sender);
  await sendDueAlerts(sender.dependencies);
  await Promise.all(polls);

  const messageQueries = countedQuery.mock.calls.filter(([query]) =>
    JSON.stringify(query).includes('alert_messages'),
  );
  expect(messageQueries).toHaveLength(1);
});
