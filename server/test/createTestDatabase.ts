import { inject, onTestFinished } from 'vitest';

import { createDatabaseIfAbsent, dropDatabase, generateDatabaseUrl } from '../dev/databases.ts';

/** Returns the address of an empty, migrated database that is dropped when the test finishes. */
export async function createTestDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl, inject('templateDatabaseUrl'));
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
