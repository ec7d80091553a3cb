import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '@/shared/rules/time';
import { insertNotifications } from '@/tests/support/notifications';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

describe('GET /notifications', () => {
  it('lists the newest first, in the language and zone of the caller', async () => {
    const candidate = await server.createCandidate({ language: 'fr' });
    await insertNotifications(server, candidate);
    server.clock.advance(HOUR_MS);
    await insertNotifications(server, candidate);

    const { body } = await candidate.api.get('/notifications').expect(200);

    expect(body.items).toMatchObject([
      { title: 'Titre', body: 'Corps', isRead: false, createdAt: '2027-01-11T09:00:00-05:00' },
      { createdAt: '2027-01-11T08:00:00-05:00' },
    ]);
  });

  it('omits the notifications of other users', async () => {
    const candidate = await server.createCandidate();
    await insertNotifications(server, await server.createCandidate());

    await candidate.api.get('/notifications').expect(200, { items: [], nextCursor: null });
  });

  it('pages through notifications with equal times', async () => {
    const candidate = await server.createCandidate();
    await insertNotifications(server, candidate, { count: 25 });

    const { body: firstPage } = await candidate.api.get('/notifications');
    const { body: secondPage } = await candidate.api
      .get('/notifications')
      .query({ cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(25);
  });
});

describe('marking as read', () => {
  it('succeeds when it is repeated', async () => {
    const candidate = await server.createCandidate();
    const [{ id }] = await insertNotifications(server, candidate);
    await candidate.api.post(`/notifications/${id}/read`).expect(200);

    const { body } = await candidate.api.post(`/notifications/${id}/read`).expect(200);

    expect(body).toMatchObject({ id, isRead: true });
  });

  it('returns 404 for the notification of another user', async () => {
    const candidate = await server.createCandidate();
    const [{ id }] = await insertNotifications(server, await server.createCandidate());

    await candidate.api.post(`/notifications/${id}/read`).expect(404);
  });

  it('marks all notifications of the caller only', async () => {
    const candidate = await server.createCandidate();
    const office = await server.createOffice();
    await insertNotifications(server, candidate, { count: 2 });
    await insertNotifications(server, office);

    await candidate.api.post('/notifications/read-all').expect(200);

    expect((await candidate.api.get('/me/badges')).body.unreadNotifications).toBe(0);
    expect((await office.api.get('/me/badges')).body.unreadNotifications).toBe(1);
  });
});
