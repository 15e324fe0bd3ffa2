import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import type { TestClient } from '../../test/createTestClient.ts';

async function listStatuses(client: TestClient, forwardedAddresses: string[]) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await client.get('/health', { 'X-Forwarded-For': address })).status);
  }
  return statuses;
}

test('a body past the limit is refused, and the message gives the limit', async () => {
  const { client } = await createTestApp();

  const { status, body } = await client.post('/feedback', { message: 'x'.repeat(40_000) });

  expect([status, body.error.message]).toEqual([
    413,
    'The request is larger than the limit of 32 kB.',
  ]);
});

test('X-Forwarded-For is ignored by default', async () => {
  const { client } = await createTestApp({ environment: { REQUESTS_PER_MINUTE: '1' } });

  expect(await listStatuses(client, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
});

test('behind a trusted proxy, only the entry that the proxy appended counts', async () => {
  const environment = { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' };
  const { client } = await createTestApp({ environment });

  const statuses = await listStatuses(client, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']);

  expect(statuses).toEqual([200, 200, 429]);
});

test('the addresses of one IPv6 network share a limit', async () => {
  const environment = { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' };
  const { client } = await createTestApp({ environment });

  expect(await listStatuses(client, ['2001:db8::1', '2001:db8::2'])).toEqual([200, 429]);
});
