import type { TestHarness } from './test-harness';

/** The rows of every table in PostgreSQL's catalog as JSON text, by qualified table name. */
export async function dumpTables({
  db,
}: Pick<TestHarness, 'db'>): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.$client.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const columns = tables.map(
    ({ name }) => `ARRAY(SELECT to_jsonb(t)::text FROM ${name} t ORDER BY 1) AS "${name}"`,
  );
  return (await db.$client.query(`SELECT ${columns.join(', ')}`)).rows[0];
}
