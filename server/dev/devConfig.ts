import { fileURLToPath } from 'node:url';

import { ConfigError, readConfig, type Config, type Environment } from '../src/config.ts';
import { systemClock, type Clock } from '../src/lib/clock.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/lotline_dev';

/** Fills in what production requires. It listens on loopback because it has a test login. */
export function readDevConfig(environment: Environment): Config {
  const port = environment.PORT ?? '3000';
  const config = readConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${port}`,
    AUTH_SECRET: 'development-only-secret-0123456789abcdef',
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  return {
    ...config,
    trustedOrigins: [...config.trustedOrigins, `http://127.0.0.1:${port}`],
    adminDirectory: fileURLToPath(new URL(`../node_modules/.cache/admin-${port}`, import.meta.url)),
  };
}

/** Returns a clock that runs from `startInstant`, or the system clock without one. */
export function createDevClock(startInstant: string | undefined): Clock {
  if (!startInstant) {
    return systemClock;
  }
  const offsetMs = Date.parse(startInstant) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new ConfigError(`DEV_NOW must be an ISO 8601 instant, not "${startInstant}".`);
  }
  return { now: () => Date.now() + offsetMs };
}
