import type { Logger } from 'pino';

import type { ForecastSource } from './air/ForecastSource.ts';
import { DatabasePushSender } from './alerts/DatabasePushSender.ts';
import type { PushSender } from './alerts/PushSender.ts';
import type { Config } from './config.ts';
import { openDatabase, type Database } from './db/database.ts';
import { listenForEvents, type EventListener } from './db/events.ts';
import type { Clock } from './lib/clock.ts';
import { createFileParser, type FileParser } from './region/files/createFileParser.ts';
import { openRegion } from './region/openRegion.ts';
import type { Region } from './region/region.ts';

/** What the entry point chooses: production passes real implementations, dev and tests fakes. */
export interface EntryDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  /** Without one, nothing is fetched. */
  forecastSource?: ForecastSource;
  /** The default is `DatabasePushSender`. */
  pushSender?: PushSender;
}

/** What the routes and jobs need. */
export interface AppDependencies extends EntryDependencies {
  database: Database;
  events: EventListener;
  pushSender: PushSender;
  fileParser: FileParser;
  region: Region;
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
  const fileParser = createFileParser();
  const region = openRegion({ ...entry, database, events, fileParser });
  const pushSender = entry.pushSender ?? new DatabasePushSender(database);
  return { ...entry, pushSender, database, events, fileParser, region, lifecycle };
}

export async function closeDependencies(dependencies: AppDependencies): Promise<void> {
  dependencies.lifecycle.shutdown.abort();
  await dependencies.events.close();
  dependencies.fileParser.close();
  await dependencies.region.close();
  await dependencies.database.$client.end();
}
