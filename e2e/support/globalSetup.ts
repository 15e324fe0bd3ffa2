import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { request } from '@playwright/test';

import { TEST_LOGIN } from '../../server/dev/testLogin.ts';
import { saveTestEnvironment, START_INSTANT } from './environment.ts';
import { buildPreview, servePreview } from './previewServer.ts';
import { startServerProcess } from './serverProcess.ts';

/** Signs in once for the run, since sign-in is rate limited. */
async function openStaffSession(serverUrl: string) {
  const client = await request.newContext({ baseURL: serverUrl, failOnStatusCode: true });
  const { email, password } = TEST_LOGIN;
  await client.post('/admin/auth/sign-in/email', { data: { email, password } });
  const { now } = await (await client.get('/admin/api/session')).json();
  const clockOffsetMs = Date.parse(now) - Date.now();
  return { clockOffsetMs, staffCookies: (await client.storageState()).cookies };
}

export default async function startTestEnvironment() {
  const previewDirectory = await mkdtemp(join(tmpdir(), 'lotline-preview-'));
  await buildPreview(previewDirectory);
  const server = await startServerProcess('dev/main.ts', { DEV_NOW: START_INSTANT });
  const preview = await servePreview(previewDirectory, server.url);
  saveTestEnvironment({
    serverUrl: server.url,
    previewUrl: preview.url,
    previewDirectory,
    ...(await openStaffSession(server.url)),
  });

  return async () => {
    await preview.stop();
    await server.stop();
    await rm(previewDirectory, { recursive: true });
  };
}
