import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, run, type JobHelpers } from 'graphile-worker';
import type { Context } from './context';
import { createPool, type Queryable } from './database';

/**
 * A task finds its work in the tables and takes no payload. It is idempotent, safe on several
 * instances at once, and catches up after downtime.
 */
type Task = (context: Context, shutdownSignal?: AbortSignal) => Promise<void>;

/** Tasks by name, in execution order. */
export type TaskMap = Record<string, Task>;

export interface TaskRunner {
  stop(): Promise<void>;
}

const RUNNER_CONCURRENCY = 3;
// The connection that listens for jobs can be silent for the minute between scheduled runs.
const RUNNER_POOL_OPTIONS = { maxSize: RUNNER_CONCURRENCY, inactivityTimeoutMs: 90_000 };

/** Starts a task when the caller's transaction commits, ahead of its per-minute run. */
export async function enqueueTask(
  tx: Queryable,
  name: 'createMatchAlerts' | 'deliverNotifications',
): Promise<void> {
  await tx.execute(sql`SELECT graphile_worker.add_job(${name}, max_attempts => 1)`);
}

/** Runs the tasks in order. A failure is logged, and the next scheduled run retries the work. */
export async function runTasks(
  context: Context,
  tasks: TaskMap,
  shutdownSignal?: AbortSignal,
): Promise<{ failedTaskNames: string[] }> {
  const failedTaskNames: string[] = [];
  for (const [name, task] of Object.entries(tasks)) {
    try {
      await task(context, shutdownSignal);
    } catch (error) {
      context.logger.error({ err: error, task: name }, 'task failed');
      failedTaskNames.push(name);
    }
  }
  return { failedTaskNames };
}

/** Starts graphile-worker for `tasks`, with its own connections and concurrency. */
export async function startTaskRunner(
  context: Context,
  tasks: TaskMap,
  crontab?: string,
): Promise<TaskRunner> {
  const pgPool = createPool(context.settings.DATABASE_URL, context.logger, RUNNER_POOL_OPTIONS);
  const runner = await run({
    pgPool,
    concurrency: RUNNER_CONCURRENCY,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 1,
    ...(crontab ? { crontab } : { parsedCronItems: [] }),
    logger: new WorkerLogger(() => (level: string, message: string) => {
      if (level === 'error') context.logger.error(message);
    }),
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        async (_payload: unknown, { abortSignal }: JobHelpers): Promise<void> => {
          await runTasks(context, { [name]: task }, abortSignal);
        },
      ]),
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
