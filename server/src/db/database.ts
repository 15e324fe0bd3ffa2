import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { CONNECTION_OPTIONS } from './connectionOptions.ts';

const POOL_SIZE = 10;

/** `$client` is the connection pool. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

// A lost connection also rejects the query that uses it, and the pool replaces it on demand. An
// `error` event without a listener would end the process.
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    ...CONNECTION_OPTIONS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const database = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle does not return a connection to the pool if `begin` fails, so each restart of
  // PostgreSQL would shrink the pool for good.
  database.transaction = async (run, options) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(run, options);
    } finally {
      client.release();
    }
  };
  return database;
}

// Socket errors, and PostgreSQL's classes for connection failure, shutdown and exhausted resources.
const UNAVAILABLE_CODE = /^(E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)|08|53|57P)/;
// The driver gives these errors no code.
const UNAVAILABLE_MESSAGE = /^(Connection terminated|Client has encountered|timeout exceeded when)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && UNAVAILABLE_CODE.test(String(error.code))) ||
    UNAVAILABLE_MESSAGE.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}
