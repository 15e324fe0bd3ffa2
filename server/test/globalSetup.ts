import type { TestProject } from 'vitest/node';

import { createDatabaseIfAbsent, dropDatabase, generateDatabaseUrl } from '../dev/databases.ts';
import { migrateDatabase } from '../src/db/migrate.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database for the run. Each test works on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
