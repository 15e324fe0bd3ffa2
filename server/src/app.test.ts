import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { createTestApp } from '../test/createTestApp.ts';
import { createSubmission, DEVICE_ID } from './feedback/testing/createSubmission.ts';
import { createLogger } from './logger.ts';

async function createAppWithLog() {
  const lines: string[] = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  return { ...(await createTestApp({ logger })), lines };
}

test('an unknown path gives the error body', async () => {
  const { client } = await createTestApp();

  const { status, body } = await client.get('/missing');

  expect([status, body.error.code]).toEqual([404, 'notFound']);
});

test('malformed JSON gives 400', async () => {
  const { client } = await createTestApp();

  const response = await client.post('/feedback', Buffer.from('{'), {
    'Content-Type': 'application/json',
  });

  expect([response.status, response.body.error.code]).toEqual([400, 'invalidRequest']);
});

test("the log has each route's pattern, and no coordinates, search text or device id", async () => {
  const { client, lines } = await createAppWithLog();

  await client.get('/geo/search?q=elm+street&near=39.123,-78.456');
  await client.get(`/devices/${DEVICE_ID}/alerts`, { 'X-Device-Id': DEVICE_ID });

  expect(lines.flatMap((line) => JSON.parse(line).route ?? [])).toEqual([
    '/geo/search',
    '/devices/:deviceId/alerts',
  ]);
  expect(lines.join()).not.toMatch(new RegExp(`elm|39\\.123|${DEVICE_ID}`));
});

test("a failed query is logged without the rider's data", async () => {
  const { client, database, lines } = await createAppWithLog();
  await database.execute(sql`alter table feedback_items add constraint always_fails check (false)`);
  onTestFinished(async () => {
    await database.execute(sql`alter table feedback_items drop constraint always_fails`);
  });

  await client.post('/feedback', createSubmission({ replyEmail: 'rider@example.com' }));

  expect(lines.join()).toContain('Request failed');
  expect(lines.join()).not.toMatch(/rider@example|slow to load/);
});

test('a failed sign-in is logged without the email address', async () => {
  const { client, lines } = await createAppWithLog();

  await client.post('/admin/auth/sign-in/email', {
    email: 'nobody@example.org',
    password: 'incorrect',
  });

  expect(lines.join()).not.toContain('nobody@example.org');
});
