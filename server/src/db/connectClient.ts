import pg from 'pg';

import { ConfigError } from '../config.ts';
import { CONNECTION_OPTIONS } from './connectionOptions.ts';

/** Opens one connection outside the pool. A failure says what to start or set. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start PostgreSQL, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  }
}
