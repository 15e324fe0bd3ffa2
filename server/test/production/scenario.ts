import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { connectClient } from '../../src/db/connectClient.ts';
import { createFeedZip, SMALL_FEED_FILES } from '../../src/gtfs/testing/createFeedZip.ts';
import { runBuiltFile, type ServerProcess } from './serverProcess.ts';

export const NEWS_POST = {
  title: 'New lockers',
  summary: 'Ten more bike lockers are open.',
  body: 'Ten more bike lockers are open at the north entrance.',
  category: 'General',
  status: 'published',
};

export async function writeRegionDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'lotline-region-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const calendar = SMALL_FEED_FILES['calendar.txt'].replace('20261231', '20991231');
  const feedZip = await createFeedZip({ ...SMALL_FEED_FILES, 'calendar.txt': calendar });
  await writeFile(join(directory, 'gtfs.zip'), feedZip);
  await writeFile(
    join(directory, 'lots.csv'),
    'name,intersection,lat,lng\nNorth,A St & B St,39,-78\n',
  );
  return directory;
}

export function runRegionImport(databaseUrl: string, directory: string) {
  return runBuiltFile('region/importRegionCommand.js', [directory], { DATABASE_URL: databaseUrl });
}

/** Creates an account with the staff:create command, signs in, and returns the request headers. */
export async function signInNewStaff(server: ServerProcess, databaseUrl: string) {
  const email = 'coordinator@example.org';
  const args = ['--email', email, '--name', 'Coordinator'];
  const command = runBuiltFile('staff/createStaffCommand.js', args, { DATABASE_URL: databaseUrl });
  const password = (await command.exit).output.trim().split(' ').at(-1);
  const response = await server.send('POST', '/admin/auth/sign-in/email', { email, password });
  return { Cookie: response.headers.getSetCookie()[0].split(';')[0] };
}

export async function subscribeToNews(server: ServerProcess) {
  const id = randomUUID();
  const headers = { 'X-Device-Id': id };
  const switches = { news: true, airQuality: false, vanpool: false };
  const preferences = {
    ...switches,
    pushToken: `token-${id}`,
    updatedAt: new Date().toISOString(),
  };
  await server.send('PUT', `/devices/${id}/prefs`, preferences, headers);
  const pollAlerts = (target: ServerProcess, timeoutSeconds: number) =>
    target.getJson(`/devices/${id}/alerts?timeoutSeconds=${timeoutSeconds}`, headers);
  return { id, pollAlerts };
}

export async function countRows(databaseUrl: string, table: string) {
  const client = await connectClient(databaseUrl);
  const { rowCount } = await client.query(`select from ${table}`);
  await client.end();
  return rowCount;
}

/** Blocks access to `table`, which holds a process at a known point of its work. */
export async function lockTable(databaseUrl: string, table: string, mode = 'exclusive') {
  const client = await connectClient(databaseUrl);
  await client.query(`begin; lock table ${table} in ${mode} mode`);
  const countWaiters = async () =>
    (await client.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
      .rowCount;
  return {
    waitUntilBlocking: () => expect.poll(countWaiters).toBeGreaterThan(0),
    release: () => client.end(),
  };
}
