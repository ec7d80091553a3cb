import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { SERVER_ENTRY_POINTS, bundleServer } from '@/scripts/bundle-server';
import type { Dependencies } from '@/server/core/context';
import { createDiskFileStore } from '@/server/core/file-store';
import { createLogger } from '@/server/core/logger';
import { createSmtpMailer } from '@/server/core/mailer';
import type { Clock } from '@/shared/clock';
import { createFakePush, type FakePush } from '../fakePush';
import { DEV_PORTS } from '../ports';
import { DEV_DATABASE_NAME, DEV_DATABASE_URL } from './databases';
import { createDevSettings } from './dev-settings';
import { startMailSink, type MailSink } from './mail-sink';

export interface DevEnvironment {
  dependencies: Dependencies & { clock: Clock & { offsetMs: number }; pushGateway: FakePush };
  mailSink: MailSink;
}

export const DEV_UPLOAD_DIRECTORY = path.resolve('.tmp/uploads', DEV_DATABASE_NAME);
const WORKER_DIRECTORY = path.resolve('.tmp/dev-worker');

/** The API's address on the local network, unless API_BASE_URL overrides it. */
export function getPhoneApiUrl(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  return (
    process.env.API_BASE_URL ?? `http://${lanInterface?.address ?? '127.0.0.1'}:${DEV_PORTS.api}`
  );
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const mailSink = await startMailSink(({ to, subject }) =>
    console.log(`E-mail to ${to}: ${subject}`),
  );
  const settings = createDevSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    PORT: DEV_PORTS.api,
    PUBLIC_URL: getPhoneApiUrl(),
    SMTP_URL: mailSink.url,
    UPLOAD_DIRECTORY: DEV_UPLOAD_DIRECTORY,
  });
  const clock = { offsetMs: 0, now: (): Date => new Date(Date.now() + clock.offsetMs) };
  await bundleServer(WORKER_DIRECTORY, { worker: SERVER_ENTRY_POINTS.worker });

  return {
    mailSink,
    dependencies: {
      settings,
      clock,
      logger: createLogger('warn'),
      mailer: createSmtpMailer(settings),
      pushGateway: createFakePush(),
      fileStore: await createDiskFileStore(DEV_UPLOAD_DIRECTORY),
      workerPath: path.join(WORKER_DIRECTORY, 'worker.mjs'),
    },
  };
}
