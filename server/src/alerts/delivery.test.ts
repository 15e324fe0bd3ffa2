import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { isNull, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';

import { FakeForecastSource } from '../../dev/FakeForecastSource.ts';
import { FakePushSender } from '../../dev/FakePushSender.ts';
import { createTestApp, type TestApp } from '../../test/createTestApp.ts';
import { createForecast, TODAY } from '../air/testing/createAirTestApp.ts';
import { listFailedJobs } from '../jobs/queue.ts';
import { startJobs } from '../jobs/startJobs.ts';
import { createLogger } from '../logger.ts';
import { createPost } from '../news/publishing.ts';
import { POST_INPUT, publishPost } from '../news/testing/postInput.ts';
import { alertMessages, alerts } from './tables.ts';
import { registerDevice } from './testing/registerDevice.ts';

const CRASHING_WORKER_PATH = fileURLToPath(new URL('testing/crashingWorker.ts', import.meta.url));
const POLL_OPTIONS = { timeout: 20_000 };

function runJobs({ dependencies }: TestApp): void {
  onTestFinished(startJobs(dependencies).stop);
}

function waitUntilSent({ database }: TestApp) {
  return expect.poll(() => database.$count(alerts, isNull(alerts.sentAt)), POLL_OPTIONS).toBe(0);
}

async function crashDuringJob({ clock, databaseUrl }: TestApp, crashPoint: 'before' | 'after') {
  const now = new Date(clock.now()).toISOString();
  const workerArguments = ['--import', 'tsx', CRASHING_WORKER_PATH, databaseUrl, now, crashPoint];
  const [, signal] = await once(
    spawn(process.execPath, workerArguments, { stdio: 'inherit' }),
    'exit',
  );
  expect(signal).toBe('SIGKILL');
}

test('acceptance check 8: a published forecast is pushed to an air quality subscriber and opens Air', async () => {
  const pushSender = new FakePushSender();
  const forecastSource = new FakeForecastSource(() => [createForecast({ aqi: 112 })]);
  const testApp = await createTestApp({
    now: `${TODAY}T13:00:00-04:00`,
    forecastSource,
    pushSender,
  });
  const { pushToken } = await registerDevice(testApp, { airQuality: true });

  runJobs(testApp);

  await expect
    .poll(() => pushSender.listMessages(pushToken), POLL_OPTIONS)
    .toMatchObject([{ data: { type: 'air' } }]);
});

test('acceptance check 11: post n1 is pushed to a news subscriber and opens News detail n1', async () => {
  const pushSender = new FakePushSender();
  const testApp = await createTestApp({ pushSender });
  const { pushToken } = await registerDevice(testApp, { news: true });
  const staff = await testApp.signIn();
  runJobs(testApp);

  await staff.post('/admin/api/news', { ...POST_INPUT, id: 'n1' });

  await expect
    .poll(() => pushSender.listMessages(pushToken), POLL_OPTIONS)
    .toMatchObject([{ data: { type: 'news', id: 'n1' } }]);
});

describe('recipients', () => {
  test('the sender is given only the tokens of devices with that switch on', async () => {
    const pushSender = new FakePushSender();
    const testApp = await createTestApp({ pushSender });
    const subscriber = await registerDevice(testApp, { news: true });
    await registerDevice(testApp, { airQuality: true, vanpool: true });
    await registerDevice(testApp, { news: true, pushToken: null });
    await publishPost(testApp);

    await subscriber.receiveAlerts();

    expect(pushSender.sends).toMatchObject([{ pushTokens: [subscriber.pushToken] }]);
  });

  test('an unsubscribed device gets nothing, even with a subscriber’s token', async () => {
    const testApp = await createTestApp();
    const { pushToken } = await registerDevice(testApp, { news: true });
    const device = await registerDevice(testApp, { vanpool: true, pushToken });

    await publishPost(testApp);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  test('a device that subscribes after an alert does not get it', async () => {
    const testApp = await createTestApp();
    const device = await registerDevice(testApp, {});
    await publishPost(testApp);
    await device.receiveAlerts();

    await device.savePreferences({ news: true });

    expect(await device.receiveAlerts()).toEqual([]);
  });
});

describe('one alert per device', () => {
  test('with two servers running jobs', async () => {
    const pushSender = new FakePushSender();
    const firstServer = await createTestApp({ pushSender });
    const secondServer = await createTestApp({ pushSender, databaseUrl: firstServer.databaseUrl });
    const { pushToken } = await registerDevice(firstServer, { news: true });
    const postIds = ['n1', 'n2', 'n3', 'n4', 'n5', 'n6'];
    [firstServer, secondServer].forEach(runJobs);

    await Promise.all(postIds.map((id) => publishPost(firstServer, id)));
    await waitUntilSent(firstServer);

    expect(
      pushSender
        .listMessages(pushToken)
        .map((message) => message.data.id)
        .sort(),
    ).toEqual(postIds);
  });

  test('after a restart of a server that was killed before it queued the messages', async () => {
    const testApp = await createTestApp();
    const device = await registerDevice(testApp, { news: true });
    await publishPost(testApp);
    await crashDuringJob(testApp, 'before');

    runJobs(testApp);

    expect(await device.poll(20)).toHaveLength(1);
  });

  test('after a restart of a server that was killed once the device had its message', async () => {
    const testApp = await createTestApp();
    const device = await registerDevice(testApp, { news: true });
    await publishPost(testApp);
    await crashDuringJob(testApp, 'after');
    const messages = await device.poll();
    await device.acknowledge(messages);

    runJobs(testApp);
    await waitUntilSent(testApp);

    expect([...messages, ...(await device.poll())]).toHaveLength(1);
  });

  test('after a lost acknowledgement', async () => {
    const testApp = await createTestApp();
    const device = await registerDevice(testApp, { news: true });
    await publishPost(testApp);
    runJobs(testApp);
    const [unacknowledgedMessage] = await device.poll(20);

    // The app shows a message once per id, so the repeat must carry the same one.
    expect(await device.receiveAlerts()).toEqual([unacknowledgedMessage]);
    expect(await testApp.database.$count(alertMessages)).toBe(1);
  });
});

describe('jobs', () => {
  test('a publication that rolls back leaves neither an alert nor a job', async () => {
    const { clock, database } = await createTestApp();
    const values = { ...POST_INPUT, publishedAt: new Date(clock.now()), shouldAlert: true };

    const publication = database.transaction(async (transaction) => {
      await createPost(transaction, 'n1', values, clock.now());
      transaction.rollback();
    });

    await expect(publication).rejects.toThrow('Rollback');
    expect(await database.$count(alerts)).toBe(0);
    expect(await database.$count(sql`graphile_worker.jobs`)).toBe(0);
  });

  test('a failing sender is listed among the failed jobs', async () => {
    const pushSender = { send: () => Promise.reject(new Error('Unavailable')) };
    const testApp = await createTestApp({ pushSender, logger: createLogger('silent') });
    await publishPost(testApp);

    runJobs(testApp);

    await expect
      .poll(() => listFailedJobs(testApp.database), POLL_OPTIONS)
      .toMatchObject([{ taskName: 'sendDueAlerts' }]);
  });
});
