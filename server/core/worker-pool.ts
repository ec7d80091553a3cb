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

function createSingleThreadPool(workerPath: string): Piscina {
  return new Piscina({
    filename: workerPath,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    // Worker threads yield the CPU to the thread that answers requests.
    niceIncrement: 10,
  });
}

/**
 * `workerPath` is the bundle of worker/main.ts. Sign-in codes and documents have one thread each,
 * so that a sign-in never waits behind uploads, and uploads occupy at most one core.
 */
export function createWorkerPool(workerPath: string): WorkerPool {
  const codePool = createSingleThreadPool(workerPath);
  const documentPool = createSingleThreadPool(workerPath);
  return {
    run(name, input) {
      const piscina = name === 'hashCode' || name === 'compareCode' ? codePool : documentPool;
      if (piscina.queueSize >= MAX_QUEUE_SIZE) {
        throw new HttpError(503, 'unavailable', `the worker queue is full (${MAX_QUEUE_SIZE})`);
      }
      return piscina.run(input, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    },
    async close() {
      await Promise.all([codePool.destroy(), documentPool.destroy()]);
    },
  };
}
