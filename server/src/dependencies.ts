import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { EventListener } from './db/events.ts';
import type { Clock } from './lib/clock.ts';

/** What the routes and jobs need. Each entry point and test passes its own implementations. */
export interface AppDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  events: EventListener;
}
