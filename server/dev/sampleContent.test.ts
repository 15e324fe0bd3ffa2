import { expect, test } from 'vitest';

import { registerDevice } from '../src/alerts/testing/registerDevice.ts';
import { createTestApp } from '../test/createTestApp.ts';
import { createTestClient } from '../test/createTestClient.ts';
import { createDevApp } from './createDevApp.ts';
import { seedContent } from './seedContent.ts';

const ALL_SWITCHES = { airQuality: true, news: true, vanpool: true };

test('seeding twice gives one set of sample content', async () => {
  const { client, dependencies } = await createTestApp();

  await seedContent(dependencies);
  await seedContent(dependencies);

  const responses = await Promise.all(
    ['/news?size=100', '/air', '/vanpools'].map((path) => client.get(path)),
  );
  expect(responses.map((response) => response.body.length)).toEqual([28, 7, 4]);
});

test('seeding alerts nobody', async () => {
  const testApp = await createTestApp();
  const device = await registerDevice(testApp, ALL_SWITCHES);

  await seedContent(testApp.dependencies);

  expect(await device.receiveAlerts()).toEqual([]);
});

test.each([
  ['/dev/forecasts', 'air'],
  ['/dev/news', 'news'],
  ['/dev/vanpools', 'vanpool'],
])('%s alerts on every call, even at night', async (path, type) => {
  const testApp = await createTestApp({ now: '2027-01-13T02:00:00-05:00' });
  const devClient = createTestClient(createDevApp(testApp.dependencies));
  const device = await registerDevice(testApp, ALL_SWITCHES);

  for (const aqi of [40, 112]) {
    await devClient.post(path, { aqi });
    expect(await device.receiveAlerts()).toMatchObject([{ data: { type } }]);
  }
});

test('the production app has no scenario routes', async () => {
  const { client } = await createTestApp();

  expect((await client.post('/dev/news')).status).toBe(404);
});
