import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { createTestClient, type TestClient } from '../../test/createTestClient.ts';
import { MAX_SENDS_PER_ADDRESS } from './intake.ts';
import { feedbackItems } from './tables.ts';
import { createSubmission } from './testing/createSubmission.ts';

const MINUTE_MS = 60_000;

async function sendMany(client: TestClient, count: number, getOverrides = () => ({})) {
  const requests = Array.from({ length: count }, () =>
    client.post('/feedback', createSubmission(getOverrides())),
  );
  return (await Promise.all(requests)).map((response) => response.status);
}

test('stores the trimmed message', async () => {
  const { client, database } = await createTestApp();

  await client.post('/feedback', createSubmission({ message: '  Map is slow to load\n' }));

  expect(await database.select().from(feedbackItems)).toMatchObject([
    { message: 'Map is slow to load' },
  ]);
});

test.each([
  ['message', '   short   '],
  ['message', 'x'.repeat(2001)],
  ['message', 'A message with a \0 character'],
  ['replyEmail', 'not-an-address'],
  ['category', 'Praise'],
  ['createdAt', '0000-01-01T00:00:00Z'],
])('refuses an invalid %s and names the field (%#)', async (field, value) => {
  const { client } = await createTestApp();

  const { status, body } = await client.post('/feedback', createSubmission({ [field]: value }));

  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test('concurrent retries store one copy and all succeed', async () => {
  const { client, database } = await createTestApp();
  const id = randomUUID();

  const statuses = await sendMany(client, 8, () => ({ id }));

  expect(statuses).toEqual(Array(8).fill(204));
  expect(await database.$count(feedbackItems)).toBe(1);
});

test('a retry does not restore a message that staff deleted', async () => {
  const { client, database } = await createTestApp();
  const submission = createSubmission();
  await client.post('/feedback', submission);
  await database.delete(feedbackItems);

  await client.post('/feedback', submission);

  expect(await database.$count(feedbackItems)).toBe(0);
});

test('two servers accept exactly five concurrent sends from a device', async () => {
  const first = await createTestApp();
  const second = await createTestApp({ databaseUrl: first.databaseUrl });

  const statuses = await Promise.all([sendMany(first.client, 10), sendMany(second.client, 10)]);

  expect(statuses.flat().sort()).toEqual([...Array(5).fill(204), ...Array(15).fill(429)]);
});

test('Retry-After is the time until the oldest send is an hour old', async () => {
  const { client, clock } = await createTestApp();
  await sendMany(client, 1);
  clock.advance(20 * MINUTE_MS);
  await sendMany(client, 4);

  const response = await client.post('/feedback', createSubmission());

  expect(response.headers.get('Retry-After')).toBe(String(40 * 60));
});

test('a device can send again after an hour', async () => {
  const { client, clock } = await createTestApp();
  await sendMany(client, 5);

  clock.advance(60 * MINUTE_MS);

  expect(await sendMany(client, 1)).toEqual([204]);
});

test('changing the device id does not evade the limit of its address', async () => {
  const { app, client } = await createTestApp();
  const useNewDevice = () => ({ deviceId: randomUUID() });
  await sendMany(client, MAX_SENDS_PER_ADDRESS, useNewDevice);

  const fromSameAddress = await sendMany(client, 1, useNewDevice);
  const fromOtherAddress = await sendMany(
    createTestClient(app, { address: '127.0.0.2' }),
    1,
    useNewDevice,
  );

  expect([fromSameAddress, fromOtherAddress]).toEqual([[429], [204]]);
});
