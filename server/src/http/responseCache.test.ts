import { gunzipSync } from 'node:zlib';

import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { expect, test, vi } from 'vitest';

import { createTestClock } from '../../test/createTestClock.ts';
import { createResponseCache } from './responseCache.ts';

function createCachedApp({ isConnected = true, validForMs = Infinity } = {}) {
  const clock = createTestClock('2027-01-13T12:00:00Z');
  const events = {
    subscribe: () => () => {},
    isConnected: () => isConnected,
    close: async () => {},
  };
  const cache = createResponseCache({ clock, events }, []);
  const load = vi.fn(async () => ({ value: ['lot'], validUntilMs: clock.now() + validForMs }));
  const app = new Hono().get('/', (context) => cache.respond(context, load));
  return { get: (headers = {}) => app.request('/', { headers }), cache, clock, load };
}

test('concurrent requests share one load', async () => {
  const { get, load } = createCachedApp();

  await Promise.all([get(), get(), get()]);

  expect(load).toHaveBeenCalledTimes(1);
});

test('concurrent requests share one load when the entry has expired', async () => {
  const { get, clock, load } = createCachedApp({ validForMs: 1000 });
  await get();
  clock.advance(1000);

  await Promise.all([get(), get(), get()]);

  expect(load).toHaveBeenCalledTimes(2);
});

test('a load that started before a write is not kept', async () => {
  const { get, cache, load } = createCachedApp();
  const interruptedRequest = get();
  cache.clear();
  await interruptedRequest;

  await get();

  expect(load).toHaveBeenCalledTimes(2);
});

test('a matching ETag gives 304', async () => {
  const { get } = createCachedApp();
  const etag = (await get()).headers.get('ETag');

  expect((await get({ 'If-None-Match': etag })).status).toBe(304);
});

test('the body is compressed for a client that accepts gzip', async () => {
  const response = await createCachedApp().get({ 'Accept-Encoding': 'gzip, br' });

  expect(gunzipSync(await response.arrayBuffer()).toString()).toBe('["lot"]');
});

test('nothing is reused while the event connection is down', async () => {
  const { get, load } = createCachedApp({ isConnected: false });

  await get();
  await get();

  expect(load).toHaveBeenCalledTimes(2);
});

test('a failed load is not kept', async () => {
  const { get, load } = createCachedApp();
  load.mockRejectedValueOnce(new HTTPException(503));

  await get();

  expect((await get()).status).toBe(200);
});
