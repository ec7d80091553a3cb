import { randomUUID } from 'node:crypto';
import { isNull } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { shifts } from '@/drizzle/schema/shifts';
import { acceptShift, listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { createDeployment, waitUntil } from './support/deployment';
import { getFutureDate, postFutureShift, requestCode } from './support/requests';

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

it('sends one reminder when two processes run the tasks at once', async () => {
  const deployment = await createDeployment(server);
  const expiresOn = getFutureDate(20);
  await server.createCredential(await server.createCandidate(), { expiresOn });

  await Promise.all([
    deployment.runBundle('cli', ['run-tasks']),
    deployment.runBundle('cli', ['run-tasks']),
  ]);

  expect(server.emails).toHaveLength(1);
});
