import { connectClient } from '@/server/core/database';
import { exitWithError } from '@/server/core/exit-with-error';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/cuspday_dev';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export const DEV_DATABASE_NAME =
  URL.parse(DEV_DATABASE_URL)?.pathname.slice(1) ||
  exitWithError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);

/** The address of the database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runQuery(
  databaseName: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl(databaseName));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rows } = await runQuery('postgres', 'SELECT FROM pg_database WHERE datname = $1', [name]);
  return rows.length > 0;
}

export async function hasTables(databaseName: string): Promise<boolean> {
  const { rows } = await runQuery(
    databaseName,
    `SELECT FROM pg_tables WHERE schemaname = 'public'`,
  );
  return rows.length > 0;
}

export async function createNamedDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runQuery(
    'postgres',
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runQuery('postgres', `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
