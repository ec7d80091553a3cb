import { subtle, type webcrypto } from 'node:crypto';
import type { Logger } from 'pino';
import type { Clock } from '@/shared/clock';
import { createDatabase, type Database } from './database';
import type { FileStore } from './file-store';
import type { Mailer } from './mailer';
import type { PushGateway } from './push-gateway';
import type { Settings } from './settings';
import { createWorkerPool, type WorkerPool } from './worker-pool';

/** What an entry point passes to the server. */
export interface Dependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** Without a gateway, notifications are sent by e-mail. */
  pushGateway: PushGateway | null;
  fileStore: FileStore;
  workerPath: string;
}

/** The first argument of every operation and task. */
export interface Context extends Dependencies {
  db: Database;
  workerPool: WorkerPool;
  /** SESSION_SECRET as an HS256 key. Given the secret itself, jose imports it for every token. */
  signingKey: Promise<webcrypto.CryptoKey>;
}

function importSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
}

export function createContext(dependencies: Dependencies): Context {
  return {
    ...dependencies,
    db: createDatabase(dependencies.settings.DATABASE_URL, dependencies.logger),
    workerPool: createWorkerPool(dependencies.workerPath),
    signingKey: importSigningKey(dependencies.settings.SESSION_SECRET),
  };
}

export async function closeContext({ db, workerPool }: Context): Promise<void> {
  await Promise.all([db.$client.end(), workerPool.close()]);
}
