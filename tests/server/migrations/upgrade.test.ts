import { randomBytes } from 'node:crypto';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createNamedDatabase, dropDatabase, getDatabaseUrl } from '@/dev/server/databases';
import journal from '@/drizzle/migrations/meta/_journal.json';
import { createDatabase } from '@/server/core/database';
import { createLogger } from '@/server/core/logger';
import { migrateDatabase } from '@/server/core/migrate-database';
import { dumpTables } from '@/tests/support/dump-tables';

/** A database with the first `migrationCount` migrations and the rows of release-VERSION.sql. */
async function createReleaseDatabase({ version, migrationCount }) {
  const name = `${process.env.TEST_TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;
  const migrationsDirectory = path.join(process.env.TEST_RUN_DIRECTORY!, name);
  await cp('drizzle/migrations', migrationsDirectory, { recursive: true });
  await writeFile(
    path.join(migrationsDirectory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );

  await createNamedDatabase(name);
  const databaseUrl = getDatabaseUrl(name);
  const db = createDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    await db.$client.end();
    await dropDatabase(name);
  });
  await migrate(db, { migrationsFolder: migrationsDirectory });
  await db.$client.query(await readFile(`${import.meta.dirname}/release-${version}.sql`, 'utf8'));
  return { db, databaseUrl };
}

/** The application's rows, each with the name of its table. */
async function loadRows(db) {
  return Object.entries(await dumpTables({ db }))
    .filter(([tableName]) => tableName.startsWith('public.'))
    .flatMap(([tableName, rows]) => rows.map((row) => ({ tableName, ...JSON.parse(row) })));
}

describe('the upgrade from 1.0.0', () => {
  const release = { version: '1.0.0', migrationCount: 3 };

  it('keeps every value of every row', async () => {
    const { db, databaseUrl } = await createReleaseDatabase(release);
    const previousRows = await loadRows(db);

    await migrateDatabase(databaseUrl);

    const rows = await loadRows(db);
    expect(rows).toHaveLength(previousRows.length);
    for (const row of previousRows) expect(rows).toContainEqual(expect.objectContaining(row));
  });

  it.each(['shifts', 'bookings'])('gives %s the zone of their office', async (tableName) => {
    const { db, databaseUrl } = await createReleaseDatabase(release);

    await migrateDatabase(databaseUrl);

    const { rows } = await db.$client.query(
      `SELECT DISTINCT city, ${tableName}.timezone FROM ${tableName}
       JOIN offices ON offices.id = office_id ORDER BY city`,
    );
    expect(rows).toEqual([
      { city: 'Halifax', timezone: 'America/Halifax' },
      { city: 'Toronto', timezone: 'America/Toronto' },
    ]);
  });
});
