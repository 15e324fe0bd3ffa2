import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '../../src/db/database.ts';
import { listActiveFiles, listFiles } from '../../src/region/files/queries.ts';
import {
  createSchedule,
  LOTS_CSV,
  writeRegionDirectory,
} from '../../src/region/testing/regionFiles.ts';
import { createWorkbook } from '../../src/tabular/testing/createWorkbook.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { lockTable } from '../lockTable.ts';
import { countRows, runRegionImport } from './scenario.ts';

async function prepareImport(otherFiles: Record<string, string | Uint8Array>) {
  const { bytes } = await createSchedule('10');
  const directory = await writeRegionDirectory({ 'gtfs.zip': bytes, ...otherFiles });
  const databaseUrl = await createTestDatabase();
  const database = openDatabase(databaseUrl);
  onTestFinished(() => database.$client.end());
  return { database, databaseUrl, runImport: () => runRegionImport(databaseUrl, directory) };
}

test('imports a schedule and a lot workbook, and prints a summary', async () => {
  const workbook = await createWorkbook(LOTS_CSV.split('\n').map((line) => line.split(',')));
  const { runImport } = await prepareImport({ 'lots.xlsx': workbook });

  const { exitCode, output } = await runImport().exit;

  expect(exitCode).toBe(0);
  expect(output).toMatch(/gtfs.zip: activated \(routes: 1, stops: 3, trips: 1.*\nLots: 1 added/);
});

test('importing the same files again changes nothing', async () => {
  const { database, runImport } = await prepareImport({ 'lots.csv': LOTS_CSV });
  await runImport().exit;
  const expectedFiles = await listFiles(database);

  const { output } = await runImport().exit;

  expect(output).toMatch(/gtfs.zip: unchanged.*\nLots: 0 added, 0 changed, 1 unchanged/);
  expect(await listFiles(database)).toEqual(expectedFiles);
});

test('an invalid file fails the command, and activates no other file', async () => {
  const { database, runImport } = await prepareImport({ 'streets.geojson': '{' });

  const result = await runImport().exit;

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('streets.geojson:') });
  expect(await listActiveFiles(database)).toEqual([]);
});

test('a missing directory is named', async () => {
  const { output } = await runRegionImport(await createTestDatabase(), '/absent-region').exit;

  expect(output).toContain('absent-region: it does not exist.');
});

test('SIGKILL during an import leaves nothing that a second import duplicates', async () => {
  const { database, databaseUrl, runImport } = await prepareImport({ 'lots.csv': LOTS_CSV });
  const lock = await lockTable(databaseUrl, 'audit_entries');
  const interruptedImport = runImport();
  await lock.waitUntilBlocking();

  await interruptedImport.kill('SIGKILL');
  await lock.release();
  await runImport().exit;

  expect(await listFiles(database)).toMatchObject([{ fileName: 'gtfs.zip', status: 'active' }]);
  expect(await countRows(databaseUrl, 'region_file_chunks')).toBe(1);
  expect(await countRows(databaseUrl, 'lots')).toBe(1);
});
