import { inject, onTestFinished } from 'vitest';

import { createDatabaseIfAbsent } from '../dev/databases.ts';
import { connectClient } from '../src/db/connectClient.ts';

const RESET_SQL = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid();

  do $$
  declare table_name text;
  begin
    for table_name in
      select format('%I.%I', schemaname, tablename) from pg_tables
      where schemaname in ('public', 'graphile_worker') and tablename <> 'migrations'
    loop
      execute 'delete from ' || table_name;
    end loop;
  end $$;
`;

/** The databases that this worker's current test uses. */
let usedDatabaseCount = 0;

/**
 * Returns the address of an empty, migrated database that no other running test uses. A worker
 * empties and reuses its databases, because dropping one waits for a checkpoint. A test that
 * changes the schema must therefore restore it.
 */
export async function createTestDatabase() {
  const templateUrl = inject('templateDatabaseUrl');
  const url = new URL(templateUrl);
  url.pathname += `_${process.env.VITEST_POOL_ID}_${usedDatabaseCount++}`;
  onTestFinished(() => void (usedDatabaseCount = 0));

  await createDatabaseIfAbsent(url.href, templateUrl);
  const client = await connectClient(url.href);
  try {
    await client.query(RESET_SQL);
  } finally {
    await client.end();
  }
  return url.href;
}
