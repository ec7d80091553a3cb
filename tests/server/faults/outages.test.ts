import { expect, it } from 'vitest';
import { getDatabaseUrl } from '@/dev/server/databases';
import { connectClient } from '@/server/core/database';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { runWithoutUploadDirectory } from '@/tests/support/upload-directory';
import { createDeployment, waitUntil } from './support/deployment';
import { postFutureShift, requestCode, uploadUnexpiredCredential } from './support/requests';

const server = setUpTestServer();

/** Runs a statement about the server's database from a connection to another one. */
async function administerDatabase(buildStatement: (databaseName: string) => string) {
  const databaseName = new URL(server.context.settings.DATABASE_URL).pathname.slice(1);
  const client = await connectClient(getDatabaseUrl('postgres'));
  await client.query(buildStatement(databaseName));
  await client.end();
}

function dropDatabaseConnections() {
  return administerDatabase(
    (name) =>
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
}

async function runWithoutDatabase(runAction) {
  await administerDatabase((name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await dropDatabaseConnections();
  return runAction().finally(() =>
    administerDatabase((name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  );
}

it('returns 503 while the database refuses connections, and recovers with it', async () => {
  const instance = await (await createDeployment(server)).startInstance();
  const { api } = instance.createClient(await server.createOffice());

  const failedResponses = await runWithoutDatabase(() =>
    Promise.all([api.get('/health'), api.get('/me')]),
  );

  expect(failedResponses.map(({ status }) => status)).toEqual([503, 503]);
  await api.get('/me').expect(200);
});

it('serves requests and runs tasks after every database connection is dropped', async () => {
  const instance = await (await createDeployment(server)).startInstance();
  const { user } = await server.createCandidate();
  const client = instance.createClient(await server.createOffice());
  await client.api.get('/health').expect(200);

  await dropDatabaseConnections();
  await waitUntil(async () => (await client.api.get('/health')).ok);
  await postFutureShift(client).expect(200);
  await waitUntil(() => server.emails.length > 0);

  expect(server.emails).toMatchObject([{ to: user.email }]);
});

it('keeps running tasks after one ends while the database is down', async () => {
  const deployment = await createDeployment(server);
  const instance = await deployment.startInstance();
  const { user } = await server.createCandidate();
  const client = instance.createClient(await server.createOffice());
  deployment.smtp.mode = 'stall';
  await postFutureShift(client).expect(200);
  await waitUntil(() => deployment.smtp.stalledSockets.size > 0);
  deployment.smtp.mode = 'forward';

  await runWithoutDatabase(() => {
    for (const socket of deployment.smtp.stalledSockets) socket.destroy();
    return instance.waitForLog('unhandled promise rejection');
  });
  await postFutureShift(client).expect(200);
  await waitUntil(() => server.emails.length > 0);

  expect(server.emails).toMatchObject([{ to: user.email }]);
});

it('returns 503 for a connection dropped inside a transaction, and accepts the retry', async () => {
  const deployment = await createDeployment(server);
  const client = (await deployment.startInstance()).createClient(
    await server.createVerifiedCandidate(),
  );
  const shift = await server.createShift(await server.createOffice());
  const lock = await deployment.lockTable('bookings');

  const [failedResponse] = await Promise.all([
    acceptShift(client, shift),
    lock.waitForWriter().then(lock.disconnectWriter),
  ]);
  await lock.release();
  const retryResponse = await acceptShift(client, shift);

  expect([failedResponse.body.error.code, retryResponse.status]).toEqual(['unavailable', 200]);
});

it('returns 503 for a statement that is never answered, and accepts the retry', async () => {
  const deployment = await createDeployment(server);
  const client = (await deployment.startInstance()).createClient(
    await server.createVerifiedCandidate(),
  );
  const shift = await server.createShift(await server.createOffice());
  const lock = await deployment.lockTable('bookings');

  const failedResponse = await acceptShift(client, shift);
  await lock.release();
  const retryResponse = await acceptShift(client, shift);

  expect([failedResponse.body.error.code, retryResponse.status]).toEqual(['unavailable', 200]);
});

it.each(['refuse', 'stall'] as const)(
  'reports an SMTP server in mode %s, and recovers with it',
  async (mode) => {
    const deployment = await createDeployment(server);
    const client = (await deployment.startInstance()).createClient();

    deployment.smtp.mode = mode;
    const failedResponse = await requestCode(client);
    deployment.smtp.mode = 'forward';
    const retryResponse = await requestCode(client);

    expect([failedResponse.body.error.code, retryResponse.status]).toEqual(['email_not_sent', 200]);
  },
);

it('sends a sign-in code ahead of stalled alert e-mails', async () => {
  const deployment = await createDeployment(server);
  const client = (await deployment.startInstance()).createClient(await server.createOffice());
  await Promise.all(Array.from({ length: 30 }, () => server.createCandidate()));
  deployment.smtp.mode = 'stall';
  await postFutureShift(client).expect(200);
  await waitUntil(() => deployment.smtp.stalledSockets.size > 0);
  deployment.smtp.mode = 'forward';

  await requestCode(client).expect(200);

  expect(deployment.smtp.stalledSockets.size).toBeGreaterThan(0);
});

it('returns 503 while the upload directory is unwritable, and recovers with it', async () => {
  const client = (await (await createDeployment(server)).startInstance()).createClient(
    await server.createCandidate(),
  );

  const failedResponse = await runWithoutUploadDirectory(server, () =>
    uploadUnexpiredCredential(client),
  );
  const retryResponse = await uploadUnexpiredCredential(client);

  expect([failedResponse.status, retryResponse.status]).toEqual([503, 200]);
});
