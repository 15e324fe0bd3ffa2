import { expect, test } from 'vitest';

import { createSchedule, writeRegionDirectory } from '../../src/region/testing/regionFiles.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { NEWS_POST, runRegionImport, signInNewStaff, subscribeToNews } from './scenario.ts';
import { startServerProcess } from './serverProcess.ts';

async function startTwoServers() {
  const databaseUrl = await createTestDatabase();
  const [first, second] = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  return { databaseUrl, first, second };
}

test('both servers plan on an imported schedule without a restart', async () => {
  const { databaseUrl, first, second } = await startTwoServers();
  const query = `from=39,-78&to=39.005,-78&mode=depart&time=${new Date().toISOString()}`;
  const { bytes } = await createSchedule('10', '20260101', '20991231');

  await runRegionImport(databaseUrl, await writeRegionDirectory({ 'gtfs.zip': bytes })).exit;

  for (const server of [first, second]) {
    await expect
      .poll(async () => (await server.getJson('/program')).transitAgencies)
      .toHaveLength(1);
    expect((await server.getJson(`/trip?${query}`)).options[0].polyline).toEqual(
      expect.any(String),
    );
  }
});

test('a post published on one server answers a long poll held by the other', async () => {
  const { databaseUrl, first, second } = await startTwoServers();
  const staffHeaders = await signInNewStaff(first, databaseUrl);
  const device = await subscribeToNews(second);
  const poll = device.pollAlerts(second, 25);

  await first.send(
    'POST',
    '/admin/api/news',
    { ...NEWS_POST, id: crypto.randomUUID() },
    staffHeaders,
  );

  expect(await poll).toMatchObject([{ title: NEWS_POST.title }]);
});
