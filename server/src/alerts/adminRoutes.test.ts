import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { TASKS } from '../jobs/tasks.ts';
import { DAY_MS } from '../lib/clock.ts';
import { POST_INPUT, publishPost } from '../news/testing/postInput.ts';
import { alertMessages } from './tables.ts';
import { registerDevice } from './testing/registerDevice.ts';

const ALERTS_PATH = '/admin/api/alerts';
const SECOND_ALERT = { type: 'news', contentId: 'n1', sequence: 2 };

/** Starts with one post whose alert went to two devices, of which one has acknowledged it. */
async function setUp() {
  const testApp = await createTestApp();
  const staff = await testApp.signIn();
  const onlineDevice = await registerDevice(testApp, { news: true });
  const offlineDevice = await registerDevice(testApp, { news: true });
  await publishPost(testApp);
  await onlineDevice.receiveAlerts();
  return { ...testApp, staff, onlineDevice, offlineDevice };
}

describe('history', () => {
  test('gives the sent and delivered counts', async () => {
    const { staff } = await setUp();

    expect((await staff.get(ALERTS_PATH)).body).toMatchObject([
      { status: 'sent', recipientCount: 2, deliveredCount: 1 },
    ]);
  });

  test('keeps the counts after expired messages are pruned', async () => {
    const { clock, database, dependencies, staff } = await setUp();
    clock.advance(7 * DAY_MS);

    await TASKS.pruneRecords.run(dependencies);

    expect(await database.$count(alertMessages)).toBe(0);
    expect((await staff.get(ALERTS_PATH)).body).toMatchObject([
      { recipientCount: 2, deliveredCount: 1 },
    ]);
  });

  test('pruning keeps a message that has not expired', async () => {
    const { dependencies, offlineDevice } = await setUp();

    await TASKS.pruneRecords.run(dependencies);

    expect(await offlineDevice.poll()).toHaveLength(1);
  });
});

describe('sending by hand', () => {
  test('the preview gives the text and the recipient count', async () => {
    const { staff } = await setUp();

    const { body } = await staff.get('/admin/api/alert-preview?type=news&contentId=n1');

    expect(body).toEqual({
      title: POST_INPUT.title,
      body: POST_INPUT.summary,
      recipientCount: 2,
      sequence: 2,
    });
  });

  test('reaches a device that had the first alert', async () => {
    const { onlineDevice, staff } = await setUp();

    await staff.post(ALERTS_PATH, SECOND_ALERT);

    expect(await onlineDevice.receiveAlerts()).toHaveLength(1);
  });

  test('replaces the first alert on a device that has not collected it', async () => {
    const { offlineDevice, staff } = await setUp();

    const { body: secondAlert } = await staff.post(ALERTS_PATH, SECOND_ALERT);

    expect(await offlineDevice.receiveAlerts()).toMatchObject([{ id: secondAlert.id }]);
  });

  test('a double submit is accepted once', async () => {
    const { staff } = await setUp();

    const responses = await Promise.all([
      staff.post(ALERTS_PATH, SECOND_ALERT),
      staff.post(ALERTS_PATH, SECOND_ALERT),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('is refused for a draft', async () => {
    const { staff } = await setUp();
    await staff.post('/admin/api/news', { ...POST_INPUT, id: 'n2', status: 'draft' });

    const { body } = await staff.post(ALERTS_PATH, { type: 'news', contentId: 'n2', sequence: 1 });

    expect(body.error.code).toBe('contentUnavailable');
  });

  test('is audited', async () => {
    const { staff } = await setUp();

    await staff.post(ALERTS_PATH, SECOND_ALERT);

    const { body } = await staff.get('/admin/api/audit?filter={"resource":"alerts"}');
    expect(body).toMatchObject([
      { staffName: 'Test editor', summary: `Sent the alert "${POST_INPUT.title}"` },
    ]);
  });
});
