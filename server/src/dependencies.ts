import type { Logger } from 'pino';

import type { Config } from './config.ts';
import { openDatabase, type Database } from './db/database.ts';
import { listenForEvents, type EventListener } from './db/events.ts';
import type { Clock } from './lib/clock.ts';

/** What the entry point chooses: production passes real implementations, dev and tests fakes. */
export interface EntryDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
}

/** What the routes and jobs need. */
export interface AppDependencies extends EntryDependencies {
  database: Database;
  events: EventListener;
  lifecycle: {
    /** False until the entry point's start-up work is complete. */
    isStarted: boolean;
    /** Aborted when the server begins to stop, so that held requests can finish. */
    shutdown: AbortController;
  };
}

/** Connects to a database that is already migrated. */
export async function openDependencies(entry: EntryDependencies): Promise<AppDependencies> {
  const { config, logger } = entry;
  const database = openDatabase(config.databaseUrl);
  const events = await listenForEvents(config.databaseUrl, logger);
  const lifecycle = { isStarted: false, shutdown: new AbortController() };
  return { ...entry, database, events, lifecycle };
}

export async function closeDependencies(dependencies: AppDependencies): Promise<void> {
  dependencies.lifecycle.shutdown.abort();
  await dependencies.events.close();
  await dependencies.database.$client.end();
}
