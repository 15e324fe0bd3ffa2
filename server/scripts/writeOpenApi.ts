import { writeFile } from 'node:fs/promises';

import { createDatabaseIfAbsent, dropDatabase, generateDatabaseUrl } from '../dev/databases.ts';
import { readDevConfig } from '../dev/devConfig.ts';
import { createApp } from '../src/app.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { closeDependencies, openDependencies } from '../src/dependencies.ts';
import { systemClock } from '../src/lib/clock.ts';
import { createLogger } from '../src/logger.ts';

// The document comes from the real app, so it lists exactly the routes that are served.
const databaseUrl = generateDatabaseUrl();
await createDatabaseIfAbsent(databaseUrl);
try {
  await migrateDatabase(databaseUrl);
  const dependencies = await openDependencies({
    config: readDevConfig({ DATABASE_URL: databaseUrl }),
    clock: systemClock,
    logger: createLogger('error'),
  });
  const document = createApp(dependencies).getOpenAPIDocument({
    openapi: '3.0.3',
    info: { title: 'Lotline', version: '1.0.0' },
  });
  await closeDependencies(dependencies);
  await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
} finally {
  await dropDatabase(databaseUrl);
}
