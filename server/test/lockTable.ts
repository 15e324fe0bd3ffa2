import { expect, onTestFinished } from 'vitest';

import { connectClient } from '../src/db/connectClient.ts';

/** Blocks access to `table`, which holds a process at a known point of its work. */
export async function lockTable(databaseUrl: string, table: string, mode = 'exclusive') {
  const client = await connectClient(databaseUrl);
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table} in ${mode} mode`);
  const countWaiters = async () =>
    (await client.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
      .rowCount;
  return {
    waitUntilBlocking: () => expect.poll(countWaiters).toBeGreaterThan(0),
    release: () => client.end(),
  };
}
