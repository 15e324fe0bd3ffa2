import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { connectClient } from '../src/db/connectClient.ts';
import { DEFAULT_DATABASE_URL } from './devConfig.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function queryServer(databaseUrl: string, text: string, values?: string[]) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the address of an unused database on the PostgreSQL server that DATABASE_URL names. */
export function generateDatabaseUrl(): string {
  const name = `lotline_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
}

export async function createDatabaseIfAbsent(databaseUrl: string, templateUrl?: string) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template1');
    await queryServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template ${template}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `drop database if exists ${name} with (force)`);
}

/** Drops the database and every database whose name starts with its name. */
export async function dropDatabasesByPrefix(databaseUrl: string): Promise<void> {
  const { rows } = await queryServer(
    databaseUrl,
    'select datname from pg_database where starts_with(datname, $1)',
    [getDatabaseName(databaseUrl)],
  );
  await Promise.all(rows.map((row) => dropDatabase(replaceDatabaseName(databaseUrl, row.datname))));
}
