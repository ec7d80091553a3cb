import { describe, expect, it } from 'vitest';
import { insertUser } from '@/dev/factories/accounts';
import { insertSupportTicket } from '@/dev/factories/support';
import { HOUR_MS } from '@/shared/rules/time';
import { TEST_START_TIME } from '@/tests/support/test-environment';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

describe('GET /coordinator/queues', () => {
  it('gives each queue’s count and its oldest item’s time', async () => {
    const candidate = await server.createCandidate();
    await server.createCredential(candidate, { status: 'pending' });
    server.clock.advance(HOUR_MS);
    await server.createCredential(candidate, { status: 'pending' });
    await insertSupportTicket(server.context, candidate);
    const { api } = await server.createCoordinator();

    const { body } = await api.get('/coordinator/queues');

    expect(body).toEqual({
      credentials: { count: 2, waitingSince: TEST_START_TIME },
      disputes: { count: 0, waitingSince: null },
      supportTickets: { count: 1, waitingSince: '2027-01-11T09:00:00-05:00' },
      deletions: { count: 0, waitingSince: null },
    });
  });
});

describe('GET /users', () => {
  it.each([
    ['emilie', ['Émilie St-Jérôme']],
    ['JÉRÔ ém', ['Émilie St-Jérôme']],
    ['oneil', ['O’Neil & Li Dental']],
    ["o'neil li", ['O’Neil & Li Dental']],
    ['Front_Desk@', ['O’Neil & Li Dental']],
    ['%', []],
    ['\\', []],
    ['e_j@example', []],
  ])('finds %j as %j', async (query, expectedNames) => {
    await server.createCandidate({
      firstName: 'Émilie',
      lastName: 'St-Jérôme',
      email: 'esj@example.com',
    });
    await server.createOffice({ name: 'O’Neil & Li Dental', email: 'front_desk@example.com' });
    const { api } = await server.createCoordinator();

    const { body } = await api.get('/users').query({ query }).expect(200);

    expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('lists every user once across pages without a query', async () => {
    await Promise.all(Array.from({ length: 24 }, () => insertUser(server.context, 'candidate')));
    const { api } = await server.createCoordinator();

    const { body: firstPage } = await api.get('/users');
    const { body: secondPage } = await api.get('/users').query({ cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(25);
  });

  it('returns 400 for a query with a NUL byte', async () => {
    const { api } = await server.createCoordinator();

    await api.get('/users?query=a%00').expect(400);
  });
});

describe('GET /users/:id', () => {
  it('includes credentials of every status', async () => {
    const candidate = await server.createCandidate();
    await server.createCredential(candidate, { status: 'rejected' });
    const { api } = await server.createCoordinator();

    const { body } = await api.get(`/users/${candidate.userId}`);

    expect(body.credentials).toMatchObject([{ status: 'rejected' }]);
  });

  it('gives only the region of a candidate’s home', async () => {
    const candidate = await server.createCandidate();
    const { api } = await server.createCoordinator();

    const { body, text } = await api.get(`/users/${candidate.userId}`);

    expect(body.region).toBe('ON');
    expect(text).not.toMatch(/M5V|Toronto|43\.64/);
  });
});

describe('GET /audit-events', () => {
  it('lists one user’s events with actor and reason, newest first', async () => {
    const { userId } = await server.createCandidate();
    const office = await server.createOffice();
    const { api, user } = await server.createCoordinator();
    await api.post(`/users/${office.user.id}/suspend`).send({ reason: 'Unpaid shifts' });
    await api.post(`/users/${userId}/suspend`).send({ reason: 'No-shows' });
    server.clock.advance(HOUR_MS);
    await api.post(`/users/${userId}/restore`).send({ reason: 'Appeal' });

    const { body } = await api.get('/audit-events').query({ subjectUserId: userId });

    expect(body.items).toMatchObject([
      { action: 'user_restored', note: 'Appeal', actor: { id: user.id }, subject: { id: userId } },
      { action: 'user_suspended', note: 'No-shows' },
    ]);
  });
});
