import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { POST_INPUT, publishPost } from './testing/postInput.ts';

test('an empty database has no posts', async () => {
  const { client } = await createTestApp();

  expect((await client.get('/news')).body).toEqual([]);
});

test('pages run newest first and end with an empty page', async () => {
  const testApp = await createTestApp();
  for (const id of ['c', 'a', 'b']) {
    await publishPost(testApp, id);
    testApp.clock.advance(1000);
  }

  const pages = await Promise.all(
    [1, 2, 3].map((page) => testApp.client.get(`/news?page=${page}&size=2`)),
  );

  expect(pages.map((page) => page.body)).toMatchObject([
    [{ id: 'b' }, { id: 'a' }],
    [{ id: 'c' }],
    [],
  ]);
});

test('a post has only its public fields', async () => {
  const testApp = await createTestApp({ now: '2027-01-13T12:00:00Z' });
  const { status, ...publicFields } = POST_INPUT;
  await publishPost(testApp, 'n1');

  const { body } = await testApp.client.get('/news/n1');

  expect(body).toEqual({ ...publicFields, id: 'n1', publishedAt: '2027-01-13T12:00:00.000Z' });
});

test('a draft is neither listed nor readable by id', async () => {
  const { client, signIn } = await createTestApp();
  const staff = await signIn();

  await staff.post('/admin/api/news', { ...POST_INPUT, id: 'n1', status: 'draft' });

  expect((await client.get('/news')).body).toEqual([]);
  expect((await client.get('/news/n1')).status).toBe(404);
});

test('a scheduled post appears at its instant, although the list is cached', async () => {
  const { client, clock, signIn } = await createTestApp({ now: '2027-01-13T12:00:00Z' });
  const staff = await signIn();
  const publishedAt = '2027-01-13T12:00:30Z';
  await staff.post('/admin/api/news', { ...POST_INPUT, status: 'scheduled', publishedAt });

  clock.set('2027-01-13T12:00:29.999Z');
  expect((await client.get('/news')).body).toEqual([]);

  clock.advance(1);
  expect((await client.get('/news')).body).toHaveLength(1);
});

test('a post published on one server appears in another server’s cached list', async () => {
  const firstServer = await createTestApp();
  const { client } = await createTestApp({ databaseUrl: firstServer.databaseUrl });
  await client.get('/news');

  await publishPost(firstServer);

  await expect.poll(async () => (await client.get('/news')).body).toHaveLength(1);
});
