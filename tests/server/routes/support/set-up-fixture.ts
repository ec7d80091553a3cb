import { beforeAll, beforeEach } from 'vitest';
import { dumpTables } from '@/tests/support/dump-tables';
import type { TestHarness } from '@/tests/support/test-harness';
import { resetServer } from '@/tests/support/test-server';
import { createFixture, type Fixture } from './create-fixture';

/** One statement that inserts the current rows, so that foreign keys are checked at its end. */
async function buildRestoreStatement(server: TestHarness) {
  const rowsByTable = await dumpTables(server);
  const { rows: tables } = await server.db.$client.query(
    `SELECT 'public.' || table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.columns
     WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name`,
  );
  const insertions = tables.map(
    ({ name, columns }, index) => `inserted_${index} AS (
      INSERT INTO ${name} (${columns})
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, $${index + 1}))`,
  );
  return {
    text: `WITH ${insertions.join(', ')} SELECT`,
    values: tables.map(({ name }) => `[${rowsByTable[name].join()}]`),
  };
}

/** Creates the fixture once, and restores its rows, with the same ids, before each test. */
export function setUpFixture(server: TestHarness) {
  const fixture = {} as Fixture;
  let restoreStatement;

  async function restoreFixture() {
    await resetServer(server);
    await server.db.$client.query(restoreStatement);
  }

  beforeAll(async () => {
    Object.assign(fixture, await createFixture(server));
    restoreStatement = await buildRestoreStatement(server);
  });
  beforeEach(restoreFixture);

  return { fixture, restoreFixture };
}
