import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { connectClient } from './database';

const MIGRATION_LOCK_KEY = 1;
// Two levels below the project root both as source (server/core) and as a bundle (dist/server).
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle/migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Instances that start together migrate in turn. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => {}),
    });
  } finally {
    await client.end();
  }
}
