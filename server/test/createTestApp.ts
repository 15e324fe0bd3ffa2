import { onTestFinished } from 'vitest';

import { readDevConfig } from '../dev/devConfig.ts';
import { createApp } from '../src/app.ts';
import type { Environment } from '../src/config.ts';
import {
  closeDependencies,
  openDependencies,
  type EntryDependencies,
} from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import type { StaffRole } from '../src/staff/tables.ts';
import { createStaffClient } from './createStaffClient.ts';
import { createTestClient } from './createTestClient.ts';
import { createTestClock } from './createTestClock.ts';
import { createTestDatabase } from './createTestDatabase.ts';

interface TestAppOptions extends Partial<Omit<EntryDependencies, 'config' | 'clock'>> {
  now?: string;
  /** Another test app's database, to act as a second server. */
  databaseUrl?: string;
  environment?: Environment;
}

/** Starts the app in-process on its own database. Everything closes when the test finishes. */
export async function createTestApp(options: TestAppOptions = {}) {
  const {
    now = '2027-01-13T07:00:00-05:00',
    databaseUrl = await createTestDatabase(),
    environment,
    ...overrides
  } = options;
  const clock = createTestClock(now);
  const dependencies = await openDependencies({
    config: readDevConfig({ DATABASE_URL: databaseUrl, ...environment }),
    clock,
    logger: createLogger('error'),
    ...overrides,
  });
  dependencies.lifecycle.isStarted = true;
  onTestFinished(() => closeDependencies(dependencies));
  await dependencies.region.refresh();

  const app = createApp(dependencies);
  const { database } = dependencies;
  const signIn = (role: StaffRole = 'editor') => createStaffClient(app, dependencies, role);
  return { app, client: createTestClient(app), signIn, clock, database, databaseUrl, dependencies };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
