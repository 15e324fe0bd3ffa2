import { expect, test, vi } from 'vitest';

import { createTestApp, type TestApp } from '../../test/createTestApp.ts';
import { lockTable } from '../../test/lockTable.ts';
import { startDatabaseRelay } from '../../test/startDatabaseRelay.ts';
import { createLogger } from '../logger.ts';
import { importLotFile } from '../lots/importLotFile.ts';
import { COMMAND_LINE_ACTOR } from '../staff/audit.ts';
import { importRegionFile } from './files/importRegionFile.ts';
import { activateFiles } from './files/versions.ts';
import { openRegion } from './openRegion.ts';
import { regionFileChunks } from './tables.ts';
import { loadRegionFile } from './testing/loadRegion.ts';
import { createAddresses, createSchedule, LOTS_CSV } from './testing/regionFiles.ts';

async function findRouteName({ client }: TestApp, date = '2027-01-13') {
  const time = encodeURIComponent(`${date}T07:45:00-05:00`);
  const { body } = await client.get(`/trip?from=39,-78&to=39.04,-78&mode=depart&time=${time}`);
  const steps: { transit?: { routeName: string } }[] = body.options[0]?.steps ?? [];
  return steps.find((step) => step.transit)?.transit?.routeName;
}

test('an empty region is loaded and has an empty summary', async () => {
  const { region } = (await createTestApp()).dependencies;

  expect(region.getSummary()).toEqual({
    mapCenter: null,
    transitAgencies: [],
    lastServiceDate: null,
  });
});

test('a query before the first load is refused with 503', async () => {
  const region = openRegion((await createTestApp()).dependencies);

  await expect(region.searchPlaces('ash')).rejects.toMatchObject({ status: 503 });

  await region.close();
});

test('the summary describes the active schedule', async () => {
  const { dependencies } = await createTestApp();

  await loadRegionFile(dependencies, await createSchedule('10'));

  expect(dependencies.region.getSummary()).toEqual({
    mapCenter: { lat: 39.01, lng: -78 },
    transitAgencies: ['Valley Transit'],
    lastServiceDate: '2027-03-31',
  });
});

test('active schedules are chosen by service date', async () => {
  const app = await createTestApp();

  await loadRegionFile(app.dependencies, await createSchedule('Winter'));
  await loadRegionFile(app.dependencies, await createSchedule('February', '20270201', '20270228'));

  expect([await findRouteName(app), await findRouteName(app, '2027-02-10')]).toEqual([
    'Winter',
    'February',
  ]);
});

test('a second server loads an activated file without a restart', async () => {
  const first = await createTestApp();
  const second = await createTestApp({ databaseUrl: first.databaseUrl });

  await loadRegionFile(first.dependencies, await createSchedule('10'));

  await expect.poll(() => findRouteName(second)).toBe('10');
});

test('every query during a reload is answered from the old or the new schedule', async () => {
  const app = await createTestApp();
  await loadRegionFile(app.dependencies, await createSchedule('Old'));
  const routeNames = new Set<string | undefined>();

  const loading = loadRegionFile(app.dependencies, await createSchedule('New'));
  while (!routeNames.has('New')) {
    routeNames.add(await findRouteName(app));
  }
  await loading;

  expect([...routeNames]).toEqual(['Old', 'New']);
});

test('the server that validated a file activates it without reading it again', async () => {
  const app = await createTestApp();
  const { dependencies } = app;
  const { file } = await importRegionFile(
    dependencies,
    COMMAND_LINE_ACTOR,
    await createSchedule('10'),
  );
  await app.database.delete(regionFileChunks);

  await activateFiles(dependencies, COMMAND_LINE_ACTOR, [file.id]);
  await dependencies.region.refresh();

  expect(await findRouteName(app)).toBe('10');
});

test('the old schedule keeps serving when a new one fails to load', async () => {
  const app = await createTestApp();
  const { dependencies } = app;
  vi.spyOn(dependencies.logger, 'error').mockReturnValue();
  await loadRegionFile(dependencies, await createSchedule('Old'));
  const other = await createTestApp({ databaseUrl: app.databaseUrl });
  const { file } = await importRegionFile(
    other.dependencies,
    COMMAND_LINE_ACTOR,
    await createSchedule('New'),
  );
  await app.database.delete(regionFileChunks);

  await activateFiles(dependencies, COMMAND_LINE_ACTOR, [file.id]);

  await expect(dependencies.region.refresh()).rejects.toThrow('was deleted');
  expect(await findRouteName(app)).toBe('Old');
});

test('a reload that a database outage interrupts completes after the outage', async () => {
  const { databaseUrl, dependencies } = await createTestApp();
  const relay = await startDatabaseRelay(databaseUrl);
  const app = await createTestApp({
    databaseUrl: relay.databaseUrl,
    logger: createLogger('silent'),
  });
  const schedule = await createSchedule('10');
  const { file } = await importRegionFile(dependencies, COMMAND_LINE_ACTOR, schedule);
  const lock = await lockTable(databaseUrl, 'region_file_chunks', 'access exclusive');
  await activateFiles(dependencies, COMMAND_LINE_ACTOR, [file.id]);
  await lock.waitUntilBlocking();

  relay.stop();
  await lock.release();
  await relay.start();

  await expect.poll(() => findRouteName(app)).toBe('10');
});

test('a new lot reaches the geocoder', async () => {
  const { dependencies } = await createTestApp();
  await loadRegionFile(dependencies, createAddresses('Maple Ave'));

  await importLotFile(dependencies, Buffer.from(LOTS_CSV), 'lots.csv');

  await expect
    .poll(() => dependencies.region.searchPlaces('Ash Lot'))
    .toContainEqual(expect.objectContaining({ lotId: 'ash' }));
});

test('a cached lot list gains the routes of a new schedule', async () => {
  const { client, dependencies } = await createTestApp();
  await importLotFile(dependencies, Buffer.from(LOTS_CSV), 'lots.csv');
  await dependencies.region.refresh();
  await client.get('/lots');

  await loadRegionFile(dependencies, await createSchedule('10'));

  expect((await client.get('/lots')).body).toMatchObject([{ routes: [{ name: '10' }] }]);
});
