import { randomUUID } from 'node:crypto';
import { isNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { shifts } from '@/drizzle/schema/shifts';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { acceptShift, listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { createDeployment, waitUntil } from './support/deployment';
import {
  getFutureDate,
  postFutureShift,
  requestCode,
  uploadUnexpiredCredential,
} from './support/requests';

const server = setUpTestServer();

/** Returns a function that creates a client of the first or second instance, by index parity. */
async function startTwoInstances() {
  const deployment = await createDeployment(server);
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  return (index, account?) => instances[index % 2].createClient(account);
}

function countStatus(responses, expectedStatus) {
  return responses.filter(({ status }) => status === expectedStatus).length;
}

it('gives a shift to one of the candidates who accept it', async () => {
  const createClient = await startTwoInstances();
  const shift = await server.createShift(await server.createOffice());
  const candidates = await Promise.all(
    Array.from({ length: 20 }, () => server.createVerifiedCandidate()),
  );

  const responses = await Promise.all(
    candidates.map((candidate, index) => acceptShift(createClient(index, candidate), shift)),
  );

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 19]);
});

it('creates one shift for a posting that is sent to both', async () => {
  const createClient = await startTwoInstances();
  const office = await server.createOffice();
  const postingId = randomUUID();

  await Promise.all(
    [0, 1].map((index) => postFutureShift(createClient(index, office), { postingId }).expect(200)),
  );

  expect(await listItems(office, '/shifts')).toHaveLength(1);
});

it('serves a file from the instance that did not receive its upload', async () => {
  const createClient = await startTwoInstances();
  const { candidate, coordinator } = await server.createAccounts();

  const { body } = await uploadUnexpiredCredential(createClient(0, candidate));

  await createClient(1, coordinator).api.get(`/credentials/${body.id}/file`).expect(200);
});

it('shares the daily alert limit', async () => {
  const createClient = await startTwoInstances();
  const candidate = await server.createCandidate();
  const offices = await Promise.all(Array.from({ length: 16 }, () => server.createOffice()));

  await Promise.all(
    offices.map((office, index) => postFutureShift(createClient(index, office)).expect(200)),
  );
  await waitUntil(async () => (await server.db.$count(shifts, isNull(shifts.alertedAt))) === 0);

  expect(await server.listNotifications(candidate)).toHaveLength(10);
});

it('shares the rate limit of sign-in codes', async () => {
  const createClient = await startTwoInstances();

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) => requestCode(createClient(index))),
  );

  expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([5, 3]);
});

describe('when two processes run the tasks at once', () => {
  /** Holds each run at its first write of a notification, or behind the other, so that they overlap. */
  async function runTasksInTwoProcesses(deployment) {
    const lock = await deployment.lockTable('notifications');
    const runs = [1, 2].map(() => deployment.runBundle('cli', ['run-tasks']));
    await waitUntil(async () => {
      const { rowCount } = await server.db.execute(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount === runs.length;
    });
    await lock.release();
    await Promise.all(runs);
  }

  it('sends one reminder of an expiring credential', async () => {
    const deployment = await createDeployment(server);
    await server.createCredential(await server.createCandidate(), { expiresOn: getFutureDate(20) });

    await runTasksInTwoProcesses(deployment);

    expect(server.emails).toHaveLength(1);
  });

  it('sends one reminder of a booked shift', async () => {
    const deployment = await createDeployment(server);
    const startsAt = addMilliseconds(new Date(), 25 * HOUR_MS);
    await server.createBookedShift(await server.createOffice(), await server.createCandidate(), {
      startsAt,
      endsAt: addMilliseconds(startsAt, 8 * HOUR_MS),
    });

    await runTasksInTwoProcesses(deployment);

    expect(server.emails).toMatchObject([{ subject: expect.stringContaining('Coming up') }]);
  });
});
