import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Env, Hono } from 'hono';

import { createApp } from './app.ts';
import { ConfigError } from './config.ts';
import { migrateDatabase } from './db/migrate.ts';
import {
  closeDependencies,
  openDependencies,
  type AppDependencies,
  type EntryDependencies,
} from './dependencies.ts';
import { addSecurityHeaders } from './http/securityHeaders.ts';
import { startJobs } from './jobs/startJobs.ts';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the idle timeout of common load balancers, so that they close a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// Thousands of phones reconnect at once after an alert.
const CONNECTION_BACKLOG = 8192;

export interface ServerOptions extends EntryDependencies {
  /** Builds the app that answers requests. The default is `createApp`. */
  buildApp?: (dependencies: AppDependencies) => Hono<Env>;
  /** Runs once the server listens. /health answers 503 until it resolves. */
  initialize?: (dependencies: AppDependencies) => Promise<void>;
}

export interface RunningServer {
  dependencies: AppDependencies;
  port: number;
  /** Finishes the requests in progress, then releases every resource. */
  stop(): Promise<void>;
}

async function listen(server: Server, host: string, port: number): Promise<void> {
  try {
    await once(server.listen({ host, port, backlog: CONNECTION_BACKLOG }), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new ConfigError(`Cannot listen on ${host}:${port} (${code}). Set PORT to a free port.`);
  }
}

async function drainRequests(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { buildApp = createApp, initialize, ...entry } = options;
  await migrateDatabase(entry.config.databaseUrl);
  const dependencies = await openDependencies(entry);

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    addSecurityHeaders(getRequestListener(buildApp(dependencies).fetch)),
  );
  await listen(server, entry.config.host, entry.config.port);
  await initialize?.(dependencies);
  const jobs = startJobs(dependencies);
  dependencies.lifecycle.isStarted = true;

  return {
    dependencies,
    port: (server.address() as AddressInfo).port,
    async stop() {
      dependencies.lifecycle.shutdown.abort();
      await Promise.all([drainRequests(server), jobs.stop()]);
      await closeDependencies(dependencies);
    },
  };
}
