import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { connectClient } from '@/server/core/database';
import { getBundlePath, startServerProcess } from '@/tests/support/built-server/server-process';
import type { TestHarness } from '@/tests/support/test-harness';
import { startSmtpProxy } from './smtp-proxy';

export function waitUntil(isDone: () => unknown, timeout = 30_000) {
  return vi.waitUntil(isDone, { timeout, interval: 50 });
}

async function startInstance(bundleName: string, env) {
  const { url, logLines, sendSignal } = await startServerProcess(bundleName, env);
  onTestFinished(() => sendSignal('SIGKILL'));
  return {
    createClient: (account = { token: '' }) => ({
      api: supertest.agent(url).auth(account.token, { type: 'bearer' }),
    }),
    sendSignal,
    logLines,
    waitForLog: (message: string) => waitUntil(() => logLines.join().includes(message)),
  };
}

/** Blocks writes to `table`, so that a test can stop a server inside a transaction. */
async function lockTable(databaseUrl: string, table: string) {
  const client = await connectClient(databaseUrl);
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  const blockedWriters = `FROM pg_locks WHERE NOT granted AND relation = '${table}'::regclass AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  return {
    waitForWriter: () =>
      waitUntil(async () => (await client.query(`SELECT ${blockedWriters}`)).rowCount),
    disconnectWriter: () => client.query(`SELECT pg_terminate_backend(pid) ${blockedWriters}`),
    release: () => client.query('ROLLBACK'),
  };
}

/** Runs the production bundles, in real time, on the database and upload directory of `server`. */
export async function createDeployment(server: TestHarness) {
  server.clock.set(new Date());
  const { settings } = server.context;
  const smtp = await startSmtpProxy(settings.SMTP_URL);
  onTestFinished(smtp.stop);
  const env = { ...settings, SMTP_URL: smtp.url };

  return {
    smtp,
    startInstance: () => startInstance('main', env),
    startInstanceWithGateway: (gatewayUrl: string) =>
      startInstance('gateway-main', { ...env, PUSH_GATEWAY_URL: gatewayUrl }),
    runBundle: (name: 'main' | 'cli', args: string[], overrides = {}) =>
      promisify(execFile)(process.execPath, [getBundlePath(name), ...args], {
        env: { ...env, ...overrides },
      }),
    lockTable: (table: string) => lockTable(settings.DATABASE_URL, table),
  };
}
