import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { request, type FullConfig } from '@playwright/test';

import { TEST_LOGIN } from '../../server/dev/testLogin.ts';
import { saveTestEnvironments, START_INSTANT, type TestEnvironment } from './environment.ts';
import { buildPreview, servePreview } from './previewServer.ts';
import { startServerProcess } from './serverProcess.ts';

const ADMIN_BUILD_TIMEOUT_MS = 120_000;

/** Signs in once for each server, since sign-in is rate limited. */
async function openStaffSession(serverUrl: string) {
  const client = await request.newContext({ baseURL: serverUrl, failOnStatusCode: true });
  // The dev server builds the admin tool on this request, which would otherwise delay a test.
  await client.get('/admin/', { timeout: ADMIN_BUILD_TIMEOUT_MS });
  const { email, password } = TEST_LOGIN;
  await client.post('/admin/auth/sign-in/email', { data: { email, password } });
  const { now } = await (await client.get('/admin/api/session')).json();
  const clockOffsetMs = Date.parse(now) - Date.now();
  return { clockOffsetMs, staffCookies: (await client.storageState()).cookies };
}

/** Gives each worker its own server, since an alert or an import reaches every rider on it. */
export default async function startTestEnvironments({ workers }: FullConfig) {
  const previewDirectory = await mkdtemp(join(tmpdir(), 'lotline-preview-'));
  const services: { stop: () => Promise<void> }[] = [];

  async function stopServices(): Promise<void> {
    await Promise.all(services.map((service) => service.stop()));
    await rm(previewDirectory, { recursive: true });
  }

  async function startEnvironment(previewBuild: Promise<void>): Promise<TestEnvironment> {
    const server = await startServerProcess('dev/main.ts', { DEV_NOW: START_INSTANT });
    services.push(server);
    const session = await openStaffSession(server.url);
    await previewBuild;
    const preview = await servePreview(previewDirectory, server.url);
    services.push(preview);
    return { serverUrl: server.url, previewUrl: preview.url, previewDirectory, ...session };
  }

  const previewBuild = buildPreview(previewDirectory);
  const starts = Array.from({ length: workers }, () => startEnvironment(previewBuild));
  // After a failure, a server that is still starting must be stopped too.
  await Promise.allSettled([previewBuild, ...starts]);
  try {
    saveTestEnvironments(await Promise.all(starts));
  } catch (error) {
    await stopServices();
    throw error;
  }
  return stopServices;
}
