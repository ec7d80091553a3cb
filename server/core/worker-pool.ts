import { Piscina } from 'piscina';
import { HttpError } from './errors';
import type * as workerFunctions from './worker/main';

type WorkerFunctions = typeof workerFunctions;

export interface WorkerPool {
  run<Name extends keyof WorkerFunctions>(
    name: Name,
    input: Parameters<WorkerFunctions[Name]>[0],
  ): Promise<Awaited<ReturnType<WorkerFunctions[Name]>>>;
  close(): Promise<void>;
}

const MAX_QUEUE_SIZE = 200;
// Ends a thread that a pathological PDF would hold forever.
const TASK_TIMEOUT_MS = 60_000;

/** `workerPath` is the bundle of worker/main.ts. */
export function createWorkerPool(workerPath: string): WorkerPool {
  const piscina = new Piscina({
    filename: workerPath,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    // Worker threads yield the CPU to the thread that answers requests.
    niceIncrement: 10,
  });
  return {
    run(name, input) {
      if (piscina.queueSize >= MAX_QUEUE_SIZE) {
        throw new HttpError(503, 'unavailable', `the worker queue is full (${MAX_QUEUE_SIZE})`);
      }
      return piscina.run(input, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    },
    close: () => piscina.destroy(),
  };
}
