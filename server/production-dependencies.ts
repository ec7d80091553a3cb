import path from 'node:path';
import { systemClock } from '@/shared/clock';
import type { Dependencies } from './core/context';
import { createDiskFileStore } from './core/file-store';
import { createLogger } from './core/logger';
import { createSmtpMailer } from './core/mailer';
import { parseSettings } from './core/settings';

export async function createProductionDependencies(): Promise<Dependencies> {
  const settings = parseSettings(process.env);
  return {
    settings,
    clock: systemClock,
    logger: createLogger('info'),
    mailer: createSmtpMailer(settings),
    // No push vendor is chosen. docs/operations.md describes how to add one.
    pushGateway: null,
    fileStore: await createDiskFileStore(settings.UPLOAD_DIRECTORY),
    workerPath: path.join(import.meta.dirname, 'worker.mjs'),
  };
}
