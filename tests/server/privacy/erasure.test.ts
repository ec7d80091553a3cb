import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@/shared/rules/time';
import { dumpTables } from '@/tests/support/dump-tables';
import { setUpTestServer } from '@/tests/support/test-server';
import { PERSONAL_VALUES, populateAccounts } from './populate-accounts';

const server = setUpTestServer();

async function findOccurrences(values: string[]) {
  return Object.entries(await dumpTables(server)).flatMap(([table, rows]) =>
    values
      .filter((value) => rows.some((row) => row.includes(value)))
      .map((value) => ({ table, value })),
  );
}

async function deleteByCoordinator(account) {
  const coordinator = await server.createCoordinator();
  await account.api.post('/me/deletion-request').expect(200);
  await coordinator.api.post(`/deletion-requests/${account.user.id}/complete`).expect(200);
}

async function deleteByTask(account) {
  await account.api.post('/me/deletion-request').expect(200);
  server.clock.advance(28 * DAY_MS);
  await server.runTasks();
}

async function listPayRecords({ api }) {
  const { body } = await api.get('/time-entries').expect(200);
  return body.items.map(({ clockInAt, clockOutAt, workedMinutes, hourlyRate, pay, currency }) => ({
    clockInAt,
    clockOutAt,
    workedMinutes,
    hourlyRate,
    pay,
    currency,
  }));
}

describe('populateAccounts', () => {
  it('leaves no table of the application empty', async () => {
    await populateAccounts(server);

    const tables = Object.entries(await dumpTables(server));

    expect(
      tables.filter(([name, rows]) => name.startsWith('public.') && rows.length === 0),
    ).toEqual([]);
  });

  it('stores every value that the tests search for', async () => {
    const values = Object.values(PERSONAL_VALUES).flat();
    await populateAccounts(server);

    const occurrences = await findOccurrences(values);

    expect(new Set(occurrences.map(({ value }) => value))).toEqual(new Set(values));
  });
});

describe.each([
  ['a coordinator', deleteByCoordinator],
  ['the task', deleteByTask],
])('a deletion completed by %s', (_actor, deleteAccount) => {
  it.each(['candidate', 'office'])('leaves no value of the %s in any table', async (role) => {
    const accounts = await populateAccounts(server);

    await deleteAccount(accounts[role]);

    expect(await findOccurrences(PERSONAL_VALUES[role])).toEqual([]);
  });

  it('empties the upload directory', async () => {
    const { candidate } = await populateAccounts(server);

    await deleteAccount(candidate);

    expect(await readdir(server.context.settings.UPLOAD_DIRECTORY)).toEqual([]);
  });
});

describe.each([
  ['candidate', 'office'],
  ['office', 'candidate'],
])('after the deletion of the %s', (role, otherRole) => {
  it(`keeps the pay records of the ${otherRole}`, async () => {
    const accounts = await populateAccounts(server);
    const expectedRecords = await listPayRecords(accounts[otherRole]);

    await deleteByCoordinator(accounts[role]);

    expect(expectedRecords).toMatchObject([{ pay: '480.00' }]);
    expect(await listPayRecords(accounts[otherRole])).toEqual(expectedRecords);
  });

  it('lets the address sign up as a new account', async () => {
    const { [role]: account } = await populateAccounts(server);
    const { email } = account.user;
    await deleteByCoordinator(account);
    await server.api.post('/auth/code').send({ email });

    const { body } = await server.api
      .post('/auth/verify')
      .send({ email, role, code: server.readSignInCode(email) });

    expect(body.user).toMatchObject({
      candidateProfile: null,
      office: null,
      deletionRequestedAt: null,
    });
  });
});
