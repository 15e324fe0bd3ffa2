import { execFile } from 'node:child_process';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../test/createTestDatabase.ts';
import { connectClient } from '../db/connectClient.ts';
import { openDatabase } from '../db/database.ts';
import { listActiveFiles, listFiles } from './files/queries.ts';
import { createSchedule, LOTS_CSV, writeRegionDirectory } from './testing/regionFiles.ts';

const COMMAND_PATH = fileURLToPath(new URL('importRegionCommand.ts', import.meta.url));

async function prepareImport(extraFiles: Record<string, string> = {}) {
  const { bytes } = await createSchedule('10');
  const directory = await writeRegionDirectory({
    'gtfs.zip': bytes,
    'lots.csv': LOTS_CSV,
    ...extraFiles,
  });
  const databaseUrl = await createTestDatabase();
  const database = openDatabase(databaseUrl);
  onTestFinished(() => database.$client.end());
  const runCommand = (argument = basename(directory)) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, argument], {
      env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: dirname(directory) },
    });
  return { database, databaseUrl, runCommand };
}

test('imports a directory relative to where npm was run, and prints a summary', async () => {
  const { runCommand } = await prepareImport();

  const { stdout } = await runCommand();

  expect(stdout).toContain('gtfs.zip: activated (routes: 1, stops: 3, trips: 1');
  expect(stdout).toContain('Lots: 1 added');
});

test('importing the same files again changes nothing', async () => {
  const { database, runCommand } = await prepareImport();
  await runCommand();
  const expectedFiles = await listFiles(database);

  const { stdout } = await runCommand();

  expect(stdout).toMatch(/gtfs.zip: unchanged.*\nLots: 0 added, 0 changed, 1 unchanged/);
  expect(await listFiles(database)).toEqual(expectedFiles);
});

test('an invalid file fails the command, and activates no other file', async () => {
  const { database, runCommand } = await prepareImport({ 'streets.geojson': '{' });

  await expect(runCommand()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('streets.geojson:'),
  });

  expect(await listActiveFiles(database)).toEqual([]);
});

test('a missing directory is named', async () => {
  const { runCommand } = await prepareImport();

  await expect(runCommand('absent-region')).rejects.toThrow('absent-region: it does not exist.');
});

test('an import that is killed while storing a file is completed by the next', async () => {
  const { database, databaseUrl, runCommand } = await prepareImport();
  const blocker = await connectClient(databaseUrl);
  onTestFinished(() => blocker.end());
  await blocker.query('begin; lock table region_file_chunks');
  const countWaiters = async () =>
    (
      await blocker.query(`select from pg_locks where not granted and relation = 'region_file_chunks'::regclass
      and database = (select oid from pg_database where datname = current_database())`)
    ).rowCount;
  const killedRun = runCommand();
  await expect.poll(countWaiters).toBe(1);
  killedRun.child.kill('SIGKILL');
  await expect(killedRun).rejects.toMatchObject({ signal: 'SIGKILL' });
  await blocker.query('rollback');

  await runCommand();

  expect(await listFiles(database)).toMatchObject([{ fileName: 'gtfs.zip', status: 'active' }]);
  expect((await database.$client.query('select from region_file_chunks')).rowCount).toBe(1);
});
