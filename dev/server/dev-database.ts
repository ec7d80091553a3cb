import { rm } from 'node:fs/promises';
import { closeContext, createContext } from '@/server/core/context';
import { migrateDatabase } from '@/server/core/migrate-database';
import { seedDatabase } from '../seed/seed-database';
import {
  DEV_DATABASE_NAME,
  DEV_DATABASE_URL,
  createNamedDatabase,
  dropDatabase,
  hasDatabase,
  hasTables,
} from './databases';
import { DEV_UPLOAD_DIRECTORY, createDevEnvironment } from './dev-environment';

async function initializeDevDatabase({ isEmpty }: { isEmpty: boolean }): Promise<void> {
  await rm(DEV_UPLOAD_DIRECTORY, { recursive: true, force: true });
  await migrateDatabase(DEV_DATABASE_URL);
  const { dependencies, mailSink } = await createDevEnvironment();
  const context = createContext(dependencies);
  if (!isEmpty) await seedDatabase(context);
  await closeContext(context);
  await mailSink.stop();
}

/** Creates and seeds the database on the first run. One that has tables is left as it is. */
export async function ensureDevDatabase(): Promise<void> {
  if (!(await hasDatabase(DEV_DATABASE_NAME))) await createNamedDatabase(DEV_DATABASE_NAME);
  if (!(await hasTables(DEV_DATABASE_NAME))) await initializeDevDatabase({ isEmpty: false });
}

export async function resetDevDatabase(options: { isEmpty: boolean }): Promise<void> {
  await dropDatabase(DEV_DATABASE_NAME);
  await createNamedDatabase(DEV_DATABASE_NAME);
  await initializeDevDatabase(options);
}
