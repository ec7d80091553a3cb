import { test as base, expect } from '@playwright/test';
import { startLoopbackServer } from '@/dev/server/loopback-server';
import { createMatchAlerts } from '@/server/alerts/create-match-alerts';
import { createApp } from '@/server/app';
import { closeContext, createContext } from '@/server/core/context';
import { startTaskRunner } from '@/server/core/task-queue';
import { deliverNotifications } from '@/server/notifications/deliver-notifications';
import { AppDriver } from './app-driver';
import { createTestEnvironment } from './test-environment';
import { createTestHarness, type TestHarness } from './test-harness';

interface Fixtures {
  /**
   * The real server with its task queue, on an empty database and a stopped clock.
   * Scheduled tasks run only when a test calls `server.runTasks()`.
   */
  server: TestHarness;
  /** Opens the app in a new tab, signed in as `account`, at a path of shared/links.ts. */
  openApp: (account?: { token: string } | null, path?: string) => Promise<AppDriver>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const environment = await createTestEnvironment();
    const context = createContext(environment.dependencies);
    const taskRunner = await startTaskRunner(context, { createMatchAlerts, deliverNotifications });
    const previewApi = await startLoopbackServer(0, createApp(context));

    await provide(createTestHarness(environment, context, previewApi.url));

    const serverErrors = environment.logLines.filter((line) => line.startsWith('{"level":50'));
    previewApi.stop();
    await taskRunner.stop();
    await closeContext(context);
    await environment.destroy();
    expect(serverErrors).toEqual([]);
  },

  openApp: async ({ context, server }, provide) => {
    const consoleErrors: string[] = [];
    context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      // Chromium itself logs every 4xx and 5xx response.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        consoleErrors.push(message.text());
      }
    });

    await provide(async (account, path = '/') => {
      const app = new AppDriver(await context.newPage(), server);
      await app.launch(account?.token ?? null, path);
      return app;
    });

    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
