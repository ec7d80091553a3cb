import { exitWithError } from './core/exit-with-error';
import { createProductionDependencies } from './production-dependencies';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const server = await createProductionDependencies().then(startServer).catch(exitWithError);

// graphile-worker does not await the statement that completes a job, so a database outage rejects
// it unhandled. Tasks find their work in the tables, so the next run needs no record of that job.
process.on('unhandledRejection', (err) =>
  server.context.logger.error({ err }, 'unhandled promise rejection'),
);

// The listeners stay: npm forwards a signal that its whole process group has already received.
await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
server.context.logger.info('shutting down');
setTimeout(() => exitWithError(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS);
await server.stop();
process.exit(0);
