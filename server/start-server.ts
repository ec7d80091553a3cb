import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { migrateDatabase } from '@/server/core/migrate-database';
import { createApp } from './app';
import { closeContext, createContext, type Context, type Dependencies } from './core/context';
import { startTaskRunners } from './tasks';

export interface RunningServer {
  context: Context;
  port: number;
  /** Refuses new connections, then waits for running requests and tasks. */
  stop(): Promise<void>;
}

const IDLE_CONNECTION_POLL_MS = 100;

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { settings, logger, pushGateway } = dependencies;
  await migrateDatabase(settings.DATABASE_URL);
  const context = createContext(dependencies);
  const taskRunners = await startTaskRunners(context);

  const httpServer = createServer(createApp(context)).listen(settings.PORT);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  if (!pushGateway) logger.warn('no push gateway is configured; notifications are sent by e-mail');
  logger.info({ port }, 'server listening');

  async function stop(): Promise<void> {
    // A keep-alive connection that was busy at close() would otherwise stay open until its timeout.
    const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    await once(httpServer.close(), 'close');
    clearInterval(timer);
    await Promise.all(taskRunners.map((runner) => runner.stop()));
    await closeContext(context);
  }

  return { context, port, stop };
}
