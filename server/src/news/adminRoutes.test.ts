import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { sendDueAlerts } from '../alerts/outbox.ts';
import { registerDevice } from '../alerts/testing/registerDevice.ts';
import { DAY_MS } from '../lib/clock.ts';
import { POST_INPUT } from './testing/postInput.ts';

const NOW = '2027-01-13T12:00:00.000Z';
const LATER = '2027-01-14T12:00:00.000Z';
const POST_PATH = '/admin/api/news/n1';
const SCHEDULED = { status: 'scheduled', publishedAt: LATER };

async function setUp() {
  const testApp = await createTestApp({ now: NOW });
  const staff = await testApp.signIn();
  const device = await registerDevice(testApp, { news: true });
  const createPost = (fields = {}) =>
    staff.post('/admin/api/news', { ...POST_INPUT, id: 'n1', ...fields });
  const editPost = async (fields: object) =>
    staff.put(POST_PATH, { ...(await staff.get(POST_PATH)).body, ...fields });
  return { ...testApp, staff, device, createPost, editPost };
}

describe('editing', () => {
  test.each([
    ['title', { title: 'x'.repeat(121) }],
    ['summary', { summary: '   ' }],
    ['link', { link: 'ftp://example.org/file' }],
    ['link', { link: 'example.org' }],
    ['publishedAt', { status: 'scheduled', publishedAt: '2027-01-12T12:00:00Z' }],
    ['publishedAt', { status: 'scheduled' }],
  ])('refuses an invalid %s (case %#)', async (expectedField, fields) => {
    const { createPost } = await setUp();

    expect(Object.keys((await createPost(fields)).body.error.fields)).toEqual([expectedField]);
  });

  test('stores an empty link as null', async () => {
    const { createPost } = await setUp();

    expect((await createPost({ link: ' ' })).body.link).toBeNull();
  });

  test('an edit keeps the publication time', async () => {
    const { clock, createPost, editPost } = await setUp();
    await createPost();
    clock.set(LATER);

    const { body } = await editPost({ title: 'Edited' });

    expect(body).toMatchObject({ title: 'Edited', publishedAt: NOW });
  });

  test('a form that was opened before the scheduled time can be saved after it', async () => {
    const { clock, createPost, staff } = await setUp();
    const { body: openedPost } = await createPost(SCHEDULED);
    clock.advance(2 * DAY_MS);

    const { body } = await staff.put(POST_PATH, { ...openedPost, title: 'Edited' });

    expect(body).toMatchObject({ status: 'published', publishedAt: LATER });
  });

  test('the second of two simultaneous edits is refused', async () => {
    const { createPost, staff } = await setUp();
    const { body: openedPost } = await createPost();

    const responses = await Promise.all(
      ['First', 'Second'].map((title) => staff.put(POST_PATH, { ...openedPost, title })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('an unpublished post leaves the app, although it was cached', async () => {
    const { client, createPost, editPost } = await setUp();
    await createPost();
    await client.get('/news/n1');

    await editPost({ status: 'draft' });

    await expect.poll(async () => (await client.get('/news/n1')).status).toBe(404);
  });

  test('the list filters by status and text', async () => {
    const { createPost, staff } = await setUp();
    await createPost({ id: 'published', title: 'Bike day' });
    await createPost({ id: 'match', title: 'Bike lockers', status: 'draft' });
    await createPost({ id: 'other', status: 'draft' });

    const { body } = await staff.get('/admin/api/news?filter={"status":"draft","q":"bike"}');

    expect(body).toMatchObject([{ id: 'match' }]);
  });

  test('every change is audited', async () => {
    const { createPost, editPost, staff } = await setUp();

    await createPost({ title: 'Fair', status: 'draft' });
    await editPost(SCHEDULED);
    await editPost({ status: 'published' });
    await editPost({ body: 'Edited' });
    await editPost({ status: 'draft' });
    await staff.delete(POST_PATH);

    const { body } = await staff.get('/admin/api/audit?filter={"resource":"news"}');
    const verbs = ['Deleted', 'Unpublished', 'Edited', 'Published', 'Scheduled', 'Drafted'];
    expect(body).toMatchObject(verbs.map((verb) => ({ summary: `${verb} "Fair"` })));
  });
});

describe('alerts', () => {
  test('publishing alerts by default, with the title and summary', async () => {
    const { createPost, device } = await setUp();

    await createPost();

    expect(await device.receiveAlerts()).toMatchObject([
      { title: POST_INPUT.title, body: POST_INPUT.summary },
    ]);
  });

  test.each([{ shouldAlert: false }, { status: 'draft' }])('%j sends none', async (fields) => {
    const { createPost, device } = await setUp();

    await createPost(fields);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  test('publishing a draft alerts', async () => {
    const { createPost, device, editPost } = await setUp();
    await createPost({ status: 'draft' });

    await editPost({ status: 'published' });

    expect(await device.receiveAlerts()).toHaveLength(1);
  });

  test('a double submit stores one post and sends one alert', async () => {
    const { client, createPost, device } = await setUp();

    await Promise.all([createPost(), createPost()]);

    expect((await client.get('/news')).body).toHaveLength(1);
    expect(await device.receiveAlerts()).toHaveLength(1);
  });

  test.each([true, false])(
    'editing a post published with shouldAlert %s sends none',
    async (shouldAlert) => {
      const { createPost, device, editPost } = await setUp();
      await createPost({ shouldAlert });
      await device.receiveAlerts();

      await editPost({ title: 'Edited', shouldAlert: true });

      expect(await device.receiveAlerts()).toEqual([]);
    },
  );

  test('publishing a post a second time sends none', async () => {
    const { createPost, device, editPost } = await setUp();
    await createPost();
    await device.receiveAlerts();

    await editPost({ status: 'draft' });
    await editPost({ status: 'published' });

    expect(await device.receiveAlerts()).toEqual([]);
  });

  test('a scheduled post alerts at its latest time, with its latest title', async () => {
    const { clock, createPost, device, editPost } = await setUp();
    await createPost(SCHEDULED);
    await editPost({ title: 'Edited', publishedAt: '2027-01-15T12:00:00Z' });

    clock.set(LATER);
    expect(await device.receiveAlerts()).toEqual([]);

    clock.advance(DAY_MS);
    expect(await device.receiveAlerts()).toMatchObject([{ title: 'Edited' }]);
  });

  test.each([{ shouldAlert: false }, { status: 'draft' }])(
    '%j cancels a scheduled alert',
    async (fields) => {
      const { clock, createPost, device, editPost } = await setUp();
      await createPost(SCHEDULED);

      await editPost(fields);

      clock.set(LATER);
      expect(await device.receiveAlerts()).toEqual([]);
    },
  );

  test('unpublishing withdraws a message that a device has not collected', async () => {
    const { createPost, dependencies, device, editPost } = await setUp();
    await createPost();
    await sendDueAlerts(dependencies);

    await editPost({ status: 'draft' });

    expect(await device.poll()).toEqual([]);
  });

  test('deleting withdraws a message that a device has not collected', async () => {
    const { createPost, dependencies, device, staff } = await setUp();
    await createPost();
    await sendDueAlerts(dependencies);

    await staff.delete(POST_PATH);

    expect(await device.poll()).toEqual([]);
  });

  test('a message expires after 7 days', async () => {
    const { clock, createPost, dependencies, device } = await setUp();
    await createPost();
    await sendDueAlerts(dependencies);

    clock.advance(7 * DAY_MS - 1);
    expect(await device.poll()).toHaveLength(1);

    clock.advance(1);
    expect(await device.poll()).toEqual([]);
  });
});
