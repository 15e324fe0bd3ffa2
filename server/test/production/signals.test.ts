import { expect, test } from 'vitest';

import { createSubmission } from '../../src/feedback/testing/createSubmission.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { lockTable } from '../lockTable.ts';
import { countRows, NEWS_POST, signInNewStaff, subscribeToNews } from './scenario.ts';
import { startServerProcess } from './serverProcess.ts';

test('SIGTERM lets a request in progress finish', async () => {
  const databaseUrl = await createTestDatabase();
  const server = await startServerProcess(databaseUrl);
  const lock = await lockTable(databaseUrl, 'feedback_items');
  const request = server.send('POST', '/feedback', createSubmission());
  await lock.waitUntilBlocking();

  const exit = server.kill('SIGTERM');
  await expect.poll(() => server.getStatus('/health')).toBeUndefined();
  await lock.release();

  expect([(await request).status, (await exit).exitCode]).toEqual([204, 0]);
});

test('SIGTERM answers a held long poll', async () => {
  const databaseUrl = await createTestDatabase();
  const server = await startServerProcess(databaseUrl);
  const device = await subscribeToNews(server);
  const lock = await lockTable(databaseUrl, 'devices', 'access exclusive');
  const poll = device.pollAlerts(server, 25);
  await lock.waitUntilBlocking();
  await lock.release();

  const { exitCode } = await server.kill('SIGTERM');

  expect([await poll, exitCode]).toEqual([[], 0]);
});

test('SIGKILL during feedback intake keeps what was acknowledged, and a retry stores one copy', async () => {
  const databaseUrl = await createTestDatabase();
  const server = await startServerProcess(databaseUrl);
  await server.send('POST', '/feedback', createSubmission());
  const interrupted = createSubmission();
  const lock = await lockTable(databaseUrl, 'feedback_items');
  const request = server.send('POST', '/feedback', interrupted).catch(() => undefined);
  await lock.waitUntilBlocking();

  await Promise.all([server.kill('SIGKILL'), request]);
  await lock.release();
  await (await startServerProcess(databaseUrl)).send('POST', '/feedback', interrupted);

  expect(await countRows(databaseUrl, 'feedback_items')).toBe(2);
});

test('SIGKILL during a fan-out delivers the alert once after a restart', async () => {
  const databaseUrl = await createTestDatabase();
  const server = await startServerProcess(databaseUrl);
  const staffHeaders = await signInNewStaff(server, databaseUrl);
  const device = await subscribeToNews(server);
  const lock = await lockTable(databaseUrl, 'alert_messages');
  await server.send(
    'POST',
    '/admin/api/news',
    { ...NEWS_POST, id: crypto.randomUUID() },
    staffHeaders,
  );
  await lock.waitUntilBlocking();

  await server.kill('SIGKILL');
  await lock.release();
  const restartedServer = await startServerProcess(databaseUrl);

  expect(await device.pollAlerts(restartedServer, 25)).toHaveLength(1);
});
