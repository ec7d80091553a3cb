import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createNamedDatabase, dropDatabase, getDatabaseUrl } from '@/dev/server/databases';
import { SERVER_ENTRY_POINTS, bundleServer } from '@/scripts/bundle-server';
import { exitWithError } from '@/server/core/exit-with-error';
import { migrateDatabase } from '@/server/core/migrate-database';

/** Creates the migrated template database and the server bundles that every test server uses. */
export default async function setUpTestRun() {
  const runName = `cuspday_test_${randomBytes(4).toString('hex')}`;
  const runDirectory = path.resolve('.tmp', runName);
  await createNamedDatabase(runName).catch(exitWithError);
  await migrateDatabase(getDatabaseUrl(runName));
  await bundleServer(runDirectory, {
    ...SERVER_ENTRY_POINTS,
    'gateway-main': 'tests/support/built-server/gateway-main.ts',
    'stopped-clock-main': 'tests/support/built-server/stopped-clock-main.ts',
  });
  process.env.TEST_TEMPLATE_DATABASE = runName;
  process.env.TEST_RUN_DIRECTORY = runDirectory;

  return async () => {
    await dropDatabase(runName);
    await rm(runDirectory, { recursive: true });
  };
}
