import { isNull } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { bookings } from '@/drizzle/schema/bookings';
import { credentials } from '@/drizzle/schema/credentials';
import { notifications } from '@/drizzle/schema/notifications';
import { shifts } from '@/drizzle/schema/shifts';
import { DAY_MS, MINUTE_MS } from '@/shared/rules/time';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { createDeployment, waitUntil } from './support/deployment';
import { postFutureShift, uploadUnexpiredCredential } from './support/requests';

const server = setUpTestServer();

/** Starts an Accept, and holds its transaction after the shift and the booking are written. */
async function startBlockedAccept() {
  const deployment = await createDeployment(server);
  const instance = await deployment.startInstance();
  const shift = await server.createShift(await server.createOffice());
  const client = instance.createClient(await server.createVerifiedCandidate());
  const lock = await deployment.lockTable('notifications');
  const response = acceptShift(client, shift).catch((error) => error);
  await lock.waitForWriter();
  return { instance, lock, response };
}

/** Posts a shift with several batches of alerts, and stalls the first batch at the SMTP server. */
async function startStalledDelivery() {
  const deployment = await createDeployment(server);
  const instance = await deployment.startInstance();
  await Promise.all(Array.from({ length: 40 }, () => server.createCandidate()));
  deployment.smtp.mode = 'stall';
  await postFutureShift(instance.createClient(await server.createOffice())).expect(200);
  await waitUntil(() => deployment.smtp.stalledSockets.size > 0);
  return { deployment, instance };
}

function countUnattemptedNotifications() {
  return server.db.$count(notifications, isNull(notifications.attemptedAt));
}

it('leaves the shift open and unbooked after SIGKILL during an accept', async () => {
  const { instance, lock } = await startBlockedAccept();

  await instance.sendSignal('SIGKILL');
  await lock.release();

  expect(await server.db.select().from(shifts).for('update')).toMatchObject([
    { status: 'open', candidateId: null },
  ]);
  expect(await server.db.$count(bookings)).toBe(0);
});

it('keeps an acknowledged accept after SIGKILL', async () => {
  const { instance, lock, response } = await startBlockedAccept();
  await lock.release();
  await response;

  await instance.sendSignal('SIGKILL');

  expect(await server.db.$count(bookings)).toBe(1);
});

it('completes a running request before it exits on SIGTERM', async () => {
  const { instance, lock, response } = await startBlockedAccept();

  const exitCode = instance.sendSignal('SIGTERM');
  await instance.waitForLog('shutting down');
  await lock.release();

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});

it('completes a running request when SIGTERM arrives twice', async () => {
  const { instance, lock, response } = await startBlockedAccept();

  void instance.sendSignal('SIGTERM');
  await instance.waitForLog('shutting down');
  const exitCode = instance.sendSignal('SIGTERM');
  await lock.release();

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});

it('serves the file of an acknowledged upload after SIGKILL', async () => {
  const instance = await (await createDeployment(server)).startInstance();
  const coordinator = await server.createCoordinator();
  const { body } = await uploadUnexpiredCredential(
    instance.createClient(await server.createCandidate()),
  );

  await instance.sendSignal('SIGKILL');
  server.clock.advance(DAY_MS);
  await server.runTasks();

  await coordinator.api.get(`/credentials/${body.id}/file`).expect(200);
});

it('leaves neither a credential nor a file after SIGKILL during an upload', async () => {
  const deployment = await createDeployment(server);
  const instance = await deployment.startInstance();
  const client = instance.createClient(await server.createCandidate());
  const lock = await deployment.lockTable('credentials');
  uploadUnexpiredCredential(client).catch(() => {});
  await lock.waitForWriter();
  const keysAtKill = await server.context.fileStore.listKeys();

  await instance.sendSignal('SIGKILL');
  await lock.release();
  server.clock.advance(DAY_MS);
  await server.runTasks();

  expect(keysAtKill).toHaveLength(1);
  expect(await server.context.fileStore.listKeys()).toEqual([]);
  expect(await server.db.$count(credentials)).toBe(0);
});

it('sends each alert once after SIGKILL during a fan-out', { timeout: 3 * MINUTE_MS }, async () => {
  const deployment = await createDeployment(server);
  const instance = await deployment.startInstance();
  const candidates = await Promise.all(Array.from({ length: 20 }, () => server.createCandidate()));
  const client = instance.createClient(await server.createOffice());
  const lock = await deployment.lockTable('notifications');
  await postFutureShift(client).expect(200);
  await lock.waitForWriter();

  await instance.sendSignal('SIGKILL');
  await lock.release();
  await deployment.startInstance();
  await waitUntil(() => server.emails.length >= candidates.length, 2 * MINUTE_MS);

  expect(server.emails.map(({ to }) => to).sort()).toEqual(
    candidates.map(({ user }) => user.email).sort(),
  );
});

it('resumes a backlog of e-mails after SIGKILL', { timeout: 3 * MINUTE_MS }, async () => {
  const { deployment, instance } = await startStalledDelivery();

  await instance.sendSignal('SIGKILL');
  const backlogCount = await countUnattemptedNotifications();
  deployment.smtp.mode = 'forward';
  await deployment.startInstance();
  await waitUntil(() => server.emails.length >= backlogCount, 2 * MINUTE_MS);

  expect(backlogCount).toBeGreaterThan(0);
  expect(server.emails).toHaveLength(backlogCount);
});

it('leaves a backlog of e-mails to the next instance on SIGTERM', async () => {
  const { instance } = await startStalledDelivery();

  const exitCode = await instance.sendSignal('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await countUnattemptedNotifications()).toBeGreaterThan(0);
});
