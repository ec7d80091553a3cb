import { exitWithError } from './core/exit-with-error';
import { createProductionDependencies } from './production-dependencies';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const server = await createProductionDependencies().then(startServer).catch(exitWithError);

// The listeners stay: npm forwards a signal that its whole process group has already received.
await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
server.context.logger.info('shutting down');
setTimeout(() => exitWithError(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS);
await server.stop();
process.exit(0);
