import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';
import getPort from 'get-port';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  generateDatabaseUrl,
} from '../../server/dev/databases.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const START_TIMEOUT_MS = 120_000;

/** Runs a server entry point on a free port and a new database, and waits until it is healthy. */
export async function startServerProcess(entryPath: string, environment: Record<string, string>) {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);

  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill();
    await exit;
    await dropDatabase(databaseUrl);
  }

  const getHealthStatus = async () => (await fetch(`${url}/health`).catch(() => undefined))?.status;
  try {
    await expect.poll(getHealthStatus, { timeout: START_TIMEOUT_MS, intervals: [200] }).toBe(200);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
