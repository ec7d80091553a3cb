import { connectClient } from '@/server/core/database';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/cuspday_dev';

/** The address of the database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 1;
}

export async function createNamedDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
