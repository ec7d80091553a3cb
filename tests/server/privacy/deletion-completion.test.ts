import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { insertCredentialWithFile } from '@/dev/factories/credentials';
import { auditEvents } from '@/drizzle/schema/audit';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { DAY_MS } from '@/shared/rules/time';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function requestDeletion(account) {
  await account.api.post('/me/deletion-request').expect(200);
  return account;
}

async function postCompletion({ user }) {
  const coordinator = await server.createCoordinator();
  return coordinator.api.post(`/deletion-requests/${user.id}/complete`);
}

async function createDispute() {
  const candidate = await server.createCandidate();
  const office = await server.createOffice();
  const dispute = {
    status: 'disputed',
    disputeCause: 'office',
    disputedAt: server.clock.now(),
  } as const;
  const { entry } = await server.createWorkedShift(
    office,
    candidate,
    { date: '2027-01-08' },
    dispute,
  );
  return { candidate, office, entry };
}

describe('GET /deletion-requests', () => {
  it('lists requests by due date, with their open disputes', async () => {
    const { office, entry } = await createDispute();
    await requestDeletion(await server.createUser('candidate', { email: 'new@example.com' }));
    server.clock.advance(DAY_MS);
    await requestDeletion(office);
    const { api } = await server.createCoordinator();

    const { body } = await api.get('/deletion-requests');

    expect(body.items).toMatchObject([
      {
        user: { name: 'new@example.com' },
        dueAt: '2027-02-08T08:00:00-05:00',
        disputedTimeEntryIds: [],
      },
      {
        user: { name: office.name },
        dueAt: '2027-02-09T08:00:00-05:00',
        disputedTimeEntryIds: [entry.id],
      },
    ]);
  });
});

describe('POST /deletion-requests/:userId/complete', () => {
  it.each(['candidate', 'office'] as const)(
    'revokes the sessions of the %s without a profile',
    async (role) => {
      const account = await requestDeletion(await server.createUser(role));

      await postCompletion(account);

      await account.api.get('/me').expect(401);
    },
  );

  it('succeeds twice and is audited once', async () => {
    const candidate = await requestDeletion(await server.createCandidate());

    const responses = await Promise.all([postCompletion(candidate), postCompletion(candidate)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await server.db.select().from(auditEvents)).toMatchObject([
      { action: 'deletion_completed' },
    ]);
  });

  it('confirms by e-mail in the user’s language', async () => {
    const candidate = await requestDeletion(await server.createCandidate({ language: 'fr' }));

    await postCompletion(candidate);

    expect(server.emails).toMatchObject([
      { to: candidate.user.email, subject: 'Votre compte Cuspday a été supprimé' },
    ]);
  });

  it('tells an office by e-mail that its practice name is kept', async () => {
    await postCompletion(await requestDeletion(await server.createOffice()));

    expect(server.emails[0].text).toContain('Your practice name, city');
  });

  it('removes the files in the next task run when the file store fails', async () => {
    const { fileStore } = server.context;
    const candidate = await requestDeletion(await server.createCandidate());
    await insertCredentialWithFile(server.context, candidate);
    vi.spyOn(fileStore, 'remove').mockRejectedValueOnce(new Error('EIO'));

    const { status } = await postCompletion(candidate);
    await server.runTasks();

    expect(status).toBe(200);
    expect(await fileStore.listKeys()).toEqual([]);
  });

  it('returns 404 for an unknown user', async () => {
    const { status } = await postCompletion({ user: { id: randomUUID() } });

    expect(status).toBe(404);
  });

  it('returns 409 for a user without a request', async () => {
    const { body } = await postCompletion(await server.createCandidate());

    expect(body.error.code).toBe('deletion_not_requested');
  });

  it.each(['candidate', 'office'])('returns 409 while the %s has an open dispute', async (role) => {
    const account = await requestDeletion((await createDispute())[role]);

    const { body } = await postCompletion(account);

    expect(body.error.code).toBe('deletion_has_disputes');
  });

  it('returns 409 while a shift is running', async () => {
    const candidate = await server.createCandidate();
    await server.createBookedShift(await server.createOffice(), candidate, {
      date: '2027-01-11',
      startTime: '07:55',
    });
    await requestDeletion(candidate);

    const { body } = await postCompletion(candidate);

    expect(body.error.code).toBe('deletion_has_running_shift');
  });
});

describe('the deletion task', () => {
  it.each([
    [28 * DAY_MS - 1, 200],
    [28 * DAY_MS, 401],
  ])('%i ms after the request, leaves GET /me at %i', async (elapsedMs, expectedStatus) => {
    const candidate = await requestDeletion(await server.createCandidate());

    server.clock.advance(elapsedMs);
    await server.runTasks();

    await candidate.api.get('/me').expect(expectedStatus);
  });

  it('resolves an open dispute as submitted when both of its sides are deleted', async () => {
    const { candidate, office } = await createDispute();
    await requestDeletion(candidate);
    await requestDeletion(office);

    server.clock.advance(28 * DAY_MS);
    await server.runTasks();

    expect(await server.db.select().from(timeEntries)).toMatchObject([
      { status: 'resolved', workedMinutes: 450, payCents: 45_000, candidateId: null },
    ]);
  });
});
