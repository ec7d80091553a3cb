// The production API with the clock of CLOCK_PATH. It starts no task runner, because their schedule
// follows real time: it runs every task once for each IPC message instead.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createFakePush } from '@/dev/fakePush';
import { createApp } from '@/server/app';
import { createContext } from '@/server/core/context';
import { runTasks } from '@/server/core/task-queue';
import { createProductionDependencies } from '@/server/production-dependencies';
import { ALL_TASKS } from '@/server/tasks';
import { createFileClock } from './file-clock';

const context = createContext({
  ...(await createProductionDependencies()),
  clock: createFileClock(process.env.CLOCK_PATH!),
  pushGateway: createFakePush(),
});
process.on('message', async () => process.send!(await runTasks(context, ALL_TASKS)));

const listener = createApp(context).listen(0, '127.0.0.1');
await once(listener, 'listening');
context.logger.info({ port: (listener.address() as AddressInfo).port }, 'server listening');
