import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { createFakePush } from '@/dev/fakePush';
import { createNamedDatabase, dropDatabase, getDatabaseUrl } from '@/dev/server/databases';
import { createDevSettings } from '@/dev/server/dev-settings';
import { startMailSink } from '@/dev/server/mail-sink';
import { createDiskFileStore } from '@/server/core/file-store';
import { createLogger } from '@/server/core/logger';
import { createSmtpMailer } from '@/server/core/mailer';

/** A Monday. */
export const TEST_START_TIME = '2027-01-11T08:00:00-05:00';

function createTestClock() {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(timeMs),
    set(instant: Date | string) {
      timeMs = new Date(instant).getTime();
    },
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

/** Creates a server's dependencies: its own database, upload directory, SMTP sink and stopped clock. */
export async function createTestEnvironment() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE!;
  const runDirectory = process.env.TEST_RUN_DIRECTORY!;
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(databaseName, templateName);

  const mailSink = await startMailSink();
  const logLines: string[] = [];
  const settings = createDevSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: mailSink.url,
    UPLOAD_DIRECTORY: path.join(runDirectory, databaseName),
  });

  return {
    dependencies: {
      settings,
      clock: createTestClock(),
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      mailer: createSmtpMailer(settings),
      pushGateway: createFakePush(),
      fileStore: await createDiskFileStore(settings.UPLOAD_DIRECTORY),
      workerPath: path.join(runDirectory, 'worker.mjs'),
    },
    emails: mailSink.emails,
    logLines,
    async destroy() {
      await mailSink.stop();
      await dropDatabase(databaseName);
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
