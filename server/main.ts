import { once } from 'node:events';
import { exitWithError } from './core/exit-with-error';
import { createProductionDependencies } from './production-dependencies';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const server = await createProductionDependencies().then(startServer).catch(exitWithError);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
server.context.logger.info('shutting down');
setTimeout(() => exitWithError(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS);
await server.stop();
process.exit(0);
