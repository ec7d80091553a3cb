import { describe, expect, it } from 'vitest';
import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { insertJob } from '@/dev/factories/jobs';
import { jobs } from '@/drizzle/schema/jobs';
import { shifts } from '@/drizzle/schema/shifts';
import { DAY_MS } from '@/shared/rules/time';
import { acceptShift } from '@/tests/support/requests';
import { TEST_START_TIME } from '@/tests/support/test-environment';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function requestDeletion({ api }) {
  return api.post('/me/deletion-request').expect(200);
}

async function searchAvailability({ api }) {
  const query = { profession: 'hygienist', startDate: '2027-01-12', endDate: '2027-01-12' };
  const { body } = await api.get('/availability/search').query(query).expect(200);
  return body.items;
}

describe('POST /me/deletion-request', () => {
  it('keeps the time of the first request', async () => {
    const candidate = await server.createCandidate();
    await requestDeletion(candidate);
    server.clock.advance(DAY_MS);

    const { body } = await requestDeletion(candidate);

    expect(body.deletionRequestedAt).toBe(TEST_START_TIME);
  });

  it('stops match alerts', async () => {
    const { candidate, office } = await server.createAccounts();
    await requestDeletion(candidate);

    await server.createShift(office, { alertedAt: null });
    await server.runTasks();

    expect(await server.listNotifications(candidate)).toMatchObject([
      { type: 'deletion_requested' },
    ]);
  });

  it('removes the candidate from the availability search', async () => {
    const { candidate, office } = await server.createAccounts();
    await insertAvailabilityBlock(server.context, candidate);

    await requestDeletion(candidate);

    expect(await searchAvailability(office)).toEqual([]);
  });

  it.each([
    ['candidate', 'office', 'open'],
    ['office', 'candidate', 'cancelled'],
  ])('ends the %s’s upcoming booking and tells the %s', async (role, otherRole, status) => {
    const accounts = await server.createAccounts();
    await server.createBookedShift(accounts.office, accounts.candidate);

    await requestDeletion(accounts[role]);

    expect(await server.db.select().from(shifts)).toMatchObject([{ status, candidateId: null }]);
    expect(await server.listNotifications(accounts[otherRole])).toHaveLength(1);
  });

  it('leaves a shift that has started', async () => {
    const { candidate, office } = await server.createAccounts();
    await server.createBookedShift(office, candidate, { date: '2027-01-11', startTime: '07:55' });

    await requestDeletion(candidate);

    expect(await server.db.select().from(shifts)).toMatchObject([{ status: 'filled' }]);
  });

  it('publishes a private offer to the candidate', async () => {
    const { candidate, office } = await server.createAccounts();
    await server.createShift(office, {
      offeredToId: candidate.userId,
      privateUntil: new Date('2027-01-12'),
    });

    await requestDeletion(candidate);

    expect(await server.db.select().from(shifts)).toMatchObject([
      { offeredToId: null, privateUntil: null },
    ]);
  });

  it('cancels an office’s open shifts', async () => {
    const office = await server.createOffice();
    await server.createShift(office);

    await requestDeletion(office);

    expect(await server.db.select().from(shifts)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('closes an office’s jobs', async () => {
    const office = await server.createOffice();
    await insertJob(server.context, office);

    await requestDeletion(office);

    expect(await server.db.select().from(jobs)).toMatchObject([{ status: 'closed' }]);
  });

  it.each(['candidate', 'office'])(
    'leaves no booking from an Accept concurrent with the %s’s request',
    async (role) => {
      const accounts = await server.createAccounts();
      const dates = ['2027-01-15', '2027-01-16', '2027-01-17', '2027-01-18'];
      const openShifts = await Promise.all(
        dates.map((date) => server.createShift(accounts.office, { date })),
      );

      const responses = await Promise.all([
        ...openShifts.map((shift) => acceptShift(accounts.candidate, shift)),
        requestDeletion(accounts[role]),
      ]);

      expect(responses.filter(({ serverError }) => serverError)).toEqual([]);
      expect((await server.db.select().from(shifts)).map(({ status }) => status)).not.toContain(
        'filled',
      );
    },
  );
});

describe('DELETE /me/deletion-request', () => {
  it('returns the candidate to the availability search', async () => {
    const { candidate, office } = await server.createAccounts();
    await insertAvailabilityBlock(server.context, candidate);
    await requestDeletion(candidate);

    await candidate.api.delete('/me/deletion-request').expect(200);

    expect(await searchAvailability(office)).toHaveLength(1);
  });

  it('prevents the deletion by the task', async () => {
    const candidate = await server.createCandidate();
    await requestDeletion(candidate);

    await candidate.api.delete('/me/deletion-request').expect(200);
    server.clock.advance(28 * DAY_MS);
    await server.runTasks();

    await candidate.api.get('/me').expect(200);
  });
});
