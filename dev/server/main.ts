import { createApp } from '@/server/app';
import { exitWithError } from '@/server/core/exit-with-error';
import { startServer } from '@/server/start-server';
import { DEV_PORTS } from '../ports';
import { createControlRouter } from './control-routes';
import { createDevEnvironment } from './dev-environment';
import { startLoopbackServer } from './loopback-server';

const environment = await createDevEnvironment();
const { context } = await startServer(environment.dependencies).catch(exitWithError);

// The browser preview uses this second port. Phones reach the API alone, on the first.
await startLoopbackServer(
  DEV_PORTS.previewApi,
  createControlRouter(context, environment),
  createApp(context),
).catch(exitWithError);
console.log('Ready.');
