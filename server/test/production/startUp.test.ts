import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabaseIfAbsent, dropDatabase, generateDatabaseUrl } from '../../dev/databases.ts';
import { TEST_LOGIN } from '../../dev/testLogin.ts';
import { createTestDatabase } from '../createTestDatabase.ts';
import { signInNewStaff } from './scenario.ts';
import { runBuiltFile, startServerProcess } from './serverProcess.ts';

test('refuses to start without its secrets, and names them', async () => {
  const { exitCode, output } = await runBuiltFile('main.js', [], {}).exit;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/^Invalid configuration: DATABASE_URL .*PUBLIC_URL .*AUTH_SECRET .*\n$/);
});

test('an unreachable database gives one line that says what to do', async () => {
  const { output } = await runBuiltFile('main.js', [], {
    DATABASE_URL: `postgres://postgres@127.0.0.1:${await getPort()}/lotline`,
    PUBLIC_URL: 'https://lotline.example.org',
    AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
  }).exit;

  expect(output).toMatch(
    /^Cannot connect .* Start PostgreSQL, or set DATABASE_URL to its address.\n$/,
  );
});

test('two processes that start together both migrate a new database', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const servers = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);

  expect(await Promise.all(servers.map((server) => server.getJson('/news')))).toEqual([[], []]);
});

test('has no test login and no development routes', async () => {
  const server = await startServerProcess(await createTestDatabase());

  const signIn = await server.send('POST', '/admin/auth/sign-in/email', TEST_LOGIN);
  const publish = await server.send('POST', '/dev/news');

  expect([signIn.status, publish.status]).toEqual([401, 404]);
});

test('staff:create makes an administrator who can sign in', async () => {
  const databaseUrl = await createTestDatabase();
  const server = await startServerProcess(databaseUrl);

  const headers = await signInNewStaff(server, databaseUrl);

  expect(await server.getJson('/admin/api/session', headers)).toMatchObject({
    role: 'administrator',
  });
});

test('serves the admin tool under a content security policy', async () => {
  const server = await startServerProcess(await createTestDatabase());

  const response = await server.send('GET', '/admin');

  expect(await response.text()).toContain('<title>Lotline admin</title>');
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
});

test('API responses have security headers', async () => {
  const server = await startServerProcess(await createTestDatabase());

  const { headers } = await server.send('GET', '/news');

  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': 'max-age=15552000',
    'x-content-type-options': 'nosniff',
  });
});
