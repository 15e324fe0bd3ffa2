import { expect, test } from 'vitest';

import { createSubmission } from '../../src/feedback/testing/createSubmission.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { startDatabaseRelay } from '../startDatabaseRelay.ts';
import { NEWS_POST, signInNewStaff, subscribeToNews } from './scenario.ts';
import { startServerProcess, type ServerProcess } from './serverProcess.ts';

async function sendFeedbackBurst(server: ServerProcess) {
  const requests = Array.from({ length: 30 }, () =>
    server.send('POST', '/feedback', createSubmission({ deviceId: crypto.randomUUID() })),
  );
  return new Set((await Promise.all(requests)).map((response) => response.status));
}

test('requests get 503 during an outage, and succeed after it', async () => {
  const relay = await startDatabaseRelay(await createTestDatabase());
  const server = await startServerProcess(relay.databaseUrl);
  await sendFeedbackBurst(server);

  relay.stop();
  const statusesDuringOutage = await sendFeedbackBurst(server);
  await relay.start();
  const statusesAfterOutage = await sendFeedbackBurst(server);

  expect([statusesDuringOutage, statusesAfterOutage]).toEqual([new Set([503]), new Set([204])]);
});

test('jobs and events work again after an outage', async () => {
  const databaseUrl = await createTestDatabase();
  const relay = await startDatabaseRelay(databaseUrl);
  const server = await startServerProcess(relay.databaseUrl);
  const staffHeaders = await signInNewStaff(server, databaseUrl);
  const device = await subscribeToNews(server);
  relay.stop();
  await expect.poll(() => server.getStatus('/health')).toBe(503);
  await relay.start();
  const poll = device.pollAlerts(server, 25);

  await server.send(
    'POST',
    '/admin/api/news',
    { ...NEWS_POST, id: crypto.randomUUID() },
    staffHeaders,
  );

  expect(await poll).toHaveLength(1);
});
