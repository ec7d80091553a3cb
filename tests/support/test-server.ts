import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { createApp } from '@/server/app';
import { closeContext, createContext, type Context } from '@/server/core/context';
import { TEST_START_TIME, createTestEnvironment, type TestEnvironment } from './test-environment';
import { createTestHarness, type TestHarness } from './test-harness';

async function deleteAllRows({ db }: TestHarness) {
  const { rows } = await db.$client.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  // One statement, so that foreign keys are checked after every table is empty.
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await db.$client.query(`WITH ${deletions.join(', ')} SELECT`);
  await db.$client.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
}

export async function resetServer(server: TestHarness) {
  const { fileStore } = server.context;
  await deleteAllRows(server);
  await Promise.all((await fileStore.listKeys()).map((key) => fileStore.remove(key)));
  server.clock.set(TEST_START_TIME);
  server.emails.length = 0;
  server.logLines.length = 0;
  Object.assign(server.push, { sent: [], registeredTokens: [], shouldFail: false, delayMs: 0 });
  server.context.pushGateway = server.push;
}

async function serveInProcess(environment: TestEnvironment, context: Context) {
  const listener = createApp(context).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    harness: createTestHarness(environment, context, url),
    stop: (): unknown => listener.close(),
  };
}

/**
 * Serves the API for one test file, and resets it after each test.
 * No task runs in the background: a test calls `server.runTasks()`.
 */
export function setUpTestServer(serveApi = serveInProcess) {
  const server = {} as TestHarness;
  let stopServer: () => Promise<void>;

  beforeAll(async () => {
    const environment = await createTestEnvironment();
    const context = createContext(environment.dependencies);
    const { harness, stop } = await serveApi(environment, context);
    Object.assign(server, harness);

    stopServer = async () => {
      await stop();
      await closeContext(context);
      await environment.destroy();
    };
  });

  // Vitest skips a cleanup function returned by beforeAll when a later beforeAll fails.
  afterAll(() => stopServer());

  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      console.error(server.logLines.filter((line) => line.includes('"err"')).join(''));
    }
    await resetServer(server);
  });

  return server;
}
