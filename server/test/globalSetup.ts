import type { TestProject } from 'vitest/node';

import {
  createDatabaseIfAbsent,
  dropDatabasesByPrefix,
  generateDatabaseUrl,
} from '../dev/databases.ts';
import { migrateDatabase } from '../src/db/migrate.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database for the run. Tests work on copies that are named after it. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabasesByPrefix(databaseUrl);
}
