import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { connectClient } from '@/server/core/database';
import type { TestHarness } from '@/tests/support/test-harness';
import { startSmtpProxy } from './smtp-proxy';

function getBundlePath(name: string) {
  return path.join(process.env.TEST_RUN_DIRECTORY!, `${name}.mjs`);
}

export function waitUntil(isDone: () => unknown, timeout = 30_000) {
  return vi.waitUntil(isDone, { timeout, interval: 50 });
}

async function startInstance(env) {
  const child = spawn(process.execPath, [getBundlePath('main')], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logMessages: string[] = [];

  /** Resolves to the exit code. */
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  const port = await new Promise((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`the server exited at start-up (code ${code})`)));
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logMessages.push(entry.msg);
      if (entry.msg === 'server listening') resolve(entry.port);
    });
  });
  const createClient = (account = { token: '' }) => ({
    api: supertest.agent(`http://127.0.0.1:${port}`).auth(account.token, { type: 'bearer' }),
  });
  return { createClient, sendSignal, logMessages };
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
    startInstance: () => startInstance(env),
    runBundle: (name: 'main' | 'cli', args: string[], overrides = {}) =>
      promisify(execFile)(process.execPath, [getBundlePath(name), ...args], {
        env: { ...env, ...overrides },
      }),
    lockTable: (table: string) => lockTable(settings.DATABASE_URL, table),
  };
}
