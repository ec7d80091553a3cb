import { test as base, expect } from '@playwright/test';
import { startLoopbackServer } from '@/dev/server/loopback-server';
import { createApp } from '@/server/app';
import { startServer } from '@/server/start-server';
import { AppDriver } from './app-driver';
import { createTestEnvironment } from './test-environment';
import { createTestHarness, type TestHarness } from './test-harness';

interface Fixtures {
  /** The real server with its task queue, on an empty database and a stopped clock. */
  server: TestHarness;
  /** Opens the app in a new tab, signed in as `account`, at a path of shared/links.ts. */
  openApp: (account?: { token: string } | null, path?: string) => Promise<AppDriver>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const environment = await createTestEnvironment();
    const server = await startServer(environment.dependencies);
    const previewApi = await startLoopbackServer(0, createApp(server.context));

    await provide(createTestHarness(environment, server.context, previewApi.url));

    const serverErrors = environment.logLines.filter((line) => line.startsWith('{"level":50'));
    previewApi.stop();
    await server.stop();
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
