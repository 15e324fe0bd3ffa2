import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { createFeedZip, SMALL_FEED_FILES } from '../gtfs/testing/createFeedZip.ts';
import { insertLots } from '../lots/testing/insertLots.ts';
import { loadRegionFile } from '../region/testing/loadRegion.ts';
import { planTripRoute } from './contract.ts';

const NOW = '2026-06-10T07:00:00-04:00';
const planSchema = planTripRoute.responses[200].content['application/json'].schema;

function buildPath(parameters: Record<string, string> = {}): string {
  const defaults = { from: '39.0,-78.0', to: '39.04,-78.0', mode: 'depart', time: NOW };
  return `/trip?${new URLSearchParams({ ...defaults, ...parameters })}`;
}

async function createScheduledApp() {
  const app = await createTestApp({ now: NOW });
  await insertLots(app.dependencies, { id: 'ash', lat: 39.001, lng: -78 });
  const bytes = await createFeedZip(SMALL_FEED_FILES);
  await loadRegionFile(app.dependencies, { kind: 'schedule', fileName: 'gtfs.zip', bytes });
  return app;
}

test('answers a park-and-ride query as the contract declares', async () => {
  const { client } = await createScheduledApp();

  const { body } = await client.get(buildPath({ from: '38.98,-78.0', access: 'drive' }));

  expect(planSchema.parse(body)).toEqual(body);
  expect(body.options).toMatchObject([
    { modes: ['drive', 'park', 'walk', 'bus'], arriveAt: '2026-06-10T12:20:00.000Z' },
  ]);
});

test('clamps a past time to now', async () => {
  const { client } = await createScheduledApp();

  const { body } = await client.get(buildPath({ time: '2026-06-01T07:00:00-04:00' }));

  expect(body.options).toMatchObject([{ departAt: '2026-06-10T12:00:00.000Z' }]);
});

test('gives the reason when no schedule is imported', async () => {
  const { client } = await createTestApp({ now: NOW });

  const { body } = await client.get(buildPath());

  expect(body).toMatchObject({ options: [], reason: 'noSchedule', nextDepartAt: null });
});

test.each([
  ['ends within 100 m', 'to', '39.0008,-78.0'],
  ['a malformed coordinate', 'from', 'downtown'],
  ['a time without an offset', 'time', '2026-06-10T07:00:00'],
  ['an unknown lot', 'lotId', 'nowhere'],
  ['an unknown return lot', 'returnLotId', 'nowhere'],
])('refuses %s with a 400 that names the parameter', async (_, name, value) => {
  const { client } = await createTestApp({ now: NOW });

  const { status, body } = await client.get(buildPath({ [name]: value }));

  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([name]);
});
