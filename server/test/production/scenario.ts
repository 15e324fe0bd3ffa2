import { randomUUID } from 'node:crypto';
import { basename, dirname } from 'node:path';

import { connectClient } from '../../src/db/connectClient.ts';
import { runBuiltFile, type ServerProcess } from './serverProcess.ts';

export const NEWS_POST = {
  title: 'New lockers',
  summary: 'Ten more bike lockers are open.',
  body: 'Ten more bike lockers are open at the north entrance.',
  category: 'General',
  status: 'published',
};

/** `directory` is passed relative to its parent, as if npm had been run there. */
export function runRegionImport(databaseUrl: string, directory: string) {
  return runBuiltFile('region/importRegionCommand.js', [basename(directory)], {
    DATABASE_URL: databaseUrl,
    INIT_CWD: dirname(directory),
  });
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
