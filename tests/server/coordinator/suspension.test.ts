import { describe, expect, it } from 'vitest';
import { auditEvents } from '@/drizzle/schema/audit';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function postChange({ user }, change, reason = 'Repeated no-shows') {
  const coordinator = await server.createCoordinator();
  return coordinator.api.post(`/users/${user.id}/${change}`).send({ reason });
}

describe('POST /users/:id/suspend', () => {
  it('deactivates the profile', async () => {
    await postChange(await server.createCandidate(), 'suspend');

    expect(await server.db.select().from(candidateProfiles)).toMatchObject([{ isActive: false }]);
  });

  it.each([
    ['candidate', 'open'],
    ['office', 'cancelled'],
  ])('leaves an upcoming booking of the %s %s', async (role, status) => {
    const accounts = {
      candidate: await server.createCandidate(),
      office: await server.createOffice(),
    };
    await server.createBookedShift(accounts.office, accounts.candidate);

    await postChange(accounts[role], 'suspend');

    expect(await server.db.select().from(shifts)).toMatchObject([{ status, candidateId: null }]);
  });

  it('records one audit event for a repeated request', async () => {
    const candidate = await server.createCandidate();

    const responses = await Promise.all([1, 2].map(() => postChange(candidate, 'suspend')));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await server.db.$count(auditEvents)).toBe(1);
  });

  it('returns 400 without a reason', async () => {
    const { status } = await postChange(await server.createCandidate(), 'suspend', ' ');

    expect(status).toBe(400);
  });

  it('returns 409 for a coordinator', async () => {
    const { body } = await postChange(await server.createCoordinator(), 'suspend');

    expect(body.error.code).toBe('coordinator_not_suspendable');
  });
});

describe('POST /users/:id/restore', () => {
  it('reactivates the profile', async () => {
    const candidate = await server.createCandidate();
    await postChange(candidate, 'suspend');

    await postChange(candidate, 'restore');

    expect(await server.db.select().from(candidateProfiles)).toMatchObject([{ isActive: true }]);
  });

  it('leaves the earlier sessions revoked', async () => {
    const candidate = await server.createCandidate();
    await postChange(candidate, 'suspend');

    await postChange(candidate, 'restore');

    await candidate.api.get('/me').expect(401);
  });

  it('leaves a profile that awaits deletion inactive', async () => {
    const candidate = await server.createCandidate();
    await candidate.api.post('/me/deletion-request');
    await postChange(candidate, 'suspend');

    await postChange(candidate, 'restore');

    expect(await server.db.select().from(candidateProfiles)).toMatchObject([{ isActive: false }]);
  });
});
