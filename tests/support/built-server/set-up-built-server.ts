import { expect } from 'vitest';
import type { Context } from '@/server/core/context';
import { TEST_START_TIME, type TestEnvironment } from '../test-environment';
import { createTestHarness } from '../test-harness';
import { setUpTestServer } from '../test-server';
import { createFileClock } from './file-clock';
import { startServerProcess } from './server-process';

async function serveFromBundle(environment: TestEnvironment, context: Context) {
  const clockPath = `${context.settings.UPLOAD_DIRECTORY}.clock`;
  const clock = createFileClock(clockPath);
  clock.set(TEST_START_TIME);
  const { url, logLines, sendMessage, sendSignal } = await startServerProcess(
    'stopped-clock-main',
    { ...context.settings, CLOCK_PATH: clockPath },
  );

  return {
    harness: {
      ...createTestHarness(environment, { ...context, clock }, url),
      clock,
      logLines,
      runTasks: async () => expect(await sendMessage('runTasks')).toEqual({ failedTaskNames: [] }),
    },
    stop: () => sendSignal('SIGKILL'),
  };
}

/** Like setUpTestServer, but requests and tasks run in the bundled server, in its own process. */
export function setUpBuiltServer() {
  return setUpTestServer(serveFromBundle);
}
